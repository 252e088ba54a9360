import { field } from '@walkboard/domain/api/fields';
import { problem } from '@walkboard/domain/api/problems';
import type { Entry } from '@walkboard/domain/clock';
import { endAtTime } from '@walkboard/domain/leftRunning';
import type { Instant, WallTime } from '@walkboard/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FilledCard } from '@/components/Card';
import { DateTimeField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { Text } from '@/components/Text';
import { useServerClock } from '@/hooks/api/media';
import { useMe } from '@/hooks/useAccount';
import { EntryLine } from './EntryLine';

const NOT_YET = problem({
  en: 'Choose a time between the start and now',
  es: 'Elige una hora entre el inicio y ahora',
});

export interface WorkEndQuestion {
  jobNumber: number;
  /** The entries that were left running. Another person's has their name. */
  clocks: (Entry & { userName?: string })[];
  /** `endOf` is left out if the work really went on until now. */
  onAnswer: (endOf?: (clock: Entry) => Instant) => Promise<unknown>;
}

/** Asks when the work really ended, so that a forgotten Stop does not book the night. */
export function WorkEndSheet({
  jobNumber,
  clocks,
  onAnswer,
  onClose,
}: WorkEndQuestion & { onClose: () => void }) {
  const { t } = useTranslation();
  const now = useServerClock();
  const { timezone } = useMe().company;
  const endAt = (time: WallTime) => (clock: Entry) => endAtTime(clock.start, time, timezone);
  const hasPassed = (time: WallTime) => clocks.map(endAt(time)).every((end) => end <= now());
  const answer = z.object({ time: field.time.pipe(z.string().refine(hasPassed, NOT_YET)) });
  const form = useAppForm(answer, { time: '' });
  const { control } = form;
  const typed = answer.safeParse(useWatch({ control })).data;

  return (
    <FormSheet
      queued
      title={t('crew.leftRunning.title')}
      form={form}
      onSave={({ time }) => onAnswer(endAt(time))}
      onClose={onClose}
    >
      <Text>{t('crew.leftRunning.body', { count: clocks.length, number: jobNumber })}</Text>
      <DateTimeField control={control} name="time" mode="time" label={t('crew.leftRunning.time')} />
      <FilledCard>
        {clocks.map((clock) => (
          <EntryLine
            key={clock.id}
            dated
            name={clock.userName}
            entry={{ ...clock, end: typed ? endAt(typed.time)(clock) : null }}
          />
        ))}
      </FilledCard>
      <Button kind="plain" label={t('crew.leftRunning.untilNow')} onPress={() => onAnswer().then(onClose)} />
    </FormSheet>
  );
}
