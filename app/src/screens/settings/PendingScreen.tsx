import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FilledCard } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { Page, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { useOutbox, useQueuedFileUri, useUnsent } from '@/hooks/api/outbox';
import { useFormats } from '@/hooks/useFormats';
import type { OutboxItem, OutboxKind } from '@/offline/outboxItem';

const ICONS: Record<OutboxKind, IconName> = {
  note: 'document-text-outline',
  noteEdit: 'create-outline',
  photo: 'image-outline',
  video: 'videocam-outline',
  caption: 'pricetag-outline',
  clock: 'time-outline',
  signature: 'pencil-outline',
  extra: 'add-circle-outline',
};

function PendingCard({ item, dependents }: { item: OutboxItem; dependents: number }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const outbox = useOutbox();
  const photo = useQueuedFileUri(item.kind === 'photo' ? item.file : undefined);

  async function discard() {
    const message = [
      t('pending.discardBody'),
      dependents > 0 && t('pending.discardAlso', { count: dependents }),
    ]
      .filter(Boolean)
      .join(' ');
    if (
      await confirm({
        title: t('pending.discardTitle'),
        message,
        confirmLabel: t('common.discard'),
        danger: true,
      })
    )
      await outbox.discard(item.id);
  }

  return (
    <FilledCard>
      <Row gap={12}>
        {photo ? (
          <Image source={photo} accessibilityLabel={t('pending.kind.photo')} style={styles.photo} />
        ) : (
          <Avatar icon={ICONS[item.kind]} />
        )}
        <Stack gap={0} grow>
          <Text variant="strong" color="title">
            {t(`pending.kind.${item.kind}`)} · {t('common.job', { number: item.jobNumber })}
          </Text>
          <Text variant="small">{formats.dateTime(item.queuedAt)}</Text>
        </Stack>
      </Row>
      {!!item.summary && (
        <Text selectable lines={item.refusal ? undefined : 3}>
          {item.summary}
        </Text>
      )}
      {!!item.refusal && <Banner tone="danger" text={item.refusal} />}
      <Row wrap justify="space-between">
        <PendingBadge item={item} />
        <Row>
          <Button kind="plain" size="small" danger label={t('common.discard')} onPress={discard} />
          <Button
            kind="outlined"
            size="small"
            label={t('common.retry')}
            onPress={() => outbox.retry(item.id)}
          />
        </Row>
      </Row>
    </FilledCard>
  );
}

export function PendingScreen() {
  const { t } = useTranslation();
  const items = useUnsent();
  return (
    <Screen title={t('pending.title')}>
      <Page>
        {items.length === 0 && (
          <EmptyState icon="cloud-done-outline" title={t('pending.empty')} hint={t('pending.emptyHint')} />
        )}
        {items.some((item) => !item.refusal) && <Banner text={t('pending.waiting')} />}
        {items.map((item) => (
          <PendingCard
            key={item.id}
            item={item}
            dependents={items.filter(({ after }) => after === item.id).length}
          />
        ))}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: RADIUS.small } });
