import { useTranslation } from 'react-i18next';
import { DayForm } from './DayForm';
import { WithJob } from './WithJob';

export function DayEditorScreen({ jobId, dayId }: { jobId: string; dayId?: string }) {
  const { t } = useTranslation();
  const title = t(dayId ? 'plan.editor.edit' : 'plan.days.add');
  return (
    <WithJob jobId={jobId} title={title}>
      {(job) => {
        const day = job.days.find(({ id }) => id === dayId);
        return (day || !dayId) && <DayForm key={dayId} title={title} job={job} day={day} />;
      }}
    </WithJob>
  );
}
