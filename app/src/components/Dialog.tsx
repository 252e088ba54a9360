import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { create } from 'zustand';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** Shown under the message, such as a list of conflicts. */
  details?: ReactNode;
  confirmLabel: string;
  /** Null leaves only the confirming button. */
  cancelLabel?: string | null;
  danger?: boolean;
}

const useDialogs = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** Asks, and resolves with whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  useDialogs.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean) {
      useDialogs.setState({ open: null });
      resolve(yes);
    }
    useDialogs.setState({ open: { ...question, answer } });
  });
}

export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open } = useDialogs();
  // It goes with the sign-in, and its question must not meet the next person.
  useEffect(() => () => useDialogs.getState().open?.answer(false), []);

  if (!open) return null;
  return (
    <Overlay label={open.title} place="center" onClose={() => open.answer(false)}>
      <Stack gap={16} pad={20} style={styles.dialog}>
        <ScrollView>
          <Stack>
            <Text role="heading" variant="heading">
              {open.title}
            </Text>
            {!!open.message && <Text>{open.message}</Text>}
            {open.details}
          </Stack>
        </ScrollView>
        <Row gap={12} align="stretch">
          {open.cancelLabel !== null && (
            <Button
              grow
              kind="outlined"
              label={open.cancelLabel ?? t('common.cancel')}
              onPress={() => open.answer(false)}
            />
          )}
          <Button grow danger={open.danger} label={open.confirmLabel} onPress={() => open.answer(true)} />
        </Row>
      </Stack>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '85%',
    borderRadius: RADIUS.large,
    backgroundColor: colors.raised,
  },
}));
