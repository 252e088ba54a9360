import { useNavigation } from '@react-navigation/native';
import type { Assignment, Job, JobDay } from '@walkboard/domain/api/records/job';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { isClosed } from '@walkboard/domain/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '@/components/Button';
import { IconLine } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { useClashes } from '@/hooks/api/dispatch';
import { useCan } from '@/hooks/useAccount';
import { UnansweredChip } from '../myJobs/UnansweredChip';
import { CrewCard, type Member } from './CrewCard';
import { ReplaceSheet, type Vacancy } from './ReplaceSheet';

/** One day's stored crews with their standing clashes, and for a dispatcher the ways to change them. */
export function DayCrews({ job, day }: { job: Job; day: JobDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayChange = useCan('dispatch') && !isClosed(job.status);
  const clashes = useClashes(job);
  const [vacancy, setVacancy] = useState<Vacancy>();
  const crews = crewsOf(job, day.id);
  const hasCrew = crews.length > 0;

  const actionsFor = (crew: Assignment, { id, name, isTruck }: Member): Action[] => [
    {
      label: t('dispatch.markAbsent'),
      icon: isTruck ? 'construct-outline' : 'medkit-outline',
      onPress: () => navigation.navigate('Absence', { [isTruck ? 'truckId' : 'userId']: id, date: day.date }),
    },
    {
      label: t('dispatch.replace.action'),
      icon: 'swap-horizontal-outline',
      onPress: () => setVacancy({ jobId: job.id, assignmentId: crew.id, holderId: id, name }),
    },
  ];

  return (
    <Stack>
      {crews.map((crew) => (
        <CrewCard
          key={crew.id}
          crew={crew}
          clashes={clashes.filter(({ assignmentId }) => assignmentId === crew.id).map(({ other }) => other)}
          actionsFor={mayChange ? (member) => actionsFor(crew, member) : undefined}
          badgeFor={(userId) => <UnansweredChip jobId={job.id} userId={userId} />}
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
