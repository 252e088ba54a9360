import { mediaLabels } from '@walkboard/domain/api/media';
import { MEDIA_TAGS } from '@walkboard/domain/media';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import type { MediaLabels } from '@/hooks/api/media';
import { useTagName } from './useTagName';

interface Props {
  labels: MediaLabels;
  /** Gets only what changed. */
  onSave: (changes: MediaLabels) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

export function LabelSheet({ labels, onSave, onClose, children }: Props) {
  const { t } = useTranslation();
  const tagName = useTagName();
  const form = useAppForm(mediaLabels, { caption: labels.caption ?? '', tag: labels.tag ?? null });
  const tags = [
    ...MEDIA_TAGS.map((tag) => ({ value: tag, label: tagName(tag) })),
    { value: null, label: t('common.none') },
  ];

  async function save(values: MediaLabels) {
    if (form.isDirty) await onSave(form.changesIn(values));
  }

  return (
    <FormSheet queued title={t('media.labels')} form={form} onSave={save} onClose={onClose}>
      <TextField optional control={form.control} name="caption" label={t('media.caption')} />
      <ChoiceField inline optional control={form.control} name="tag" label={t('media.tag')} options={tags} />
      {children}
    </FormSheet>
  );
}
