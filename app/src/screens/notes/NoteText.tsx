import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';

const SHOWN_CHARACTERS = 500;
const SHOWN_LINES = 10;

/** A long note is folded, so that it does not bury the others. */
export function NoteText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const start = [...text].slice(0, SHOWN_CHARACTERS).join('').split('\n', SHOWN_LINES).join('\n');
  if (start === text) return <Text selectable>{text}</Text>;
  return (
    <Stack gap={0}>
      <Text selectable>{isOpen ? text : `${start}…`}</Text>
      <Button
        kind="plain"
        size="small"
        label={t(isOpen ? 'notes.less' : 'notes.more')}
        onPress={() => setOpen(!isOpen)}
      />
    </Stack>
  );
}
