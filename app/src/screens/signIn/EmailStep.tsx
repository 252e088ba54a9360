import { routes, type Reply } from '@walkboard/domain/api/routes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { isDeactivation, isRefusal } from '@/api/ApiError';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { Stack } from '@/components/Layout';
import { useAuth } from '@/hooks/api/auth';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { SignInProblem } from './SignInProblem';

export type SentCode = Reply<'requestCode'> & { email: string; sentAt: number };

export function EmailStep({ email, onSent }: { email: string; onSent: (sent: SentCode) => void }) {
  const { t } = useTranslation();
  const auth = useAuth();
  const { endedBy } = useStore(useRuntime().signIn.state);
  const form = useAppForm(routes.requestCode.body, { email });
  const send = useAction(() =>
    form.submit(async (values) =>
      onSent({ ...(await auth.requestCode(values.email)), ...values, sentAt: Date.now() }),
    ),
  );

  return (
    <Stack gap={16}>
      {form.failure && <SignInProblem error={form.failure} onRetry={send.run} />}
      {endedBy && !form.failure && (
        <Banner
          tone="warning"
          text={endedBy.status === 401 && !isDeactivation(endedBy) ? t('signIn.ended') : endedBy.message}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('signIn.email')}
        hint={t(isRefusal(form.failure, 'unknown_email') ? 'signIn.unknownHint' : 'signIn.emailHint')}
        input={{ autoComplete: 'email', enterKeyHint: 'send', onSubmitEditing: send.run, style: styles.tall }}
      />
      <Button size="large" label={t('signIn.sendCode')} disabled={send.busy} onPress={send.run} />
    </Stack>
  );
}

const styles = StyleSheet.create({ tall: { minHeight: 54 } });
