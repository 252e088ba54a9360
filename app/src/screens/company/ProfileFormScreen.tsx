import { companyFields } from '@walkboard/domain/api/company';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { Option } from '@/components/Choices';
import { ChoiceField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { useCompanyChoices, useCompanySetup, useUpdateCompany } from '@/hooks/api/company';
import { useEditTime } from '@/hooks/api/core';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';

const schema = companyFields.omit({ smsEnabled: true });

/** What is chosen stays on offer, also when it is another country's zone or the lists have not loaded. */
function including(value: string, options: Option<string>[] = [], known = options): Option<string>[] {
  const isIt = (option: Option<string>) => option.value === value;
  return options.some(isIt) ? options : [known.find(isIt) ?? { value, label: value }, ...options];
}

export function ProfileFormScreen() {
  const { t } = useTranslation();
  const { company } = useMe();
  const formats = useFormats();
  const editTime = useEditTime();
  const update = useUpdateCompany();
  const isFixed = useCompanySetup().data?.hasJob;
  const { countries, currencies } = useCompanyChoices().data ?? {};
  const form = useAppForm(schema, { ...company, phone: company.phone ? formats.phone(company.phone) : '' });
  const { control } = form;
  const [country, timezone, currency] = useWatch({ control, name: ['country', 'timezone', 'currency'] });
  const zones = including(
    timezone,
    countries?.find(({ value }) => value === country)?.timezones,
    countries?.flatMap(({ timezones }) => timezones),
  );
  const bound = (name: keyof typeof schema.shape) => ({ control, name, label: t(`company.field.${name}`) });

  return (
    <FormScreen
      title={t('company.profile.edit')}
      form={form}
      onSave={(values) =>
        update.mutateAsync({ body: { ...form.changesIn(values), updatedAt: editTime(company) } })
      }
    >
      <TextField {...bound('name')} kind="name" hint={t('company.profile.nameHint')} />
      <TextField {...bound('phone')} kind="phone" optional />
      <NumberField {...bound('taxRateBps')} kind="cents" hint={t('company.profile.taxHint')} />
      <ChoiceField
        {...bound('country')}
        options={including(country, countries)}
        hint={t('company.profile.countryHint')}
      />
      {!isFixed && (
        <>
          <ChoiceField {...bound('timezone')} options={zones} />
          <ChoiceField {...bound('currency')} options={including(currency, currencies)} />
        </>
      )}
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        text={
          isFixed
            ? t('company.profile.fixed', { timezone: timezone.replace(/_/g, ' '), currency })
            : t('company.profile.fixedLater')
        }
      />
    </FormScreen>
  );
}
