import type { Job } from '@walkboard/domain/api/records/job';
import { arrivalDay } from '@walkboard/domain/plan/moves';
import { toWallClock } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';

/** A new arrival hour moves the first day, which surprises when that is packing on an earlier date. */
export function NewHourBanner({ job, time }: { job: Job; time?: string | null }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useMe().company;
  const [first] = job.days;
  if (!first || !time || !job.arrivalStart || arrivalDay(job, timezone)) return null;
  const arrival = toWallClock(job.arrivalStart, timezone);
  const dates = { first: formats.date(first.date), arrival: formats.date(arrival.date) };
  return time !== arrival.time && <Banner tone="warning" text={t('plan.reschedule.movesFirstDay', dates)} />;
}
