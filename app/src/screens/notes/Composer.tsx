import { noteFields } from '@walkboard/domain/api/notes';
import { problemsIn } from '@walkboard/domain/api/problems';
import type { Job } from '@walkboard/domain/api/records/job';
import { languageOf } from '@walkboard/domain/language';
import type { Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '@/components/Button';
import { Input, Outline } from '@/components/form/Field';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TAP } from '@/constants/theme';
import { useDraft } from '@/hooks/api/drafts';
import { useCapture } from '../media/useCapture';
import { AudienceFoot } from './AudienceFoot';
import { DraftFiles } from './DraftFiles';

const TALLEST_INPUT = 132;

interface Props {
  job: Job;
  inputRef: Ref<TextInput>;
  onSent: (audience: Audience, takenAt?: Instant) => void;
}

export function Composer({ job, inputRef, onSent }: Props) {
  const { t, i18n } = useTranslation();
  const { pick, take } = useCapture();
  const draft = useDraft(job);
  const [textHeight, setTextHeight] = useState(TAP);
  const { audience, text } = draft;
  const hasText = text.trim() !== '';
  const problem =
    hasText && noteFields.safeParse({ text }, problemsIn(languageOf(i18n.language))).error?.issues[0];

  async function send() {
    await draft.send();
    onSent(audience, hasText ? undefined : draft.files.map(({ capturedAt }) => capturedAt).sort()[0]);
  }

  return (
    <AudienceFoot audience={audience} onChange={draft.address} onFiles={(files) => take(files, draft.attach)}>
      <DraftFiles draft={draft} />
      <Row align="flex-end" style={styles.row}>
        <IconButton icon="camera-outline" label={t('notes.attach')} onPress={() => pick(draft.attach)} />
        <Stack grow>
          <Outline color={problem ? 'danger' : undefined}>
            <Input
              ref={inputRef}
              multiline
              label={t(`notes.field.${audience}`)}
              placeholder={t(`notes.placeholder.${audience}`)}
              value={text}
              onChangeText={draft.write}
              // A phone's input grows by itself. A browser's starts at one line and is told its height.
              numberOfLines={Platform.select({ web: 1 })}
              onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
              style={[styles.input, { minHeight: text ? Math.min(textHeight, TALLEST_INPUT) : TAP }]}
            />
          </Outline>
        </Stack>
        <IconButton
          filled
          icon="arrow-up"
          label={t(`notes.send.${audience}`)}
          disabled={!!problem || (!hasText && draft.files.length === 0)}
          onPress={send}
        />
      </Row>
      {problem && (
        <Text role="alert" variant="small" color="danger">
          {problem.message}
        </Text>
      )}
    </AudienceFoot>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -8 },
  input: { maxHeight: TALLEST_INPUT, paddingVertical: 12 },
});
