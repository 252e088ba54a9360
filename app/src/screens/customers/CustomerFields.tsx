import { field } from '@walkboard/domain/api/fields';
import type { Customer } from '@walkboard/domain/api/records/job';
import { normalPhone } from '@walkboard/domain/phone';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/fields';
import { useCustomersWith } from '@/hooks/api/customers';
import { useMe } from '@/hooks/useAccount';
import { useDebounced } from '@/hooks/useDebounced';
import { CustomerRow } from './CustomerRow';

const MOST_MATCHES = 3;
const EXTENSION = /(x|ext\w*\.?|#)\s*\d/i;

interface Props {
  /** Where the fields are in the form's values. */
  prefix?: 'customer.';
  matchLabel: string;
  /** With it, customers who have the typed phone or email are offered. */
  onMatch?: (customer: Customer) => void;
}

export function CustomerFields({ prefix, matchLabel, onMatch }: Props) {
  const { t } = useTranslation();
  const { country } = useMe().company;
  const { control } = useFormContext<Record<string, string | null>>();
  const path = (name: string) => (prefix ?? '') + name;
  const [typedPhone, typedEmail] = useWatch({ control, name: [path('phone'), path('email')] });
  const phone = useDebounced(normalPhone(typedPhone ?? '', country) ?? undefined);
  const email = useDebounced(field.email.safeParse(typedEmail).data);
  const matches =
    useCustomersWith(onMatch && phone, onMatch && email).data?.items.slice(0, MOST_MATCHES) ?? [];
  return (
    <>
      <TextField
        control={control}
        name={path('name')}
        kind="name"
        label={t('customers.name')}
        hint={t('customers.nameHint')}
      />
      <TextField
        control={control}
        name={path('phone')}
        kind="phone"
        label={t('customers.phone')}
        hint={EXTENSION.test(typedPhone ?? '') ? t('customers.noExtension') : undefined}
      />
      <TextField control={control} name={path('email')} kind="email" label={t('customers.email')} />
      {matches.length > 0 && (
        <>
          <Banner text={t('customers.known')} />
          <Card flush>
            {matches.map((match) => (
              <CustomerRow
                key={match.id}
                customer={match}
                actions={
                  <Button
                    kind="outlined"
                    size="small"
                    label={matchLabel}
                    name={`${matchLabel}: ${match.name}`}
                    onPress={() => onMatch?.(match)}
                  />
                }
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
