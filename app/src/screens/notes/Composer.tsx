import { noteFields } from '@walkboard/domain/api/notes';
import type { Job } from '@walkboard/domain/api/records/job';
import type { Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/Button';
import { SendRow } from '@/components/form/SendRow';
import { useDraft } from '@/hooks/api/drafts';
import { useCapture } from '../media/useCapture';
import { AudienceFoot } from './AudienceFoot';
import { DraftFiles } from './DraftFiles';

interface Props {
  job: Job;
  inputRef: Ref<TextInput>;
  onSent: (audience: Audience, takenAt?: Instant) => void;
}

export function Composer({ job, inputRef, onSent }: Props) {
  const { t } = useTranslation();
  const { pick, take } = useCapture();
  const draft = useDraft(job);
  const { audience, text } = draft;
  const hasText = text.trim() !== '';

  async function send() {
    await draft.send();
    onSent(audience, hasText ? undefined : draft.files.map(({ capturedAt }) => capturedAt).sort()[0]);
  }

  return (
    <AudienceFoot audience={audience} onChange={draft.address} onFiles={(files) => take(files, draft.attach)}>
      <DraftFiles draft={draft} />
      <SendRow
        ref={inputRef}
        label={t(`notes.field.${audience}`)}
        placeholder={t(`notes.placeholder.${audience}`)}
        value={text}
        onChangeText={draft.write}
        rule={noteFields.shape.text}
        leading={
          <IconButton icon="camera-outline" label={t('notes.attach')} onPress={() => pick(draft.attach)} />
        }
        send={{
          label: t(`notes.send.${audience}`),
          disabled: !hasText && draft.files.length === 0,
          onPress: send,
        }}
      />
    </AudienceFoot>
  );
}
