import { useNavigation } from '@react-navigation/native';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { placeOf } from '@walkboard/domain/plan/nextDay';
import { canLoseDay, crewsOf } from '@walkboard/domain/plan/plan';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { Card, IconLine } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { Row, Stack } from '@/components/Layout';
import { useDeleteDay } from '@/hooks/api/plan';
import { useFormats } from '@/hooks/useFormats';
import { DayCrews } from '../dispatch/DayCrews';
import { useConflicts } from './useConflicts';
import { useDayLabel } from './useDayLabel';
import { useHoursText } from './useHoursText';

interface Props {
  job: Job;
  day: JobDay;
}

function DayActions({ job, day }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDay = useDeleteDay();
  const { saveChecked } = useConflicts();
  const named = { day: `${useDayLabel()(job, day)}, ${useFormats().date(day.date)}` };

  async function remove() {
    const agreed = await confirm({
      title: t('plan.days.removeTitle', named),
      message: crewsOf(job, day.id).length > 0 ? t('plan.days.removeCrewToo') : undefined,
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (!agreed) return;
    await saveChecked((body) => deleteDay.mutateAsync({ params: { id: day.id }, body }), {
      confirmLabel: t('plan.days.removeAnyway'),
    });
  }

  return (
    <Row gap={0}>
      {canLoseDay(job) && (
        <IconButton danger icon="trash-outline" label={t('plan.days.removeNamed', named)} onPress={remove} />
      )}
      <IconButton
        icon="create-outline"
        label={t('plan.days.editNamed', named)}
        onPress={() => navigation.navigate('DayEditor', { jobId: job.id, dayId: day.id })}
      />
    </Row>
  );
}

export function DayCard({ job, day, editable }: Props & { editable: boolean }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayLabel = useDayLabel();
  const hoursText = useHoursText();
  const address = (day.stage !== 'driving' || day.addressId !== null) && placeOf(job, day);
  const dates = [...new Set(job.days.map(({ date }) => date))];
  const nth = t('plan.days.nthOf', { nth: dates.indexOf(day.date) + 1, count: dates.length });
  return (
    <Card title={dayLabel(job, day)} action={editable && <DayActions job={job} day={day} />}>
      <Stack gap={4}>
        <IconLine icon="calendar-outline">
          {formats.date(day.date)}
          {dates.length > 1 && ` · ${nth}`}
        </IconLine>
        <IconLine icon="time-outline">{hoursText(day)}</IconLine>
        {address && <IconLine icon="location-outline">{address.line}</IconLine>}
        {typeof day.priceCents === 'number' && (
          <IconLine icon="pricetag-outline">
            {t('plan.days.price', { amount: formats.money(day.priceCents) })}
          </IconLine>
        )}
      </Stack>
      <DayCrews underHours job={job} day={day} />
    </Card>
  );
}
