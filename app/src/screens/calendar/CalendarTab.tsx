import { useNavigation } from '@react-navigation/native';
import { field } from '@walkboard/domain/api/fields';
import { DAYS_IN_A_WEEK, weekColumns } from '@walkboard/domain/calendar/columns';
import { weekRows, type Block, type JobBlock } from '@walkboard/domain/calendar/rows';
import { isClosed } from '@walkboard/domain/status';
import { addDays, startOfWeek } from '@walkboard/domain/time';
import { useMemo, useState } from 'react';
import { NotLoaded } from '@/components/Loaded';
import { useGestureParts } from '@/gestures/loading';
import { useWeek } from '@/hooks/api/calendar';
import { useCan, useMe } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useFormats';
import { JobSplit } from '@/navigation/JobSplit';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useOpenJob } from '@/navigation/useOpenJob';
import { MoveSheet } from './MoveSheet';
import { WeekBar } from './WeekBar';

export function CalendarTab() {
  const navigation = useNavigation();
  const { timezone } = useMe().company;
  const mayDispatch = useCan('dispatch');
  const today = useToday();
  const parts = useGestureParts();
  const { openJob, openJobId } = useOpenJob();
  const [params, setParams] = useLinkParams<'week' | 'rows'>();
  const [isPicking, setIsPicking] = useState(false);
  const [moving, setMoving] = useState<JobBlock>();

  const from = startOfWeek(field.date.safeParse(params.week).data ?? today);
  const mode = params.rows === 'people' ? 'people' : 'trucks';
  const query = useWeek(from);
  const columns = useMemo(() => weekColumns(from, timezone), [from, timezone]);
  const rows = useMemo(() => query.data && weekRows(query.data, mode, columns), [query.data, mode, columns]);

  const turn = (weeks: number) => setParams({ week: addDays(from, weeks * DAYS_IN_A_WEEK) });
  const movable = (block: Block) =>
    mayDispatch && 'day' in block && !isClosed(block.day.status) ? block : undefined;

  function open(block: Block) {
    if (isPicking && movable(block)) return setMoving(movable(block));
    if ('day' in block) return openJob(block.day.jobId);
    const { jobId, absenceId } = block.span;
    if (jobId) openJob(jobId, 'days');
    else if (absenceId) navigation.navigate('Absence', { absenceId });
  }

  return (
    <JobSplit wide>
      <WeekBar
        from={from}
        mode={mode}
        isPicking={isPicking}
        hasNoTrucks={query.data?.trucks.length === 0}
        onTurn={turn}
        onToday={() => setParams({ week: undefined })}
        onMode={(chosen) => setParams({ rows: chosen })}
        onPicking={setIsPicking}
      />
      {parts.data ? (
        <parts.data.WeekGrid
          query={query}
          rows={rows}
          columns={columns}
          today={today}
          openJobId={openJobId}
          movable={movable}
          onTurn={turn}
          onOpen={open}
          onAskMove={setMoving}
        />
      ) : (
        <NotLoaded query={parts} />
      )}
      {moving && rows && (
        <MoveSheet
          block={moving}
          rows={rows}
          mode={mode}
          onClose={() => setMoving(undefined)}
          onMoved={() => setIsPicking(false)}
        />
      )}
    </JobSplit>
  );
}
