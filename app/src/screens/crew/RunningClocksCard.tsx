import type { TimeEntry } from '@walkboard/domain/api/clock';
import type { Job } from '@walkboard/domain/api/records/job';
import type { Instant } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useMyClock, useStopClockOf } from '@/hooks/api/clock';
import { useMe, useOnline } from '@/hooks/useAccount';
import { CLOCK_ICONS } from './clockIcons';
import { useLeftRunning } from './useLeftRunning';
import { useSinceText } from './useSinceText';

export function RunningClocksCard({ job, clocks }: { job: Job; clocks: TimeEntry[] }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const online = useOnline();
  const sinceText = useSinceText();
  const ownClock = useMyClock();
  const stopOther = useStopClockOf();
  const { isLeft, ask, sheet } = useLeftRunning(job);

  const stopAt = ({ userId }: TimeEntry, at?: Instant): Promise<unknown> =>
    userId === user.id
      ? ownClock.tap(job, 'stop', at)
      : stopOther.mutateAsync({ params: { id: job.id, userId }, body: { at } });

  function stop(chosen: TimeEntry[]) {
    const left = chosen.filter(isLeft);
    const onAnswer = (endOf?: (clock: TimeEntry) => Instant) =>
      Promise.all(chosen.map((clock) => stopAt(clock, left.includes(clock) ? endOf?.(clock) : undefined)));
    return left.length > 0 ? ask({ jobNumber: job.number, clocks: left, onAnswer }) : onAnswer();
  }

  const stopAll = online && clocks.length > 1 && (
    <Button kind="plain" danger label={t('crew.closeOut.stopAll')} onPress={() => stop(clocks)} />
  );
  return (
    <Card flush title={t('crew.closeOut.clocks')} icon="timer-outline" action={stopAll}>
      {clocks.map((clock) => (
        <ListRow
          key={clock.userId}
          title={clock.userName}
          subtitle={`${t(`crew.kind.${clock.kind}`)} · ${sinceText(clock.start)}`}
          actions={
            <Button
              kind="outlined"
              danger
              icon={CLOCK_ICONS.stop}
              disabled={!online && clock.userId !== user.id}
              label={t('crew.action.stop')}
              name={t('crew.closeOut.stopOf', { name: clock.userName })}
              onPress={() => stop([clock])}
            />
          }
        />
      ))}
      {sheet}
    </Card>
  );
}
