import { absenceSpan } from '@walkboard/domain/api/dispatch';
import { field, orBlank } from '@walkboard/domain/api/fields';
import { ABSENCE_REASONS, daysOfAbsence, spanOfAbsence } from '@walkboard/domain/dispatch/absences';
import type { Span } from '@walkboard/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, DateTimeField, SwitchField } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { Row } from '@/components/Layout';
import { useMe } from '@/hooks/useAccount';
import { HoursFields } from './HoursFields';
import { reasonIcon } from './reasonIcon';
import { useReasonText } from './useReasonText';

const HALF_DAY = { startTime: '08:00', endTime: '12:00' };

const fields = z.object({
  holderId: field.id,
  reason: z.string(),
  allDay: z.boolean(),
  firstDate: field.date,
  lastDate: orBlank(field.date),
  startTime: field.time,
  endTime: field.time,
});

export function useAbsenceForm(start: Span & { holderId: string; reason: string }) {
  const zone = useMe().company.timezone;
  const days = daysOfAbsence(start, zone);
  const schema = z
    // Times that are out of sight must not fail the form.
    .transform((values: z.input<typeof fields>) => (values.allDay ? { ...values, ...HALF_DAY } : values))
    .pipe(fields)
    .transform((values, context) => {
      const span = spanOfAbsence(values, zone, start);
      const [issue] = absenceSpan.safeParse(span).error?.issues ?? [];
      if (issue?.code === 'custom')
        context.addIssue({ code: 'custom', params: issue.params, path: ['lastDate'] });
      return { holderId: values.holderId, reason: values.reason, ...span };
    });
  return useAppForm(schema, {
    holderId: start.holderId,
    reason: start.reason,
    ...days,
    ...(days.allDay && HALF_DAY),
  });
}

/** Why and when. A truck is only ever in the shop, so it has no reason to choose. */
export function AbsenceFields({
  form,
  isTruck,
}: {
  form: ReturnType<typeof useAbsenceForm>;
  isTruck: boolean;
}) {
  const { t } = useTranslation();
  const reasonText = useReasonText();
  const { control } = form;
  const [allDay, reason] = useWatch({ control, name: ['allDay', 'reason'] });
  const reasons = [...new Set([...ABSENCE_REASONS.person, reason])];
  return (
    <>
      {!isTruck && (
        <ChoiceField
          inline
          control={control}
          name="reason"
          label={t('dispatch.absence.reason')}
          options={reasons.map((value) => ({ value, label: reasonText(value), icon: reasonIcon(value) }))}
        />
      )}
      <Row gap={12} align="flex-start">
        <DateTimeField
          grow
          control={control}
          name="firstDate"
          mode="date"
          label={t('dispatch.absence.firstDate')}
        />
        <DateTimeField
          grow
          optional
          control={control}
          name="lastDate"
          mode="date"
          label={t('dispatch.absence.lastDate')}
        />
      </Row>
      <SwitchField control={control} name="allDay" label={t('dispatch.absence.allDay')} />
      {!allDay && <HoursFields control={control} start="startTime" end="endTime" />}
    </>
  );
}
