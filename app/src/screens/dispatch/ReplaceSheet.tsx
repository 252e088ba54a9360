import type { Assignment, Job, JobDay } from '@walkboard/domain/api/records/job';
import { isOn, type OnHand } from '@walkboard/domain/dispatch/board';
import { replaceOn, takeOff, withCrew } from '@walkboard/domain/dispatch/draft';
import { replacementsFor } from '@walkboard/domain/dispatch/ranking';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { matchesSearch } from '@walkboard/domain/text';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, NeedsConnection } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchBox } from '@/components/form/SearchBox';
import { Stack } from '@/components/Layout';
import { Loaded, NotLoaded } from '@/components/Loaded';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showSuccess } from '@/components/Toast';
import { useJob } from '@/hooks/api/jobs';
import { useOnline } from '@/hooks/useAccount';
import { useSpanText } from '../plan/useSpanText';
import { CandidateRow } from './CandidateRow';
import { DayScale } from './DayBar';
import { SEARCH_FROM } from './Picker';
import { useBoard } from './useBoard';
import { useSaveCrews } from './useSaveCrews';

/** The best come first, and search reaches the rest. */
const MOST_SHOWN = 40;

/** The place of one person, or of the truck, on a stored assignment. */
export interface Vacancy {
  jobId: string;
  assignmentId: string;
  holderId: string;
  name: string;
}

interface Props {
  vacancy: Vacancy;
  onClose: () => void;
}

function Replacements({
  vacancy: { holderId, name },
  job,
  day,
  crew,
  onClose,
}: Props & { job: Job; day: JobDay; crew: Assignment }) {
  const { t } = useTranslation();
  const spanText = useSpanText();
  const online = useOnline();
  const query = useBoard(job, day, [crew]);
  const { save, failure, isSaving } = useSaveCrews(job, day);
  const [typed, setTyped] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const all = query.data ? replacementsFor(query.data, crew, holderId) : [];
  const found = all.filter(({ holder }) => matchesSearch(holder.name, typed));

  async function replaceWith(newcomer?: OnHand) {
    if (isSaving || !online) return;
    setChosenId(newcomer?.id);
    const changed = newcomer ? replaceOn(crew, holderId, newcomer) : takeOff(crew, holderId);
    if (!(await save(withCrew(crewsOf(job, day.id), changed)))) return setChosenId(undefined);
    showSuccess(
      newcomer ? t('dispatch.replace.done', { name, newcomer: newcomer.name }) : t('dispatch.saved'),
    );
  }

  const footer = (
    <>
      {failure && online ? <Banner tone="danger" text={failure} /> : <NeedsConnection />}
      <Button
        danger
        kind="outlined"
        label={t('dispatch.replace.withNobody')}
        disabled={!online}
        onPress={() => replaceWith()}
      />
    </>
  );
  const hasSearch = all.length >= SEARCH_FROM;
  return (
    <Sheet
      flush
      tall={hasSearch}
      title={t('dispatch.replace.title', { name })}
      footer={footer}
      onClose={onClose}
    >
      <Stack style={styles.top}>
        <Text variant="small">{`${t('common.job', { number: job.number })} · ${spanText(crew)}`}</Text>
        {hasSearch && <SearchBox value={typed} onChange={setTyped} />}
      </Stack>
      <Loaded query={query}>
        {(board) => (
          <Stack role="radiogroup" aria-label={t('dispatch.replace.title', { name })} gap={0}>
            {found.length > 0 ? (
              <DayScale board={board} wanted={crew} />
            ) : (
              <EmptyState
                icon="search-outline"
                title={t(all.length > 0 ? 'common.noMatches' : 'dispatch.replace.none')}
              />
            )}
            {found.slice(0, MOST_SHOWN).map((candidate) => (
              <CandidateRow
                key={candidate.id}
                single
                board={board}
                crew={crew}
                candidate={candidate}
                checked={candidate.id === chosenId}
                onPress={() => void replaceWith(candidate.holder)}
              />
            ))}
          </Stack>
        )}
      </Loaded>
      {found.length > MOST_SHOWN && (
        <Stack pad={16}>
          <Text variant="small">{t('dispatch.replace.more', { more: found.length - MOST_SHOWN })}</Text>
        </Stack>
      )}
    </Sheet>
  );
}

/** Offers those who are free and fit first. One tap saves. */
export function ReplaceSheet({ vacancy, onClose }: Props) {
  const { t } = useTranslation();
  const query = useJob(vacancy.jobId);
  const job = query.data;
  const crew = job?.assignments.find(
    (each) => each.id === vacancy.assignmentId && isOn(each, vacancy.holderId),
  );
  const day = job?.days.find(({ id }) => id === crew?.jobDayId);

  // It closes once the place is filled, here or by someone else.
  const isFilled = !!job && !crew && query.fetchStatus === 'idle' && !query.error;
  useEffect(() => {
    if (isFilled) onClose();
  }, [isFilled, onClose]);

  if (job && crew && day)
    return <Replacements vacancy={vacancy} job={job} day={day} crew={crew} onClose={onClose} />;
  return isFilled ? null : (
    <Sheet flush title={t('dispatch.replace.title', { name: vacancy.name })} onClose={onClose}>
      <NotLoaded query={query} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: 16, paddingTop: 16 } });
