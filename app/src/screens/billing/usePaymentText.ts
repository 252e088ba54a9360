import type { Payment } from '@walkboard/domain/api/billing';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';

type Described = Pick<Payment, 'amountCents' | 'method' | 'paidAt'>;

export function usePaymentText() {
  const { t } = useTranslation();
  const { date, dateOf, datePart, money } = useFormats();
  const how = ({ method }: Described) => t(`billing.method.${method}`);
  const howAndWhen = (payment: Described) => `${how(payment)} · ${date(dateOf(payment.paidAt))}`;
  return {
    /** "Card · Fri, Jan 8" */
    howAndWhen,
    /** "Card · Jan 8", under a heading that gives the year. */
    howAndDay: (payment: Described) =>
      `${how(payment)} · ${datePart(dateOf(payment.paidAt), { month: 'short', day: 'numeric' })}`,
    /** "$200.00 · Card · Fri, Jan 8" */
    inFull: (payment: Described) => `${money(payment.amountCents)} · ${howAndWhen(payment)}`,
  };
}
