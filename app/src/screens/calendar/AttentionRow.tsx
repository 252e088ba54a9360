import { useNavigation } from '@react-navigation/native';
import type { AttentionItem } from '@walkboard/domain/api/calendar';
import { severityOf, type Severity } from '@walkboard/domain/attention/needsAttention';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useOpenJob } from '@/navigation/useOpenJob';
import { useBusyText } from '../plan/useBusyText';
import { useSpanText } from '../plan/useSpanText';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  urgent: 'danger',
  unassigned: 'warning',
  advisory: 'warning',
};

const ICONS: Record<AttentionItem['kind'], IconName> = {
  notStarted: 'alarm-outline',
  clash: 'warning-outline',
  unassigned: 'help-circle-outline',
  staffing: 'people-outline',
  shortRest: 'bed-outline',
  longDay: 'hourglass-outline',
  tightGap: 'timer-outline',
};

/** What is wrong, a line to each trouble. */
function useTroubles(item: AttentionItem): string[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const busyText = useBusyText();
  switch (item.kind) {
    case 'notStarted':
      return [t('attention.notStarted', { time: formats.time(item.dueAt) })];
    case 'clash':
      return [item.names.join(', '), busyText(item.other, item)];
    case 'unassigned':
      return [t('attention.unassigned')];
    case 'staffing':
      if (severityOf(item) === 'unassigned') return [t('jobs.noCrew')];
      return item.shortfalls.map((shortfall) =>
        t(`attention.${shortfall}`, {
          movers: item.movers,
          needed: item.moversCount,
          volume: formats.number(item.volumeCuFt ?? 0),
          capacity: formats.number(item.capacityCuFt ?? 0),
        }),
      );
    default:
      return [
        t(`attention.${item.kind}`, {
          names: item.names.join(', '),
          duration: formats.duration(item.minutes),
        }),
      ];
  }
}

export function AttentionRow({ item }: { item: AttentionItem }) {
  const navigation = useNavigation();
  const spanText = useSpanText();
  const { openJob, openJobId } = useOpenJob();
  const { jobId, dayId } = item;
  const tone = SEVERITY_TONES[severityOf(item)];

  function openFix() {
    const absenceId = item.kind === 'clash' && item.other.absenceId;
    if (absenceId) navigation.navigate('Absence', { absenceId });
    else if (item.kind === 'notStarted') openJob(jobId);
    else navigation.navigate('Dispatch', { jobId, dayId });
  }

  return (
    <ListRow
      leading={<Icon name={ICONS[item.kind]} size={24} color={tone} />}
      title={`#${item.jobNumber} · ${item.customerName}`}
      subtitle={spanText(item)}
      selected={item.kind === 'notStarted' && jobId === openJobId}
      onPress={openFix}
    >
      {useTroubles(item).map((trouble) => (
        <Text key={trouble} variant="label" color={tone}>
          {trouble}
        </Text>
      ))}
    </ListRow>
  );
}
