import type { EstimateLine } from '@walkboard/domain/api/billing';
import type { Job } from '@walkboard/domain/api/records/job';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Rule } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Screen';
import { useEstimate } from '@/hooks/api/billing';
import { useFormats } from '@/hooks/useFormats';
import { NextStep } from '../jobs/NextStep';
import { Balance, Figure, RecalculateWarning } from './Figures';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { TaxRateSheet } from './TaxRateSheet';

export function EstimateSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useEstimate(job.id);
  const [editing, setEditing] = useState<{ line?: EstimateLine } | 'taxRate'>();
  const close = () => setEditing(undefined);
  const add = { label: t('billing.addLine'), icon: 'add', onPress: () => setEditing({}) } as const;
  return (
    <Loaded query={query}>
      {(estimate) => (
        <Page>
          <RecalculateWarning estimate={estimate} onPress={query.refetch} />
          {estimate.lines.some((line) => line.late) && <Banner tone="warning" text={t('crew.lateHint')} />}
          <Card
            flush
            icon="receipt-outline"
            title={t('billing.lines')}
            action={estimate.lines.length > 0 && <Button kind="plain" size="small" {...add} />}
          >
            {estimate.lines.map((line) => (
              <LineRow key={line.id} line={line} onEdit={() => setEditing({ line })} />
            ))}
            {estimate.lines.length === 0 && (
              <EmptyState
                icon="pricetags-outline"
                title={t('billing.noLines')}
                hint={t('billing.noLinesHint')}
                action={add}
              />
            )}
          </Card>
          <Card
            icon="calculator-outline"
            title={t('billing.totals')}
            action={
              <Button
                kind="plain"
                size="small"
                icon="create-outline"
                label={t('billing.taxRate')}
                onPress={() => setEditing('taxRate')}
              />
            }
          >
            <Figure label={t('billing.subtotal')} cents={estimate.subtotalCents} />
            <Figure
              label={t('billing.tax', { rate: formats.number(estimate.taxRateBps / 100) })}
              cents={estimate.taxCents}
            />
            <Rule />
            <Balance estimate={estimate} status={job.status} />
          </Card>
          {estimate.lines.length > 0 && <NextStep job={job} />}
          {editing === 'taxRate' ? (
            <TaxRateSheet job={job} taxRateBps={estimate.taxRateBps} onClose={close} />
          ) : (
            editing && <LineSheet jobId={job.id} line={editing.line} onClose={close} />
          )}
        </Page>
      )}
    </Loaded>
  );
}
