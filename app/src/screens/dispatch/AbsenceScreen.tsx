import { field } from '@walkboard/domain/api/fields';
import { datesSpan } from '@walkboard/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormFrames';
import { useCreateAbsence } from '@/hooks/api/dispatch';
import { usePeople } from '@/hooks/api/people';
import { useTrucks } from '@/hooks/api/trucks';
import { useMe } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useFormats';
import { useNewId } from '@/hooks/useNewId';
import { useLinkParams } from '@/navigation/useLinkParams';
import { AbsenceDetail } from './AbsenceDetail';
import { AbsenceFields, useAbsenceForm } from './AbsenceFields';

/** With `absenceId`, that absence. Otherwise the form for a new one, filled in from the rest. */
export interface AbsenceParams {
  userId?: string;
  truckId?: string;
  date?: string;
  absenceId?: string;
}

function NewAbsence({ userId, truckId, date }: AbsenceParams) {
  const { t } = useTranslation();
  const [, setParams] = useLinkParams<keyof AbsenceParams>();
  const id = useNewId();
  const create = useCreateAbsence();
  const people = usePeople().data ?? [];
  const trucks = useTrucks().data ?? [];
  const today = useToday();
  const firstDate = field.date.safeParse(date).data ?? today;
  const form = useAbsenceForm({
    holderId: userId ?? truckId ?? '',
    // Days off are known ahead; an absence that starts today is usually a call from someone sick.
    reason: firstDate === today ? 'sick' : 'off',
    ...datesSpan(firstDate, 1, useMe().company.timezone),
  });
  const chosenId = useWatch({ control: form.control, name: 'holderId' });
  const isTruck = chosenId === truckId || trucks.some((truck) => truck.id === chosenId);

  const options = [...people, ...trucks]
    .filter((holder) => holder.active || holder.id === chosenId)
    .map((holder) => ({
      value: holder.id,
      label: holder.name,
      ...('role' in holder
        ? { icon: 'person-outline' as const, hint: t(`common.role.${holder.role}`) }
        : { icon: 'bus-outline' as const }),
    }));

  return (
    <FormScreen
      title={t('dispatch.absence.record')}
      form={form}
      onSave={({ holderId, reason, start, end }) =>
        create.mutateAsync({
          body: { id, start, end, ...(isTruck ? { truckId: holderId } : { userId: holderId, reason }) },
        })
      }
      onSaved={() => setParams({ absenceId: id, userId: undefined, truckId: undefined, date: undefined })}
    >
      <ChoiceField
        control={form.control}
        name="holderId"
        label={t('dispatch.absence.who')}
        options={options}
      />
      <AbsenceFields form={form} isTruck={isTruck} />
    </FormScreen>
  );
}

export function AbsenceScreen({ absenceId, ...given }: AbsenceParams) {
  return absenceId ? <AbsenceDetail absenceId={absenceId} /> : <NewAbsence {...given} />;
}
