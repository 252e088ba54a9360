import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useEstimate } from '@/hooks/api/billing';
import { useFormats } from '@/hooks/useFormats';

/** Says so when the days have prices that do not add up to the estimate's subtotal. */
export function DayPricesNotice({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  // Days carry prices only for those who may read the estimate.
  const prices = job.days.flatMap(({ priceCents }) => priceCents ?? []);
  const subtotal = useEstimate(job.id, { enabled: prices.length > 0 }).data?.subtotalCents;
  const sum = prices.reduce((total, cents) => total + cents, 0);
  if (prices.length === 0 || subtotal === undefined || subtotal === sum) return null;
  const amounts = { sum: money(sum), subtotal: money(subtotal), gap: money(Math.abs(subtotal - sum)) };
  return (
    <Banner
      tone="warning"
      text={t(sum < subtotal ? 'plan.days.pricesShort' : 'plan.days.pricesOver', amounts)}
    />
  );
}
