import type { JobDay } from '@walkboard/domain/api/records/job';
import { IconLine } from '@/components/Card';
import { useAttention } from '@/hooks/api/calendar';
import { useBusyText } from '../plan/useBusyText';

/** Who on these days cannot be there. Needs attention lists a clash under one of its two jobs; both are marked here. */
export function ClashLines({ days }: { days: JobDay[] }) {
  const busyText = useBusyText();
  const items = useAttention().data?.items ?? [];
  const isHere = (dayId: string | null) => days.some(({ id }) => id === dayId);
  return items
    .filter((item) => item.kind === 'clash')
    .filter(({ dayId, other }) => isHere(dayId) || isHere(other.jobDayId))
    .map((clash) => {
      const why = isHere(clash.dayId)
        ? busyText(clash.other, clash)
        : busyText({ ...clash, kind: 'assignment', reason: null }, clash.other);
      return (
        <IconLine key={clash.id} icon="warning-outline" color="danger">
          {`${clash.names.join(', ')} · ${why}`}
        </IconLine>
      );
    });
}
