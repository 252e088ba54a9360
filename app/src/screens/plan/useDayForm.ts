import { dayFields, type DayFields } from '@walkboard/domain/api/plan';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { holdUntil } from '@walkboard/domain/plan/holds';
import { editedHours, newDayHours } from '@walkboard/domain/plan/moves';
import { proposeNextDay, usualAddressId } from '@walkboard/domain/plan/nextDay';
import { crewsOf, dayBefore } from '@walkboard/domain/plan/plan';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '@/components/form/useAppForm';
import { useEditTime } from '@/hooks/api/core';
import { useCreateDay, useUpdateDay } from '@/hooks/api/plan';
import { useMe } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useFormats';
import { useNewId } from '@/hooks/useNewId';
import { useConflicts } from './useConflicts';

const hourFields = dayFields.pick({ date: true, startTime: true, endTime: true });

/** The form for `day` or for a new one, with what its values would mean for the plan. */
export function useDayForm(job: Job, day: JobDay | undefined) {
  const { t } = useTranslation();
  const { timezone } = useMe().company;
  const today = useToday();
  const newId = useNewId();
  const editTime = useEditTime();
  const createDay = useCreateDay();
  const updateDay = useUpdateDay();
  const { saveChecked } = useConflicts();

  const id = day?.id ?? newId;
  const { date, stage, startTime, endTime, addressId, sameCrewAsDayBefore } = day
    ? { ...day, sameCrewAsDayBefore: false }
    : proposeNextDay(job, today, timezone);
  const form = useAppForm(dayFields, {
    date,
    stage,
    startTime,
    endTime,
    addressId,
    overnightOnTruck: day?.overnightOnTruck ?? false,
    priceCents: day?.priceCents ?? null,
    sameCrewAsDayBefore,
  });

  const values = useWatch({ control: form.control });
  const typed = hourFields.safeParse(values).data;
  const hours = typed && (day ? editedHours(day, typed, timezone) : newDayHours(typed, timezone));
  const draft = hours && { ...hours, id, overnightOnTruck: Boolean(values.overnightOnTruck) };
  const previous = draft && dayBefore(job.days, draft);
  const crewsBefore = previous ? crewsOf(job, previous.id) : [];

  /** The address goes along with the stage, unless the person chose another. */
  function chooseStage(chosen: DayFields['stage']) {
    const current = form.getValues();
    if (current.addressId === usualAddressId(job, current.stage))
      form.setValue('addressId', usualAddressId(job, chosen), { shouldDirty: true });
    form.setValue('stage', chosen, { shouldDirty: true });
  }

  function save(parsed: DayFields) {
    const fields = { ...parsed, sameCrewAsDayBefore: parsed.sameCrewAsDayBefore && crewsBefore.length > 0 };
    return saveChecked(
      (forcing) =>
        day
          ? updateDay.mutateAsync({
              params: { id },
              body: { ...form.changesIn(fields), updatedAt: editTime(day), ...forcing },
            })
          : createDay.mutateAsync({
              params: { id: job.id },
              body: { ...fields, id, priceCents: fields.priceCents ?? undefined, ...forcing },
            }),
      { confirmLabel: t('plan.conflict.saveAnyway') },
    );
  }

  const loadedUntil = draft && holdUntil(draft, job.days, timezone);
  return { id, form, values, hours, loadedUntil, crewsBefore, chooseStage, save };
}
