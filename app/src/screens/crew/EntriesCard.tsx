import { workedMinutes, type Entry } from '@walkboard/domain/clock';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Rule, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats, useNow } from '@/hooks/useFormats';
import { EntryLine } from './EntryLine';
import { SummaryLine } from './SummaryLine';

/** One person's time entries on a job, under their dates. */
export function EntriesCard({ title, icon, entries }: { title: string; icon: IconName; entries: Entry[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const dates = entries.map(({ start }) => formats.date(formats.dateOf(start)));
  return (
    <Card title={title} icon={icon}>
      <Stack role="list" aria-label={title}>
        {entries.map((entry, index) => (
          <Stack key={entry.id} role="listitem" gap={8}>
            {dates[index] !== dates[index - 1] && <Text variant="label">{dates[index]}</Text>}
            <EntryLine entry={entry} />
          </Stack>
        ))}
      </Stack>
      <Rule />
      <SummaryLine strong label={t('crew.worked')} figure={formats.duration(workedMinutes(entries, now))} />
    </Card>
  );
}
