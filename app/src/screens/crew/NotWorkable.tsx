import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { STATUS_TONES } from '@/components/Chip';
import { useFormats } from '@/hooks/useFormats';

/** Why a job takes no clock, extras or signature. */
export function NotWorkable({ job: { status, closedAt } }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const closing = status === 'cancelled' ? 'crew.cancelledAt' : 'crew.closedOutAt';
  const text = closedAt ? t(closing, { time: formats.dateTime(closedAt) }) : t('crew.notBooked');
  return <Banner tone={STATUS_TONES[status]} text={text} />;
}
