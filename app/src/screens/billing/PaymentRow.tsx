import type { Payment } from '@walkboard/domain/api/billing';
import type { PaymentMethod } from '@walkboard/domain/money';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { usePaymentText } from './usePaymentText';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  check: 'reader-outline',
  transfer: 'swap-horizontal-outline',
};

export function PaymentRow({ payment, onVoid }: { payment: Payment; onVoid: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const amount = useFormats().money(payment.amountCents);
  const { note, recordedByName, voidReason } = payment;
  return (
    <ListRow
      icon={METHOD_ICONS[payment.method]}
      title={amount}
      struck={Boolean(voidReason)}
      subtitle={usePaymentText().howAndWhen(payment)}
      trailing={voidReason && <Chip tone="danger" label={t('billing.voided')} />}
      actions={
        !voidReason && (
          <Button
            danger
            kind="outlined"
            size="small"
            label={t('billing.void')}
            name={t('billing.voidNamed', { amount })}
            disabled={!online}
            onPress={onVoid}
          />
        )
      }
    >
      {!!note && (
        <Text variant="small" color="text">
          {note}
        </Text>
      )}
      {!!recordedByName && <Text variant="caption">{t('billing.recordedBy', { name: recordedByName })}</Text>}
      {!!voidReason && (
        <Text variant="small" color="danger">
          {voidReason}
        </Text>
      )}
    </ListRow>
  );
}
