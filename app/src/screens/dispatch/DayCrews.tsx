import { useNavigation } from '@react-navigation/native';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { isClosed } from '@walkboard/domain/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconLine } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { useClashes } from '@/hooks/api/dispatch';
import { useCan } from '@/hooks/useAccount';
import { UnansweredChip } from '../myJobs/UnansweredChip';
import { CrewCard, type Member } from './CrewCard';
import { MemberMenu } from './MemberMenu';
import { ReplaceSheet, type Vacancy } from './ReplaceSheet';

interface Props {
  job: Job;
  day: JobDay;
  /** The day's hours are shown over it, so a crew shows its own only if they differ. */
  underHours?: boolean;
}

/** One day's stored crews with their standing clashes, and for a dispatcher the ways to change them. */
export function DayCrews({ job, day, underHours }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayChange = useCan('dispatch') && !isClosed(job.status);
  const clashes = useClashes(job);
  const [vacancy, setVacancy] = useState<Vacancy>();
  const crews = crewsOf(job, day.id);
  const hasCrew = crews.length > 0;

  const menuFor = (assignmentId: string, member: Member, onClose: () => void) => (
    <MemberMenu
      job={job}
      day={day}
      member={member}
      onReplace={() => setVacancy({ jobId: job.id, assignmentId, holderId: member.id, name: member.name })}
      onClose={onClose}
    />
  );

  return (
    <Stack>
      {crews.map((crew) => (
        <CrewCard
          key={crew.id}
          crew={crew}
          clashes={clashes.filter(({ assignmentId }) => assignmentId === crew.id).map(({ other }) => other)}
          hidesHours={underHours && crew.start === day.start && crew.end === day.end}
          menuFor={mayChange ? (member, onClose) => menuFor(crew.id, member, onClose) : undefined}
          badgeFor={(userId) => <UnansweredChip jobId={job.id} userId={userId} date={day.date} />}
        />
      ))}
      {!hasCrew && (
        <IconLine icon="people-outline" color="quiet">
          {t('dispatch.noCrew')}
        </IconLine>
      )}
      {mayChange && (
        <Button
          kind={hasCrew ? 'outlined' : 'filled'}
          icon="people-outline"
          label={t(hasCrew ? 'dispatch.changeCrew' : 'dispatch.assignCrew')}
          onPress={() => navigation.navigate('Dispatch', { jobId: job.id, dayId: day.id })}
        />
      )}
      {vacancy && <ReplaceSheet vacancy={vacancy} onClose={() => setVacancy(undefined)} />}
    </Stack>
  );
}
