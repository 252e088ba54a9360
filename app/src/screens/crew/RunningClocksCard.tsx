import type { TimeEntry } from '@walkboard/domain/api/clock';
import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useMyClock, useStopClockOf } from '@/hooks/api/clock';
import { useMe, useOnline } from '@/hooks/useAccount';
import { CLOCK_ICONS } from './clockIcons';
import { useSinceText } from './useSinceText';

export function RunningClocksCard({ job, clocks }: { job: Job; clocks: TimeEntry[] }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const online = useOnline();
  const sinceText = useSinceText();
  const ownClock = useMyClock();
  const stopOther = useStopClockOf();

  const stop = ({ userId }: TimeEntry): Promise<unknown> =>
    userId === user.id
      ? ownClock.tap(job, 'stop')
      : stopOther.mutateAsync({ params: { id: job.id, userId } });

  const stopAll = online && clocks.length > 1 && (
    <Button
      kind="plain"
      danger
      label={t('crew.closeOut.stopAll')}
      onPress={() => Promise.all(clocks.map(stop))}
    />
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
              onPress={() => stop(clock)}
            />
          }
        />
      ))}
    </Card>
  );
}
