import { mayChangeMedia } from '@walkboard/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { useLabelMedia, useRemoveMedia, useRestoreMedia, type NumberedJob } from '@/hooks/api/media';
import { useMe } from '@/hooks/useAccount';
import type { ShownMedia } from '@/offline/pendingNotes';
import { useDiscard } from '../../settings/useDiscard';
import { LabelSheet } from '../LabelSheet';
import { useDownload } from './useDownload';

export function MediaActions({
  job,
  media,
  onRemoved,
}: {
  job: NumberedJob;
  media: ShownMedia;
  onRemoved: () => void;
}) {
  const { t } = useTranslation();
  const discard = useDiscard();
  const label = useLabelMedia(job);
  const removal = useRemoveMedia();
  const restoration = useRestoreMedia();
  const download = useDownload(media);
  const mayChange = mayChangeMedia(useMe().user, media.uploaderId);
  const [isLabelling, setLabelling] = useState(false);
  const params = { id: media.id };

  async function removeStored() {
    const question = { title: t('media.removeTitle'), message: t('media.removeBody') };
    const agrees = await confirm({ ...question, confirmLabel: t('common.remove'), danger: true });
    if (agrees) await removal.mutateAsync({ params });
    return agrees;
  }

  async function remove() {
    const isUnsent = media.pending?.id === media.id;
    if (await (isUnsent ? discard(media.id) : removeStored())) onRemoved();
  }

  return (
    <>
      {mayChange && (
        <IconButton
          icon="pricetag-outline"
          color="white"
          label={t('media.labels')}
          onPress={() => setLabelling(true)}
        />
      )}
      {download && <IconButton color="white" {...download} />}
      {media.removedAt ? (
        <IconButton
          icon="arrow-undo-outline"
          color="white"
          label={t('notes.restore')}
          onPress={() => restoration.mutateAsync({ params })}
        />
      ) : (
        mayChange && (
          <IconButton icon="trash-outline" color="white" label={t('common.remove')} onPress={remove} />
        )
      )}
      {isLabelling && (
        <LabelSheet
          labels={media}
          onSave={(changes) => label(media, changes)}
          onClose={() => setLabelling(false)}
        />
      )}
    </>
  );
}
