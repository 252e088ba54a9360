import type { Address, Job } from '@walkboard/domain/api/records/job';
import { jobOnDate } from '@walkboard/domain/jobOnDate';
import type { PlainDate } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { FilledCard, IconLine } from '@/components/Card';
import { Chip, StatusChip } from '@/components/Chip';
import { Row, Rule, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useAccount';
import { useFormats, useToday } from '@/hooks/useFormats';
import { CrewStageChip } from '../crew/CrewStageChip';
import { ADDRESS_ICONS } from '../jobs/AddressList';
import { CrewNames } from '../jobs/CrewNames';
import { UnreadRepliesChip } from '../messages/UnreadRepliesChip';
import { UnreadNotesChip } from '../notes/UnreadNotesChip';
import { ClashLines } from './ClashLines';

interface Props {
  job: Job;
  date: PlainDate;
  selected?: boolean;
  onPress: () => void;
}

function Ends({ addresses }: { addresses: Address[] }) {
  return addresses
    .filter(({ kind }) => kind !== 'stop')
    .map(({ id, kind, line }) => (
      <IconLine key={id} icon={ADDRESS_ICONS[kind]} color="quiet" lines={1}>
        {line}
      </IconLine>
    ));
}

/** One date of a move: when, for whom, where, and who goes in which truck. */
export function MoveCard({ job, date, selected, onPress }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const part = jobOnDate(job, date, useMe().company.timezone);
  if (!part) return null;

  const dayOf = part.dateCount > 1 && t('jobs.dayOf', { number: part.dateNumber, total: part.dateCount });
  const stages = [...new Set(part.days.map(({ stage }) => t(`common.stage.${stage}`)))].join(', ');
  return (
    <FilledCard selected={selected} onPress={onPress}>
      <Stack gap={4}>
        <Row justify="space-between" align="flex-start">
          <Text variant="heading">{formats.hours(part.window.start, part.window.end)}</Text>
          <StatusChip status={job.status} />
        </Row>
        <Row justify="space-between">
          <Text variant="strong" lines={1} grow>
            {job.customer.name}
          </Text>
          <Text variant="small">{t('common.job', { number: job.number })}</Text>
        </Row>
        <Ends addresses={job.addresses} />
        <Row wrap gap={4}>
          {job.days.length > 1 && (
            <Chip icon="layers-outline" label={dayOf ? `${dayOf} · ${stages}` : stages} />
          )}
          <UnreadNotesChip jobId={job.id} />
          <UnreadRepliesChip jobId={job.id} />
        </Row>
      </Stack>
      {part.crews.length === 0 ? <CrewNames status={job.status} crews={[]} /> : <Rule />}
      {part.crews.map((crew) => (
        <Stack key={crew.id} gap={4}>
          <Row wrap justify="space-between">
            <IconLine icon="bus-outline">
              <Text variant="label" color="text">
                {crew.truckName ?? t('jobs.noTruck')}
              </Text>
            </IconLine>
            {date <= today && <CrewStageChip jobId={job.id} userIds={crew.userIds} />}
          </Row>
          <CrewNames status={job.status} crews={[crew]} />
        </Stack>
      ))}
      <ClashLines days={part.days} />
    </FilledCard>
  );
}
