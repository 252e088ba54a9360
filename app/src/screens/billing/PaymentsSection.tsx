import type { Payment } from '@walkboard/domain/api/billing';
import type { Job } from '@walkboard/domain/api/records/job';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, NeedsConnection } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Screen';
import { useEstimate, usePayments } from '@/hooks/api/billing';
import { useOnline } from '@/hooks/useAccount';
import { NextStep } from '../jobs/NextStep';
import { Balance, RecalculateWarning } from './Figures';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet } from './PaymentSheet';
import { VoidSheet } from './VoidSheet';

export function PaymentsSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data: estimate, refetch } = useEstimate(job.id);
  const query = usePayments(job.id);
  const [adding, setAdding] = useState(false);
  const [voiding, setVoiding] = useState<Payment>();
  const awaitsBooking = Boolean(estimate?.paidCents) && ['lead', 'estimated'].includes(job.status);
  const add = {
    label: t('billing.addPayment'),
    icon: 'add',
    disabled: !online,
    onPress: () => setAdding(true),
  } as const;
  return (
    <Page>
      {estimate && (
        <Card icon="calculator-outline" title={t('billing.balance')}>
          <RecalculateWarning estimate={estimate} onPress={refetch} />
          <Balance estimate={estimate} status={job.status} />
        </Card>
      )}
      {awaitsBooking && (
        <>
          <Banner tone="warning" text={t('billing.paidNotBooked')} />
          <NextStep job={job} />
        </>
      )}
      <NeedsConnection />
      <Loaded query={query}>
        {(payments) =>
          payments.length === 0 ? (
            <EmptyState
              icon="wallet-outline"
              title={t('billing.noPayments')}
              hint={t('billing.noPaymentsHint')}
              action={add}
            />
          ) : (
            <>
              <Button kind={awaitsBooking ? 'outlined' : undefined} {...add} />
              <Card flush icon="wallet-outline" title={t('billing.payments')}>
                {payments.map((payment) => (
                  <PaymentRow key={payment.id} payment={payment} onVoid={() => setVoiding(payment)} />
                ))}
              </Card>
            </>
          )
        }
      </Loaded>
      {adding && (
        <PaymentSheet jobId={job.id} dueCents={estimate?.dueCents ?? 0} onClose={() => setAdding(false)} />
      )}
      {voiding && <VoidSheet payment={voiding} onClose={() => setVoiding(undefined)} />}
    </Page>
  );
}
