import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';

/** A day is called by its stage, and a job's only day is "Move". */
export function useDayLabel() {
  const { t } = useTranslation();
  return (job: Pick<Job, 'days'>, day: Pick<JobDay, 'stage'>) =>
    t(`common.stage.${job.days.length === 1 ? 'move' : day.stage}`);
}
