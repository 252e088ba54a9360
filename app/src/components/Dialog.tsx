import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { Button } from './Button';
import { Overflow } from './Overflow';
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
  /** Declining loses something, so neither Back, Escape, a tap beside it nor another question answers it. */
  needsButton?: boolean;
}

const useDialogs = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** Asks, and resolves with whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  const { open } = useDialogs.getState();
  if (open?.needsButton) return Promise.resolve(false);
  open?.answer(false);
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
    <Overlay label={open.title} place="center" onClose={() => open.needsButton || open.answer(false)}>
      <View style={styles.dialog}>
        <Overflow ruled contentContainerStyle={styles.words}>
          <Text role="heading" variant="heading">
            {open.title}
          </Text>
          {!!open.message && <Text>{open.message}</Text>}
          {open.details}
        </Overflow>
        <View style={styles.answers}>
          {open.cancelLabel !== null && (
            <View style={styles.answer}>
              <Button
                kind="outlined"
                label={open.cancelLabel ?? t('common.cancel')}
                onPress={() => open.answer(false)}
              />
            </View>
          )}
          <View style={styles.answer}>
            <Button danger={open.danger} label={open.confirmLabel} onPress={() => open.answer(true)} />
          </View>
        </View>
      </View>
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
    overflow: 'hidden',
  },
  words: { gap: 12, padding: 20, paddingBottom: 4 },
  // Side by side if both labels fit on one line, else the confirming button goes on top.
  answers: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 12, padding: 20, paddingTop: 12 },
  answer: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
}));
