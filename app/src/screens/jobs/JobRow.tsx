import type { Job } from '@walkboard/domain/api/records/job';
import { jobOnDate, nearestDate } from '@walkboard/domain/jobOnDate';
import type { PlainDate } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/Card';
import { StatusChip } from '@/components/Chip';
import { Row, Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useAccount';
import { useDayName } from '@/hooks/useDayName';
import { useFormats, useToday } from '@/hooks/useFormats';
import { UnreadRepliesChip } from '../messages/UnreadRepliesChip';
import { UnreadNotesChip } from '../notes/UnreadNotesChip';
import { CrewNames } from './CrewNames';

interface Props {
  job: Job;
  /** Which of its dates to show, if not the nearest. */
  date?: PlainDate;
  selected?: boolean;
  onPress: () => void;
}

export function JobRow({ job, date: asked, selected, onPress }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayName = useDayName();
  const today = useToday();
  const { timezone } = useMe().company;
  const date = asked ?? nearestDate(job, today);
  const part = date ? jobOnDate(job, date, timezone) : null;
  const trucks = [...new Set(part?.crews.flatMap(({ truckName }) => truckName ?? []))].join(', ');
  return (
    <ListRow
      icon="cube-outline"
      title={t('common.job', { number: job.number })}
      selected={selected}
      onPress={onPress}
      trailing={
        <>
          <StatusChip status={job.status} />
          <Text variant="caption">{date ? dayName(date) : t('jobs.noDate')}</Text>
        </>
      }
      below={
        <>
          {part && (
            <>
              <Row gap={12}>
                <IconLine icon="time-outline" color="quiet">
                  {formats.hours(part.window.start, part.window.end)}
                </IconLine>
                {!!trucks && (
                  <Stack grow>
                    <IconLine icon="bus-outline" color="quiet" lines={1}>
                      {trucks}
                    </IconLine>
                  </Stack>
                )}
              </Row>
              <CrewNames brief status={job.status} crews={part.crews} />
            </>
          )}
          <Row wrap gap={4}>
            <UnreadNotesChip jobId={job.id} />
            <UnreadRepliesChip jobId={job.id} />
          </Row>
        </>
      }
    >
      <Text lines={1}>{job.customer.name}</Text>
    </ListRow>
  );
}
