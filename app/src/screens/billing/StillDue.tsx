import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useEstimate } from '@/hooks/api/billing';
import { useCan } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useLinkParams } from '@/navigation/useLinkParams';

/** Once a move is completed, its balance is all that is left to act on. */
export function StillDue({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [, setParams] = useLinkParams<'section'>();
  const enabled = useCan('finance') && job.status === 'completed';
  const dueCents = useEstimate(job.id, { enabled }).data?.dueCents ?? 0;
  if (!enabled || dueCents <= 0) return null;
  return (
    <Banner
      tone="warning"
      icon="wallet-outline"
      text={t('billing.stillDue', { amount: money(dueCents) })}
      action={{ label: t('billing.openPayments'), onPress: () => setParams({ section: 'payments' }) }}
    />
  );
}
