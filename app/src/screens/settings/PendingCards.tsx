import { useNavigation } from '@react-navigation/native';
import type { Instant } from '@walkboard/domain/time';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button, type Action } from '@/components/Button';
import { FilledCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { useDraft } from '@/hooks/api/drafts';
import type { NumberedJob } from '@/hooks/api/media';
import { useMessageDraft } from '@/hooks/api/messages';
import { useOutbox, useQueuedFileUri, useServerTrouble } from '@/hooks/api/outbox';
import { useFormats } from '@/hooks/useFormats';
import type { OutboxItem, OutboxKind } from '@/offline/outboxItem';
import { StandingChips } from '../notes/marks';
import { useConfirmDiscard, useDiscard } from './useDiscard';
import { useSaveCopy } from './useSaveCopy';

const ICONS: Record<OutboxKind | 'draft' | 'message', IconName> = {
  draft: 'create-outline',
  message: 'chatbubble-outline',
  note: 'document-text-outline',
  noteEdit: 'create-outline',
  photo: 'image-outline',
  video: 'videocam-outline',
  caption: 'pricetag-outline',
  clock: 'time-outline',
  signature: 'pencil-outline',
  extra: 'add-circle-outline',
};

interface CardProps {
  kind: keyof typeof ICONS;
  jobNumber: number;
  madeAt: Instant;
  /** The name of a kept photo to show. */
  photo?: string;
  marks?: ReactNode;
  action?: Action;
  onDiscard: () => unknown;
  children: ReactNode;
}

function UnsentCard({ kind, jobNumber, madeAt, photo, marks, action, onDiscard, children }: CardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const uri = useQueuedFileUri(photo);
  // A browser cannot draw a HEIC.
  const [isDrawable, setDrawable] = useState(true);
  return (
    <FilledCard>
      <Row gap={12}>
        {uri && isDrawable ? (
          <Image
            source={uri}
            accessibilityLabel={t('pending.kind.photo')}
            cachePolicy="memory"
            onError={() => setDrawable(false)}
            style={styles.photo}
          />
        ) : (
          <Avatar icon={ICONS[kind]} />
        )}
        <Stack gap={0} grow>
          <Text variant="strong" color="title">
            {t(`pending.kind.${kind}`)} · {t('common.job', { number: jobNumber })}
          </Text>
          <Text variant="small">{formats.dateTime(madeAt)}</Text>
        </Stack>
      </Row>
      {children}
      <Row wrap>
        {marks}
        <Row style={styles.actions}>
          <Button kind="plain" size="small" danger label={t('common.discard')} onPress={onDiscard} />
          {action && <Button kind="outlined" size="small" {...action} />}
        </Row>
      </Row>
    </FilledCard>
  );
}

/** `isHeldUp` is for an item that waits for a refused one. */
export function PendingCard({ item, isHeldUp }: { item: OutboxItem; isHeldUp?: boolean }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const discard = useDiscard();
  const trouble = useServerTrouble(item.id);
  const isStuck = !!item.refusal || isHeldUp;
  const saveCopy = useSaveCopy(isStuck ? item : undefined);
  return (
    <UnsentCard
      kind={item.kind}
      jobNumber={item.jobNumber}
      madeAt={item.queuedAt}
      photo={item.kind === 'photo' ? item.file : undefined}
      marks={<PendingBadge item={item} />}
      action={isHeldUp ? undefined : { label: t('common.retry'), onPress: () => outbox.retry(item.id) }}
      onDiscard={() => discard(item.id)}
    >
      {!!item.summary && (
        <Text selectable lines={isStuck ? undefined : 3}>
          {item.summary}
        </Text>
      )}
      {!!item.refusal && <Banner tone="danger" text={item.refusal} />}
      {!!trouble && <Banner tone="warning" text={trouble} />}
      {isHeldUp && <Text variant="small">{t('pending.heldUp')}</Text>}
      {saveCopy && <Button kind="outlined" size="small" {...saveCopy} />}
    </UnsentCard>
  );
}

/** The only way to a draft whose job has left the person's list. It goes as of when they wrote it. */
export function DraftCard({ job }: { job: NumberedJob }) {
  const { t } = useTranslation();
  const draft = useDraft(job);
  const confirmDiscard = useConfirmDiscard();
  const { audience, text, files, changedAt } = draft;
  return (
    <UnsentCard
      kind="draft"
      jobNumber={job.number}
      madeAt={changedAt}
      photo={files.find(({ type }) => type === 'photo')?.file}
      marks={<StandingChips record={{ audience, removedAt: null }} />}
      action={{ label: t('pending.send'), onPress: () => draft.send(changedAt) }}
      onDiscard={async () => (await confirmDiscard(files.length)) && draft.discard()}
    >
      {!!text && <Text lines={3}>{text}</Text>}
      <Text variant="small">
        {files.length > 0 ? t('pending.draftWithFiles', { count: files.length }) : t('pending.draft')}
      </Text>
    </UnsentCard>
  );
}

/** A message is sent from its thread, where its writer sees what the customer has said since. */
export function MessageDraftCard({ job }: { job: NumberedJob }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, changedAt, write } = useMessageDraft(job);
  const confirmDiscard = useConfirmDiscard();
  return (
    <UnsentCard
      kind="message"
      jobNumber={job.number}
      madeAt={changedAt}
      action={{
        label: t('pending.open'),
        onPress: () => navigation.navigate('Job', { jobId: job.id, section: 'messages' }),
      }}
      onDiscard={async () => (await confirmDiscard(0)) && write('')}
    >
      <Text lines={3}>{text}</Text>
      <Text variant="small">{t('pending.draft')}</Text>
    </UnsentCard>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: RADIUS.small },
  actions: { marginLeft: 'auto' },
});
