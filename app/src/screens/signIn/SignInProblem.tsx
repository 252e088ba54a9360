import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/ApiError';
import { Banner } from '@/components/Banner';

/** Why a step failed, with Retry where the fault was not the person's. */
export function SignInProblem({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOurs = !(error instanceof ApiError) || error.status === 0 || error.status >= 500;
  return (
    <Banner
      tone="danger"
      text={error.message}
      action={isOurs ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
