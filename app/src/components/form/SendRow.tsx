import { problemsIn } from '@walkboard/domain/api/problems';
import { languageOf } from '@walkboard/domain/language';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import type { ZodType } from 'zod';
import { TAP } from '@/constants/theme';
import { IconButton, type Action } from '../Button';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { Input, Outline } from './Field';

const TALLEST_INPUT = 132;

interface Props {
  ref?: Ref<TextInput>;
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The route's own rule for the text. One that breaks it cannot be sent. */
  rule: ZodType;
  /** An icon button before the input. */
  leading: ReactNode;
  send: Action;
}

/** The foot of a conversation: an input that grows with its text, and the button that sends it. */
export function SendRow({ rule, leading, send, value, ...input }: Props) {
  const { i18n } = useTranslation();
  const [textHeight, setTextHeight] = useState(TAP);
  const problem =
    value.trim() !== '' && rule.safeParse(value, problemsIn(languageOf(i18n.language))).error?.issues[0];
  return (
    <>
      <Row align="flex-end" style={styles.row}>
        {leading}
        <Stack grow>
          <Outline color={problem ? 'danger' : undefined}>
            <Input
              {...input}
              multiline
              value={value}
              // A phone's input grows by itself. A browser's starts at one line and is told its height.
              numberOfLines={Platform.select({ web: 1 })}
              onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
              style={[styles.input, { minHeight: value ? Math.min(textHeight, TALLEST_INPUT) : TAP }]}
            />
          </Outline>
        </Stack>
        <IconButton filled {...send} icon="arrow-up" disabled={!!problem || send.disabled} />
      </Row>
      {problem && (
        <Text role="alert" variant="small" color="danger">
          {problem.message}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -8 },
  input: { maxHeight: TALLEST_INPUT, paddingVertical: 12 },
});
