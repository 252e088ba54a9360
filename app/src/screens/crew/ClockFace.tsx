import type { Job } from '@walkboard/domain/api/records/job';
import { workedMinutes, type Entry } from '@walkboard/domain/clock';
import { minutesBetween, type Instant } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { FilledCard } from '@/components/Card';
import { StatusChip } from '@/components/Chip';
import { Row, Stack } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/theme';
import { useOwnEntries } from '@/hooks/api/clock';
import { useQueued } from '@/hooks/api/outbox';
import { useNow } from '@/hooks/useFormats';
import { useSinceText } from './useSinceText';

function Digits({ minutes, color }: { minutes: number; color?: ColorName }) {
  const seconds = Math.max(0, Math.floor(minutes * 60));
  const sixtieths = (count: number) => String(Math.floor(count) % 60).padStart(2, '0');
  return (
    <Text role="timer" variant="display" color={color}>
      {Math.floor(seconds / 3600)}:{sixtieths(seconds / 60)}:{sixtieths(seconds)}
    </Text>
  );
}

function Stopwatch({ since, color }: { since: Instant; color?: ColorName }) {
  return <Digits minutes={minutesBetween(since, useNow(1000))} color={color} />;
}

/** The stage and its running time. Stopped, it shows the time worked, so a Stop never seems to have lost it. */
export function ClockFace({ job, running }: { job: Job; running: Entry | undefined }) {
  const { t } = useTranslation();
  const sinceText = useSinceText();
  const worked = workedMinutes(useOwnEntries(job.id), useNow());
  const unsent = useQueued('tapClock', job.id).filter(({ delivered }) => !delivered);
  const marked = unsent.find(({ refusal }) => refusal) ?? unsent[0];
  const color = running?.kind === 'break' ? 'warning' : undefined;
  return (
    <FilledCard>
      <Stack gap={0}>
        <Row>
          <Text role="heading" aria-live="polite" variant="title" color={color} grow>
            {running ? t(`crew.kind.${running.kind}`) : t('crew.stopped')}
          </Text>
          {marked ? <PendingBadge item={marked} /> : <StatusChip status={job.status} />}
        </Row>
        <Row>
          {running ? (
            <Stopwatch key={running.id} since={running.start} color={color} />
          ) : (
            <Digits minutes={worked} color="quiet" />
          )}
          <Text variant="small" align="right" grow>
            {running ? sinceText(running.start) : worked > 0 && t('crew.workedHere')}
          </Text>
        </Row>
      </Stack>
    </FilledCard>
  );
}
