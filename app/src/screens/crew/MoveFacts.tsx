import type { Job } from '@walkboard/domain/api/records/job';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, IconLine } from '@/components/Card';
import { useFormats } from '@/hooks/useFormats';

/** When the customer expects the crew, how large the move is, and for those who run it the customer's phone. */
export function MoveFacts({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { phone } = job.customer;
  const size = [
    job.moveSize,
    job.volumeCuFt && t('common.cubicFeet', { volume: formats.number(job.volumeCuFt) }),
    job.estHours && formats.duration(job.estHours * 60),
    job.packing && t('crew.withPacking'),
  ].filter(Boolean);
  return (
    <Card title={t('common.stage.move')} icon="home-outline">
      {!!job.arrivalStart && (
        <IconLine icon="calendar-outline">
          {t('crew.arrive', {
            date: formats.date(formats.dateOf(job.arrivalStart)),
            window: formats.hours(job.arrivalStart, job.arrivalEnd),
          })}
        </IconLine>
      )}
      {size.length > 0 && <IconLine icon="cube-outline">{size.join(' · ')}</IconLine>}
      {!!phone && (
        <Button
          kind="outlined"
          size="large"
          icon="call-outline"
          label={t('crew.call', { phone: formats.phone(phone) })}
          onPress={() => openURL(`tel:${phone}`)}
        />
      )}
    </Card>
  );
}
