import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClosePane, useHasPanes } from '@/navigation/panes';
import { IconButton } from './Button';
import { Row, Rule, Stack } from './Layout';
import { Screen } from './Screen';
import { Text } from './Text';

type Props = Pick<ComponentProps<typeof Screen>, 'title' | 'subtitle' | 'action' | 'children'>;

/** A record on a screen of its own, or in the right pane of a split tab. */
export function ScreenOrPane(props: Props) {
  const { t } = useTranslation();
  const close = useClosePane();
  const { title, subtitle, action, children } = props;
  if (!useHasPanes()) return <Screen {...props} />;
  return (
    <Stack role="region" aria-label={title} gap={0} grow>
      <Row gap={0} style={styles.banner}>
        <Stack gap={0} grow>
          <Text role="heading" variant="heading" lines={1}>
            {title}
          </Text>
          {!!subtitle && <Text lines={1}>{subtitle}</Text>}
        </Stack>
        {action && <IconButton {...action} />}
        <IconButton icon="close" label={t('common.close')} onPress={close} />
      </Row>
      <Rule />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ banner: { minHeight: 68, paddingHorizontal: 16, paddingVertical: 8 } });
