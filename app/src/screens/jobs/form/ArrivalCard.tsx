import { firstStatus } from '@walkboard/domain/api/jobs';
import type { Job } from '@walkboard/domain/api/records/job';
import { WON_STATUSES } from '@walkboard/domain/arrival';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/fields';
import { Text } from '@/components/Text';
import { NewHourBanner } from '../../plan/NewHourBanner';
import { ArrivalFields } from './ArrivalFields';
import type { JobValues } from './jobValues';

const PARTS = ['date', 'from', 'to'] as const;

/** The window, and for a new job the status that it starts in. */
export function ArrivalCard({ job }: { job?: Job }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<JobValues>();
  const [status, ...parts] = useWatch({ control, name: ['status', ...PARTS] });
  // A phone's pickers cannot be emptied by themselves.
  const clear = parts.some(Boolean) && !WON_STATUSES.includes(status) && (
    <Button
      kind="plain"
      size="small"
      label={t('common.clear')}
      name={t('jobs.arrival.clear')}
      onPress={() => PARTS.forEach((part) => setValue(part, '', { shouldDirty: true }))}
    />
  );
  return (
    <Card icon="calendar-outline" title={t('jobs.arrival.title')} action={clear}>
      <ArrivalFields />
      {job && <NewHourBanner job={job} time={parts[PARTS.indexOf('from')]} />}
      {job ? (
        job.assignments.length > 0 && <Text variant="small">{t('jobs.arrival.follows')}</Text>
      ) : (
        <ChoiceField
          inline
          control={control}
          name="status"
          label={t('jobs.status')}
          options={firstStatus.options.map((value) => ({ value, label: t(`common.status.${value}`) }))}
        />
      )}
    </Card>
  );
}
