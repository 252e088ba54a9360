import type { Job } from '@walkboard/domain/api/records/job';
import { changesClock, comingStartDate, type ClockAction } from '@walkboard/domain/clock';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { Row, Stack } from '@/components/Layout';
import { knock } from '@/device/haptics';
import { useOwnEntries } from '@/hooks/api/clock';
import { useMe } from '@/hooks/useAccount';
import { useFormats, useToday } from '@/hooks/useFormats';
import { ClockFace } from './ClockFace';
import { CLOCK_ICONS } from './clockIcons';
import { useCheckedClock } from './useLeftRunning';

/** The person's own clock on this job. Every button keeps its place, so a gloved thumb learns where it is. */
export function ClockPanel({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const clock = useCheckedClock();
  const hasBegun = useOwnEntries(job.id).length > 0;
  const comingDate = comingStartDate(job, useToday(), useMe().company.timezone);
  const running = clock.running?.jobId === job.id ? clock.running : undefined;
  // Resume takes the place of Start. In the place of Break, a double tap would end the break at once.
  const go = running?.kind === 'break' ? 'resume' : 'start';
  const highlighted = running && go === 'start' ? running.kind : go;
  const pairs: ClockAction[][] = [
    [go, 'loading'],
    ['driving', 'unloading'],
    ['break', 'stop'],
  ];

  // A clock that was left running is about to be stopped, so Start and its own stage begin a new entry too.
  const acts = (action: ClockAction) =>
    changesClock(action, running?.kind) || (clock.isLeftRunning && changesClock(action, undefined));

  async function press(action: ClockAction) {
    // My Jobs lists the coming days too, and nothing takes a job out of progress again.
    if (comingDate && !hasBegun) {
      const isMeant = await confirm({
        title: t('crew.early.title'),
        message: t('crew.early.body', { number: job.number, date: formats.date(comingDate) }),
        confirmLabel: t('crew.early.yes'),
      });
      if (!isMeant) return;
    }
    await clock.tap(job, action, knock);
  }

  return (
    <Stack role="group" aria-label={t('crew.clock')} gap={8}>
      <ClockFace job={job} running={running} />
      {pairs.map((pair, row) => (
        <Row key={row} align="stretch">
          {pair.map((action, column) => (
            <Button
              key={column}
              grow
              size="large"
              kind={action === highlighted ? 'filled' : 'outlined'}
              danger={action === 'stop'}
              disabled={action !== highlighted && !acts(action)}
              icon={CLOCK_ICONS[action]}
              label={t(`crew.action.${action}`)}
              onPress={() => acts(action) && press(action)}
            />
          ))}
        </Row>
      ))}
      {clock.sheet}
    </Stack>
  );
}
