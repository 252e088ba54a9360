import { voidFields, type Payment } from '@walkboard/domain/api/billing';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useVoidPayment } from '@/hooks/api/billing';
import { usePaymentText } from './usePaymentText';

export function VoidSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const { inFull } = usePaymentText();
  const voidPayment = useVoidPayment();
  const form = useAppForm(voidFields, { reason: '' });
  return (
    <FormSheet
      title={t('billing.voidPayment')}
      saveLabel={t('billing.voidPayment')}
      form={form}
      onSave={(body) => voidPayment.mutateAsync({ params: { id: payment.id }, body })}
      onClose={onClose}
    >
      <Stack gap={4}>
        <Text variant="strong">{inFull(payment)}</Text>
        <Text variant="small">{t('billing.voidHint')}</Text>
      </Stack>
      <TextField control={form.control} name="reason" label={t('billing.reason')} />
    </FormSheet>
  );
}
