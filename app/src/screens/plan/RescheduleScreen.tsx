import { rescheduleFields } from '@walkboard/domain/api/plan';
import type { Job } from '@walkboard/domain/api/records/job';
import { addDays, type PlainDate } from '@walkboard/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { IconLine } from '@/components/Card';
import { Segmented } from '@/components/Choices';
import { DateTimeField, SwitchField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { Stack } from '@/components/Layout';
import { showSuccess } from '@/components/Toast';
import { useRescheduleJob } from '@/hooks/api/plan';
import { useFormats, useToday } from '@/hooks/useFormats';
import { crewNames } from './crewNames';
import { ReschedulePreview } from './ReschedulePreview';
import { useConflicts } from './useConflicts';
import { WithJob } from './WithJob';

const USUAL_MOVES = [
  ['dayEarlier', -1],
  ['dayLater', 1],
  ['weekLater', 7],
] as const;

function RescheduleForm({ job, firstDate }: { job: Job; firstDate: PlainDate }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const reschedule = useRescheduleJob();
  const { saveChecked } = useConflicts();
  const form = useAppForm(rescheduleFields, { date: firstDate, keepCrew: true });
  const { control } = form;
  const values = useWatch({ control });
  const date = rescheduleFields.safeParse(values).data?.date;
  const crew = crewNames(job.assignments);

  async function save(fields: z.output<typeof rescheduleFields>) {
    if (fields.date === firstDate) return true;
    const moved = await saveChecked(
      (forcing) => reschedule.mutateAsync({ params: { id: job.id }, body: { ...fields, ...forcing } }),
      { confirmLabel: t('plan.reschedule.anyway') },
    );
    if (moved)
      showSuccess(t('plan.reschedule.done', { number: job.number, date: formats.date(fields.date) }));
    return moved;
  }

  return (
    <FormScreen
      title={t('plan.reschedule.title')}
      subtitle={`${t('common.job', { number: job.number })} · ${job.customer.name}`}
      form={form}
      onSave={save}
    >
      <IconLine icon="calendar-outline">
        {t('plan.reschedule.now', { date: formats.date(firstDate) })}
      </IconLine>
      <Stack gap={8}>
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t(job.days.length > 1 ? 'plan.reschedule.firstDate' : 'plan.reschedule.date')}
        />
        <Segmented
          label={t('plan.reschedule.quick')}
          options={USUAL_MOVES.map(([name, dates]) => ({
            value: addDays(firstDate, dates),
            label: t(`plan.reschedule.${name}`),
          })).filter(({ value }) => value >= today)}
          value={date}
          onChange={(chosen) => form.setValue('date', chosen, { shouldDirty: true, shouldValidate: true })}
        />
      </Stack>
      {!!crew && (
        <SwitchField
          control={control}
          name="keepCrew"
          label={t('plan.reschedule.keepCrew')}
          hint={values.keepCrew ? crew : t('plan.reschedule.crewDropped')}
        />
      )}
      {!!date && date !== firstDate && (
        <ReschedulePreview job={job} date={date} withCrew={Boolean(crew && values.keepCrew)} />
      )}
    </FormScreen>
  );
}

export function RescheduleScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  return (
    <WithJob jobId={jobId} title={t('plan.reschedule.title')}>
      {(job) => job.days[0] && <RescheduleForm job={job} firstDate={job.days[0].date} />}
    </WithJob>
  );
}
