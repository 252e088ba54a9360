import { minutesOf, type Entry } from '@walkboard/domain/clock';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useFormats, useNow } from '@/hooks/useFormats';
import { CLOCK_ICONS } from './clockIcons';
import { LateChip, SummaryLine } from './SummaryLine';

/** A time entry's stage, hours and length. `name` and `dated` are for where no heading tells whose it is, or when. */
export function EntryLine({ entry, name, dated }: { entry: Entry; name?: string; dated?: boolean }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { kind, start, end } = entry;
  const date = formats.dateOf(start);
  const hours =
    end && formats.dateOf(end) !== date
      ? `${formats.time(start)} – ${formats.dateTime(end)}`
      : formats.hours(start, end);
  return (
    <SummaryLine
      icon={CLOCK_ICONS[kind]}
      label={name ?? t(`crew.kind.${kind}`)}
      detail={dated ? `${formats.date(date)}, ${hours}` : hours}
      figure={formats.duration(minutesOf([entry], useNow()))}
    >
      {!end && <Chip tone="info" icon="play" label={t('crew.running')} />}
      {entry.late && <LateChip />}
    </SummaryLine>
  );
}
