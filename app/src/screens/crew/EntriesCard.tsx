import { minutesOf, workedMinutes, type Entry } from '@walkboard/domain/clock';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { Rule, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats, useNow } from '@/hooks/useFormats';
import { CLOCK_ICONS } from './clockIcons';
import { LateChip, SummaryLine } from './SummaryLine';

/** One person's time entries on a job, under their dates. */
export function EntriesCard({ title, icon, entries }: { title: string; icon: IconName; entries: Entry[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const dates = entries.map(({ start }) => formats.date(formats.dateOf(start)));
  const hoursOf = ({ start, end }: Entry) =>
    end && formats.dateOf(end) !== formats.dateOf(start)
      ? `${formats.time(start)} – ${formats.dateTime(end)}`
      : formats.hours(start, end);
  return (
    <Card title={title} icon={icon}>
      <Stack role="list" aria-label={title}>
        {entries.map((entry, index) => (
          <Stack key={entry.id} role="listitem" gap={8}>
            {dates[index] !== dates[index - 1] && <Text variant="label">{dates[index]}</Text>}
            <SummaryLine
              icon={CLOCK_ICONS[entry.kind]}
              label={t(`crew.kind.${entry.kind}`)}
              detail={hoursOf(entry)}
              figure={formats.duration(minutesOf([entry], now))}
            >
              {!entry.end && <Chip tone="info" icon="play" label={t('crew.running')} />}
              {entry.late && <LateChip />}
            </SummaryLine>
          </Stack>
        ))}
      </Stack>
      <Rule />
      <SummaryLine strong label={t('crew.worked')} figure={formats.duration(workedMinutes(entries, now))} />
    </Card>
  );
}
