import type { Job } from '@walkboard/domain/api/records/job';
import { isWorkable } from '@walkboard/domain/clock';
import { lineAmount } from '@walkboard/domain/money';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { Row, Stack } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { useRemoveExtra, useWorkSummary, type Extra } from '@/hooks/api/crew';
import { useCan } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { LateChip, SummaryLine } from './SummaryLine';

function ExtraRow({ job, extra }: { job: Job; extra: Extra }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const remove = useRemoveExtra(job.id);
  const mayRemove = useCan('jobs.run') && isWorkable(job.status) && extra.mine;
  const amount = formats.money(lineAmount(extra));
  const question = {
    title: t('crew.extras.removeTitle'),
    message: `${extra.label} · ${amount}`,
    confirmLabel: t('common.remove'),
    danger: true,
  };
  return (
    <Row gap={4}>
      <Stack grow>
        <SummaryLine
          label={extra.label}
          detail={`${formats.number(extra.qty)} × ${formats.money(extra.unitCents)}`}
          figure={amount}
        >
          {'item' in extra && <PendingBadge item={extra.item} />}
          {extra.late && <LateChip />}
        </SummaryLine>
      </Stack>
      {mayRemove && (
        <IconButton
          danger
          icon="trash-outline"
          label={t('crew.extras.remove', { label: extra.label })}
          onPress={async () => (await confirm(question)) && remove(extra.id)}
        />
      )}
    </Row>
  );
}

/** Only for those who see prices. */
export function ExtrasCard({ job, evenIfNone }: { job: Job; evenIfNone?: boolean }) {
  const { t } = useTranslation();
  const extras = useWorkSummary(job.id).data?.extras ?? [];
  if (extras.length === 0 && !evenIfNone) return null;
  return (
    <Card title={t('crew.extras.title')} icon="add-circle-outline">
      {extras.length === 0 && <Text variant="small">{t('crew.extras.none')}</Text>}
      {extras.map((extra) => (
        <ExtraRow key={extra.id} job={job} extra={extra} />
      ))}
    </Card>
  );
}
