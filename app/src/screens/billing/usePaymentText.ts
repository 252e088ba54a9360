import type { Payment } from '@walkboard/domain/api/billing';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';

type Described = Pick<Payment, 'amountCents' | 'method' | 'paidAt'>;

export function usePaymentText() {
  const { t } = useTranslation();
  const { date, dateOf, money } = useFormats();
  const howAndWhen = ({ method, paidAt }: Described) =>
    `${t(`billing.method.${method}`)} · ${date(dateOf(paidAt))}`;
  return {
    /** "Card · Fri, Jan 8" */
    howAndWhen,
    /** "$200.00 · Card · Fri, Jan 8" */
    inFull: (payment: Described) => `${money(payment.amountCents)} · ${howAndWhen(payment)}`,
  };
}
