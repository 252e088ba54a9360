import { lineAmount } from '@walkboard/domain/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { useWorkSummary } from '@/hooks/api/crew';
import { useFormats } from '@/hooks/useFormats';
import { LateChip, SummaryLine } from './SummaryLine';

/** Only for those who see prices. */
export function ExtrasCard({ jobId, evenIfNone }: { jobId: string; evenIfNone?: boolean }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const extras = useWorkSummary(jobId).data?.extras ?? [];
  if (extras.length === 0 && !evenIfNone) return null;
  return (
    <Card title={t('crew.extras.title')} icon="add-circle-outline">
      {extras.length === 0 && <Text variant="small">{t('crew.extras.none')}</Text>}
      {extras.map((extra) => (
        <SummaryLine
          key={extra.id}
          label={extra.label}
          detail={`${formats.number(extra.qty)} × ${formats.money(extra.unitCents)}`}
          figure={formats.money(lineAmount(extra))}
        >
          {'item' in extra && <PendingBadge item={extra.item} />}
          {extra.late && <LateChip />}
        </SummaryLine>
      ))}
    </Card>
  );
}
