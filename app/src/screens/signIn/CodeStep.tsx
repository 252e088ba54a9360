import { CODE_LENGTH } from '@walkboard/domain/api/auth';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isRefusal } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { Field, Input, Outline } from '@/components/form/Field';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { FONTS } from '@/constants/theme';
import { useAuth } from '@/hooks/api/auth';
import type { SentCode } from './EmailStep';
import { SignInProblem } from './SignInProblem';

const RESEND_SECONDS = 30;
const FATAL_TO_CODE = ['too_many_tries', 'code_expired', 'locked_out'];

function useSecondsLeft(sentAt: number): number {
  const [left, setLeft] = useState(RESEND_SECONDS);
  useEffect(() => {
    // Counted from the clock, since timers sleep while the person is in their mail app.
    const timer = setInterval(
      () => setLeft(Math.max(0, RESEND_SECONDS - Math.floor((Date.now() - sentAt) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [sentAt]);
  return left;
}

export function CodeStep({
  sent,
  onResent,
  onBack,
}: {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const auth = useAuth();
  const [code, setCode] = useState('');
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState<{ error: Error; step: () => Promise<void> }>();
  const [isDead, setDead] = useState(false);
  const secondsLeft = useSecondsLeft(sent.sentAt);
  const seconds = isDead ? 0 : secondsLeft;

  async function attempt(step: () => Promise<void>) {
    setBusy(true);
    if (!isDead) setFailed(undefined);
    await step().catch((error: Error) => {
      setFailed({ error, step });
      if (isRefusal(error, 'wrong_code')) setCode('');
      if (FATAL_TO_CODE.some((reason) => isRefusal(error, reason))) setDead(true);
    });
    setBusy(false);
  }

  const verify = (digits: string) => attempt(() => auth.verifyCode(sent.email, digits));
  const resend = (channel?: 'email') =>
    attempt(async () =>
      onResent({ ...sent, ...(await auth.requestCode(sent.email, channel)), sentAt: Date.now() }),
    );

  function type(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (busy || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) void verify(digits);
  }

  return (
    <Stack gap={16}>
      <Text align="center">{t(`signIn.sent.${sent.channel}`, { email: sent.email })}</Text>
      {failed && <SignInProblem error={failed.error} onRetry={() => attempt(failed.step)} />}
      {!isDead && (
        <>
          <Field label={t('signIn.code')}>
            <Outline>
              <Input
                autoFocus
                label={t('signIn.code')}
                value={code}
                onChangeText={type}
                inputMode="numeric"
                autoComplete="one-time-code"
                style={styles.code}
              />
            </Outline>
          </Field>
          <Button
            size="large"
            label={t('signIn.submit')}
            disabled={busy || code.length < CODE_LENGTH}
            onPress={() => verify(code)}
          />
        </>
      )}
      <Stack gap={4}>
        <Button
          kind={isDead ? 'filled' : 'plain'}
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          disabled={seconds > 0}
          onPress={() => resend(sent.channel === 'email' ? 'email' : undefined)}
        />
        {sent.channel === 'sms' && (
          <Button kind="plain" label={t('signIn.byEmail')} onPress={() => resend('email')} />
        )}
        <Button kind="plain" label={t('signIn.otherEmail')} onPress={onBack} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 54, fontFamily: FONTS.bold, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
