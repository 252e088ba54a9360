import type { Estimate } from '@walkboard/domain/api/billing';
import { addsUp } from '@walkboard/domain/money';
import type { JobStatus } from '@walkboard/domain/status';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';

/** A name at the left and an amount at the right, which a screen reader speaks together. */
export function Figure({ label, cents, strong }: { label: string; cents: number; strong?: boolean }) {
  const amount = useFormats().money(cents);
  const variant = strong ? 'heading' : 'body';
  return (
    <Row accessible role="group" aria-label={`${label}: ${amount}`}>
      <Text variant={variant} grow>
        {label}
      </Text>
      <Text variant={variant} selectable>
        {amount}
      </Text>
    </Row>
  );
}

export function Balance({
  estimate: { totalCents, paidCents, dueCents },
  status,
}: {
  estimate: Estimate;
  status: JobStatus;
}) {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <>
      <Figure strong label={t('billing.total')} cents={totalCents} />
      <Figure label={t('billing.paid')} cents={paidCents} />
      <Figure strong label={t('billing.due')} cents={dueCents} />
      {status === 'cancelled' && dueCents > 0 && <Banner tone="neutral" text={t('billing.notOwed')} />}
      {paidCents > 0 && dueCents === 0 && <Banner tone="good" text={t('billing.paidInFull')} />}
      {paidCents > 0 && dueCents < 0 && (
        <Banner tone="warning" text={t('billing.overpaid', { amount: money(-dueCents) })} />
      )}
    </>
  );
}

/** Shows itself when the app's own sum disagrees with the server's. */
export function RecalculateWarning({ estimate, onPress }: { estimate: Estimate; onPress: () => unknown }) {
  const { t } = useTranslation();
  if (addsUp(estimate)) return null;
  return (
    <Banner
      tone="danger"
      text={t('billing.mismatch')}
      action={{ label: t('billing.recalculate'), onPress }}
    />
  );
}
