import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import type { FeedEntry } from './useFeed';

/** A card of the feed: its author, role and time, in the colour of its audience. */
export function FeedCard({
  entry,
  menu,
  children,
}: {
  entry: FeedEntry;
  menu?: ReactNode;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  return (
    <Stack role="article" gap={8} style={[styles.card, styles[entry.removedAt ? 'removed' : entry.audience]]}>
      <Row gap={12}>
        <Avatar name={entry.authorName} />
        <Stack gap={0} grow>
          <Text variant="strong" color="title" lines={1}>
            {entry.authorName}
          </Text>
          <Text variant="small">
            {t(`common.role.${entry.authorRole}`)} · {formats.dateTime(entry.createdAt)}
          </Text>
        </Stack>
        {menu && <CardCorner>{menu}</CardCorner>}
      </Row>
      {children}
    </Stack>
  );
}

/** Keeps a button's full size to the touch, without making its row taller. */
export function CardCorner({ children }: { children: ReactNode }) {
  return <Stack style={useStyles().corner}>{children}</Stack>;
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 14, borderWidth: 1, borderRadius: RADIUS.medium },
  crew: { borderColor: colors.card, backgroundColor: colors.card },
  office: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  removed: { borderColor: colors.outline, borderStyle: 'dashed' },
  corner: { marginVertical: -10, marginRight: -8 },
}));
