import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Button, IconButton } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { useCan } from '@/hooks/useAccount';
import { themedStyles } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import type { ShownNote } from '@/offline/pendingNotes';
import { ThumbnailStrip } from '../media/Thumbnail';
import { RefusalNotice, StandingChips } from './marks';
import { NoteText } from './NoteText';

interface Props {
  note: ShownNote;
  onOpenMedia: (mediaId: string) => void;
  onVersions: () => void;
  /** Left out if there is nothing that this person can do with the note. */
  onMenu?: () => void;
}

export function NoteCard({ note, onOpenMedia, onVersions, onMenu }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const hasMarks = useCan('notes.office') || !!(note.pinnedAt ?? note.pending ?? note.editedAt);
  return (
    <Stack role="article" gap={8} style={[styles.card, styles[note.removedAt ? 'removed' : note.audience]]}>
      <Row gap={12}>
        <Avatar name={note.authorName} />
        <Stack gap={0} grow>
          <Text variant="strong" color="title" lines={1}>
            {note.authorName}
          </Text>
          <Text variant="small">
            {t(`common.role.${note.authorRole}`)} · {formats.dateTime(note.createdAt)}
          </Text>
        </Stack>
        {onMenu && (
          <Stack style={styles.corner}>
            <IconButton
              icon="ellipsis-horizontal"
              label={t('notes.actions', { name: note.authorName })}
              onPress={onMenu}
            />
          </Stack>
        )}
      </Row>
      <NoteText key={note.id} text={note.text} />
      <ThumbnailStrip files={note.attachments} onOpen={onOpenMedia} />
      <RefusalNotice item={note.pending} />
      {hasMarks && (
        <Row>
          <Row wrap grow gap={4}>
            <StandingChips record={note} />
            {note.pending && <PendingBadge item={note.pending} />}
          </Row>
          {!!note.editedAt && (
            <Stack style={styles.corner}>
              <Button kind="plain" size="small" label={t('notes.edited')} onPress={onVersions} />
            </Stack>
          )}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 14, borderWidth: 1, borderRadius: RADIUS.medium },
  crew: { borderColor: colors.card, backgroundColor: colors.card },
  office: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  removed: { borderColor: colors.outline, borderStyle: 'dashed' },
  // Keeps the button's full size to the touch, without making its row taller.
  corner: { marginVertical: -10, marginRight: -8 },
}));
