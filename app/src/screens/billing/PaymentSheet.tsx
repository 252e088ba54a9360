import { paymentFields } from '@walkboard/domain/api/billing';
import { field } from '@walkboard/domain/api/fields';
import type { Input } from '@walkboard/domain/api/routes';
import { PAYMENT_METHODS } from '@walkboard/domain/money';
import { fromWallClock } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { isRefusal } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { ChoiceField, DateTimeField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { Row, Stack } from '@/components/Layout';
import { showSuccess } from '@/components/Toast';
import { useCreatePayment } from '@/hooks/api/billing';
import { useMe } from '@/hooks/useAccount';
import { useFormats, useNow } from '@/hooks/useFormats';
import { useNewId } from '@/hooks/useNewId';
import { usePaymentText } from './usePaymentText';

const typedPayment = paymentFields.extend({ date: field.date });

export function PaymentSheet({
  jobId,
  dueCents,
  onClose,
}: {
  jobId: string;
  dueCents: number;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { timezone } = useMe().company;
  const { dateOf, money } = useFormats();
  const { inFull } = usePaymentText();
  const now = useNow();
  const id = useNewId();
  const create = useCreatePayment();
  const form = useAppForm(typedPayment, {
    amountCents: undefined,
    method: 'cash',
    date: dateOf(now),
    note: '',
  });
  const { control } = form;

  async function record(body: Input<'createPayment'>['body']) {
    const send = (force: boolean) => create.mutateAsync({ params: { id: jobId }, body: { ...body, force } });
    try {
      return await send(false);
    } catch (error) {
      if (!isRefusal(error, 'overpayment')) throw error;
      const agreed = await confirm({
        title: t('billing.overpaymentTitle'),
        message: error.message,
        confirmLabel: t('billing.recordAnyway'),
      });
      return agreed && send(true);
    }
  }

  async function save({ date, ...fields }: z.output<typeof typedPayment>) {
    const typed = {
      ...fields,
      id,
      paidAt: date === dateOf(now) ? now : fromWallClock(date, '12:00', timezone),
    };
    const stored = await record(typed);
    if (!stored) return false;
    // They differ when an earlier try arrived, its reply was lost, and the form was changed since.
    if (inFull(stored) === inFull(typed)) showSuccess(t('billing.recorded'), inFull(stored));
    else {
      await confirm({
        title: t('billing.recordedEarlierTitle'),
        message: t('billing.recordedEarlier', { payment: inFull(stored) }),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    }
    return true;
  }

  return (
    <FormSheet title={t('billing.addPayment')} form={form} onSave={save} onClose={onClose}>
      <Stack gap={0}>
        <NumberField kind="cents" control={control} name="amountCents" label={t('billing.amount')} />
        {dueCents > 0 && (
          <Row justify="flex-end">
            <Button
              kind="plain"
              size="small"
              label={t('billing.wholeBalance', { amount: money(dueCents) })}
              onPress={() =>
                form.setValue('amountCents', dueCents, { shouldDirty: true, shouldValidate: true })
              }
            />
          </Row>
        )}
      </Stack>
      <ChoiceField
        inline
        control={control}
        name="method"
        label={t('billing.paymentMethod')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`billing.method.${value}`) }))}
      />
      <DateTimeField mode="date" control={control} name="date" label={t('billing.date')} />
      <TextField optional control={control} name="note" label={t('billing.note')} />
    </FormSheet>
  );
}
