import { StackActions, useNavigation } from '@react-navigation/native';
import { STAGES, type Job, type JobDay } from '@walkboard/domain/api/records/job';
import { arrivalDay } from '@walkboard/domain/plan/moves';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconLine } from '@/components/Card';
import { Segmented } from '@/components/Choices';
import { Field } from '@/components/form/Field';
import { ChoiceField, DateTimeField, SwitchField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { Stack } from '@/components/Layout';
import { Toggle } from '@/components/Toggle';
import { useCan, useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { DayCrews } from '../dispatch/DayCrews';
import { HoursFields } from '../dispatch/HoursFields';
import { crewNames } from './crewNames';
import { useDayForm } from './useDayForm';
import { useHoursText } from './useHoursText';

export function DayForm({ title, job, day }: { title: string; job: Job; day?: JobDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const hoursText = useHoursText();
  const zone = useMe().company.timezone;
  const seesPrices = useCan('finance');
  const [choosesCrew, setChoosesCrew] = useState(false);
  const { id, form, values, hours, loadedUntil, crewsBefore, chooseStage, save } = useDayForm(job, day);
  const { control } = form;

  const copiesCrew = values.sameCrewAsDayBefore && crewsBefore.length > 0;
  const movesCrew =
    day && crewsOf(job, id).length > 0 && (hours?.start !== day.start || hours.end !== day.end);
  const { arrivalStart, arrivalEnd } = job;
  const leavesArrival = arrivalDay(job, zone)?.id === id && values.startTime !== day?.startTime;
  const openDispatch = () =>
    navigation.dispatch(StackActions.replace('Dispatch', { jobId: job.id, dayId: id }));
  const addresses = job.addresses.map((address) => ({ value: address.id, label: address.line }));

  return (
    <FormScreen
      title={title}
      subtitle={`${t('common.job', { number: job.number })} · ${job.customer.name}`}
      form={form}
      onSave={save}
      onSaved={choosesCrew && !copiesCrew ? openDispatch : undefined}
    >
      <Field
        label={t('plan.editor.stage')}
        hint={day && job.days.length === 1 ? t('plan.editor.onlyDay') : undefined}
      >
        <Segmented
          label={t('plan.editor.stage')}
          options={STAGES.map((stage) => ({ value: stage, label: t(`common.stage.${stage}`) }))}
          value={values.stage}
          onChange={chooseStage}
        />
      </Field>
      <DateTimeField control={control} name="date" mode="date" label={t('plan.editor.date')} />
      <Stack gap={8}>
        <HoursFields control={control} start="startTime" end="endTime" />
        {hours && hours.start < hours.end && <IconLine icon="time-outline">{hoursText(hours)}</IconLine>}
        {movesCrew && <IconLine icon="people-outline">{t('plan.editor.crewFollows')}</IconLine>}
        {leavesArrival && !!arrivalStart && (
          <IconLine icon="alarm-outline">
            {t('plan.editor.arrivalStays', { hours: formats.hours(arrivalStart, arrivalEnd) })}
          </IconLine>
        )}
      </Stack>
      {addresses.length > 0 && (
        <ChoiceField
          control={control}
          name="addressId"
          label={t('plan.editor.address')}
          options={[...addresses, { value: null, label: t('plan.editor.noAddress') }]}
        />
      )}
      {seesPrices && (
        <NumberField
          optional
          control={control}
          name="priceCents"
          kind="cents"
          label={t('plan.editor.price')}
          hint={t('plan.editor.priceHint')}
        />
      )}
      <SwitchField
        control={control}
        name="overnightOnTruck"
        label={t('plan.editor.overnight')}
        hint={
          loadedUntil
            ? t('plan.editor.overnightUntil', { time: formats.dateTime(loadedUntil) })
            : t('plan.editor.overnightHint')
        }
      />
      <Card title={t('plan.editor.crew')} icon="people-outline">
        {crewsBefore.length > 0 && (
          <SwitchField
            control={control}
            name="sameCrewAsDayBefore"
            label={t('plan.editor.sameCrew')}
            hint={crewNames(crewsBefore)}
          />
        )}
        {!copiesCrew && day && <DayCrews job={job} day={day} />}
        {!copiesCrew && !day && (
          <Toggle label={t('plan.editor.chooseNext')} value={choosesCrew} onChange={setChoosesCrew} />
        )}
      </Card>
    </FormScreen>
  );
}
