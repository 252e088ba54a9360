import { useNavigation } from '@react-navigation/native';
import type { Board } from '@walkboard/domain/dispatch/board';
import { arrivalDay } from '@walkboard/domain/plan/moves';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useCan } from '@/hooks/useAccount';

/** Leads to where this day's start is set: Reschedule if it follows the arrival window, else the day's editor. */
export function StartLaterButton({ board: { job, day, zone } }: { board: Board }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opensJob = arrivalDay(job, zone)?.id === day.id;
  if (!useCan('jobs.edit') && !opensJob) return null;
  return (
    <Button
      kind="outlined"
      size="small"
      icon="time-outline"
      label={t(opensJob ? 'dispatch.startLater' : 'dispatch.startDayLater')}
      onPress={() =>
        opensJob
          ? navigation.navigate('Reschedule', { jobId: job.id })
          : navigation.navigate('DayEditor', { jobId: job.id, dayId: day.id })
      }
    />
  );
}
