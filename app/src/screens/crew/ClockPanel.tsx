import type { Job } from '@walkboard/domain/api/records/job';
import { changesClock, type ClockAction, type EntryKind } from '@walkboard/domain/clock';
import type { Instant } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FilledCard } from '@/components/Card';
import { Row, Stack } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { knock } from '@/device/haptics';
import { useMyClock } from '@/hooks/api/clock';
import { useQueued } from '@/hooks/api/outbox';
import { useFormats, useNow } from '@/hooks/useFormats';
import { STAGE_ICONS } from './stageIcons';

function Stopwatch({ since }: { since: Instant }) {
  const seconds = Math.max(0, Math.floor((Date.parse(useNow(1000)) - Date.parse(since)) / 1000));
  const sixtieths = (count: number) => String(Math.floor(count) % 60).padStart(2, '0');
  return (
    <Text role="timer" variant="display">
      {Math.floor(seconds / 3600)}:{sixtieths(seconds / 60)}:{sixtieths(seconds)}
    </Text>
  );
}

/** The one filled button: the way to get the clock going, or else the stage that it is in. */
function highlightedFor(kind: EntryKind | undefined) {
  return kind === 'break' ? 'resume' : (kind ?? 'start');
}

/** The person's own clock on this job. Every button keeps its place, so a gloved thumb learns where it is. */
export function ClockPanel({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const clock = useMyClock();
  const running = clock.running?.jobId === job.id ? clock.running : undefined;
  const unsent = useQueued('tapClock', job.id).filter(({ delivered }) => !delivered);
  const marked = unsent.find(({ refusal }) => refusal) ?? unsent[0];
  const onBreak = running?.kind === 'break';
  const pairs: ClockAction[][] = [
    ['start', 'loading'],
    ['driving', 'unloading'],
    [onBreak ? 'resume' : 'break', 'stop'],
  ];

  return (
    <Stack role="group" aria-label={t('crew.clock')}>
      <FilledCard>
        <Stack gap={0}>
          <Row>
            <Text
              role="heading"
              aria-live="polite"
              variant="title"
              color={onBreak ? 'warning' : undefined}
              grow
            >
              {running ? t(`crew.kind.${running.kind}`) : t('crew.stopped')}
            </Text>
            {marked && <PendingBadge item={marked} />}
          </Row>
          {running ? (
            <Row>
              <Stopwatch key={running.id} since={running.start} />
              <Text variant="small" align="right" grow>
                {t('crew.since', { time: formats.time(running.start) })}
              </Text>
            </Row>
          ) : (
            <Text variant="display" color="quiet">
              0:00:00
            </Text>
          )}
        </Stack>
      </FilledCard>
      {pairs.map((pair, row) => (
        <Row key={row} gap={12} align="stretch">
          {pair.map((action, column) => (
            <Button
              key={column}
              grow
              size="large"
              kind={action === highlightedFor(running?.kind) ? 'filled' : 'outlined'}
              danger={action === 'stop'}
              disabled={action !== running?.kind && !changesClock(action, running?.kind)}
              icon={STAGE_ICONS[action]}
              label={t(`crew.action.${action}`)}
              onPress={() => action !== running?.kind && clock.tap(job, action).then(knock)}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
