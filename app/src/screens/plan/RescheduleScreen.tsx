import { rescheduleFields } from '@walkboard/domain/api/plan';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { addDays, addMinutes, daysBetween, toWallClock } from '@walkboard/domain/time';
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
import { useMe } from '@/hooks/useAccount';
import { useFormats, useToday } from '@/hooks/useFormats';
import { crewNames } from './crewNames';
import { NewHourBanner } from './NewHourBanner';
import { ReschedulePreview } from './ReschedulePreview';
import { useConflicts } from './useConflicts';
import { WithJob } from './WithJob';

const USUAL_MOVES = [
  ['dayEarlier', -1],
  ['dayLater', 1],
  ['weekLater', 7],
] as const;

const USUAL_DELAY_MINUTES = [30, 60, 120];

const formFields = rescheduleFields.required({ time: true });

function RescheduleForm({ job, firstDay }: { job: Job; firstDay: JobDay }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const reschedule = useRescheduleJob();
  const { saveChecked } = useConflicts();
  const { timezone } = useMe().company;
  const startsAt = job.arrivalStart ?? firstDay.start;
  const planned = { date: firstDay.date, time: toWallClock(startsAt, timezone).time };
  const form = useAppForm(formFields, { ...planned, keepCrew: true });
  const { control } = form;
  const values = useWatch({ control });
  const start = formFields.safeParse(values).data;
  const isMoved = values.date !== planned.date || values.time !== planned.time;
  const crew = crewNames(job.assignments);
  // Packing may come on an earlier date than the arrival window, whose hour this form sets.
  const datesToArrival = daysBetween(planned.date, formats.dateOf(startsAt));
  const arrivalDate = formats.date(addDays(start?.date ?? planned.date, datesToArrival));

  const choose = (name: 'date' | 'time') => (chosen: string) =>
    form.setValue(name, chosen, { shouldDirty: true, shouldValidate: true });
  const delays = USUAL_DELAY_MINUTES.map((minutes) => ({
    value: toWallClock(addMinutes(startsAt, minutes), timezone).time,
    label: `+${formats.duration(minutes)}`,
  })).filter(({ value }) => value > planned.time);

  async function save(fields: z.output<typeof formFields>) {
    if (!isMoved) return true;
    const moved = await saveChecked(
      (forcing) => reschedule.mutateAsync({ params: { id: job.id }, body: { ...fields, ...forcing } }),
      { confirmLabel: t('plan.reschedule.anyway') },
    );
    if (!moved) return false;
    const when =
      moved.arrivalStart && fields.time !== planned.time
        ? formats.dateTime(moved.arrivalStart)
        : formats.date(fields.date);
    showSuccess(t('plan.reschedule.done', { number: job.number, when }));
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
        {t('plan.reschedule.now', { when: formats.dateTime(datesToArrival ? firstDay.start : startsAt) })}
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
            value: addDays(planned.date, dates),
            label: t(`plan.reschedule.${name}`),
          })).filter(({ value }) => value >= today)}
          value={values.date}
          onChange={choose('date')}
        />
      </Stack>
      <Stack gap={8}>
        <DateTimeField
          control={control}
          name="time"
          mode="time"
          label={
            datesToArrival ? t('plan.reschedule.arrivesOn', { date: arrivalDate }) : t('jobs.arrival.from')
          }
        />
        {delays.length > 0 && (
          <Segmented
            label={t('plan.reschedule.delays')}
            options={delays}
            value={values.time}
            onChange={choose('time')}
          />
        )}
      </Stack>
      <NewHourBanner job={job} time={values.time} />
      {!!crew && (
        <SwitchField
          control={control}
          name="keepCrew"
          label={t('plan.reschedule.keepCrew')}
          hint={values.keepCrew ? crew : t('plan.reschedule.crewDropped')}
        />
      )}
      {start && isMoved && (
        <ReschedulePreview
          job={job}
          start={{ date: start.date, time: start.time }}
          withCrew={Boolean(crew && values.keepCrew)}
        />
      )}
    </FormScreen>
  );
}

export function RescheduleScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  return (
    <WithJob jobId={jobId} title={t('plan.reschedule.title')}>
      {(job) => job.days[0] && <RescheduleForm job={job} firstDay={job.days[0]} />}
    </WithJob>
  );
}
