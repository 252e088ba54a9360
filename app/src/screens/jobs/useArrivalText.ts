import type { ArrivalWindow } from '@walkboard/domain/arrival';
import { useFormats } from '@/hooks/useFormats';

/** "Fri, Jan 8, 9:00 AM–10:00 AM" */
export function useArrivalText({ arrivalStart: start, arrivalEnd: end }: ArrivalWindow): string | null {
  const { date, dateOf, hours } = useFormats();
  return start && `${date(dateOf(start))}, ${hours(start, end)}`;
}
