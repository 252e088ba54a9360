import type { Job } from '@walkboard/domain/api/records/job';
import { windowProblem } from '@walkboard/domain/arrival';
import { nextStatuses } from '@walkboard/domain/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { useCan } from '@/hooks/useAccount';
import { ArrivalSheet } from './form/ArrivalSheet';
import { useArrivalText } from './useArrivalText';
import { useSaveJob } from './useJobActions';

/** Takes a lead to estimated, and an estimate to booked. */
export function NextStep({ job }: { job: Job }) {
  const { t } = useTranslation();
  const saveJob = useSaveJob();
  const arrival = useArrivalText(job);
  const [isDating, setDating] = useState(false);
  const step =
    useCan('jobs.edit') && nextStatuses(job.status).find((next) => next === 'estimated' || next === 'booked');

  // It asks, since a status never goes back and a double tap on the first step lands on this one.
  async function book() {
    if (windowProblem('booked', job)) return setDating(true);
    const agreed = await confirm({
      title: t('jobs.bookTitle', { number: job.number }),
      message: `${job.customer.name}\n${arrival}`,
      confirmLabel: t('jobs.step.booked'),
    });
    if (agreed) await saveJob(job, { status: 'booked' });
  }

  return (
    <>
      {step && (
        <Button
          icon="checkmark-circle-outline"
          label={t(`jobs.step.${step}`)}
          onPress={step === 'booked' ? book : () => saveJob(job, { status: step })}
        />
      )}
      {isDating && <ArrivalSheet books job={job} onClose={() => setDating(false)} />}
    </>
  );
}
