import { crewStage } from '@walkboard/domain/clock';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useRunningClocks } from '@/hooks/api/clock';
import { CLOCK_ICONS } from './clockIcons';

/** What these people are doing on the job now. Nothing while none of their clocks runs there. */
export function CrewStageChip({ jobId, userIds }: { jobId: string; userIds: string[] }) {
  const { t } = useTranslation();
  const running = useRunningClocks().data?.items ?? [];
  const kind = crewStage(running.filter((entry) => entry.jobId === jobId && userIds.includes(entry.userId)));
  if (!kind) return null;
  return (
    <Chip
      tone={kind === 'break' ? 'warning' : 'info'}
      icon={CLOCK_ICONS[kind]}
      label={t(`crew.kind.${kind}`)}
    />
  );
}
