import { useNavigation } from '@react-navigation/native';
import type { Company } from '@walkboard/domain/api/records/company';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import type { Option } from '@/components/Choices';
import { Row } from '@/components/Layout';
import { ListTitle } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Screen';
import { showFailure } from '@/components/Toast';
import { Toggle } from '@/components/Toggle';
import { useCompany, useCompanyChoices, useUpdateCompany } from '@/hooks/api/company';
import { useEditTime } from '@/hooks/api/core';
import { useCan } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';

function nameIn(options: readonly Option<string>[] | undefined, value: string): string {
  const option = options?.find((each) => each.value === value);
  return option ? `${option.label} (${option.hint})` : value;
}

function DetailsCard({ company }: { company: Company }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { countries, currencies } = useCompanyChoices().data ?? {};
  const zones = countries?.flatMap(({ timezones }) => timezones);
  return (
    <Card icon="business-outline" title={company.name}>
      <Row wrap gap={12} align="flex-start">
        <Fact label={t('company.field.phone')} value={company.phone && formats.phone(company.phone)} />
        {company.taxRateBps !== undefined && (
          <Fact
            label={t('company.field.taxRateBps')}
            value={`${formats.number(company.taxRateBps / 100)}%`}
          />
        )}
        <Fact label={t('company.field.country')} value={nameIn(countries, company.country)} />
        <Fact label={t('company.field.currency')} value={nameIn(currencies, company.currency)} />
        <Fact label={t('company.field.timezone')} value={nameIn(zones, company.timezone)} />
      </Row>
    </Card>
  );
}

function TextingCard({ company }: { company: Company }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const editTime = useEditTime();
  const update = useUpdateCompany();
  const smsEnabled = update.isPending ? !!update.variables.body.smsEnabled : company.smsEnabled;
  return (
    <Card icon="chatbox-ellipses-outline" title={t('company.profile.texting')}>
      <Toggle
        label={t('company.field.smsEnabled')}
        hint={t('company.profile.smsHint')}
        value={smsEnabled}
        disabled={!useCan('owner')}
        onChange={(on) =>
          update.mutate({ body: { smsEnabled: on, updatedAt: editTime(company) } }, { onError: showFailure })
        }
      />
      {company.smsNumber ? (
        <Fact label={t('company.profile.smsNumber')} value={formats.phone(company.smsNumber)} />
      ) : (
        <Banner tone={smsEnabled ? 'warning' : 'neutral'} text={t('company.profile.noSmsNumber')} />
      )}
    </Card>
  );
}

export function ProfilePane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useCan('owner');
  return (
    <>
      <ListTitle title={t('company.section.profile')}>
        {isOwner && (
          <Button
            size="small"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ProfileForm')}
          />
        )}
      </ListTitle>
      <Loaded query={useCompany()}>
        {(company) => (
          <Page>
            {!isOwner && <Banner icon="lock-closed-outline" text={t('company.profile.ownerOnly')} />}
            <DetailsCard company={company} />
            <TextingCard company={company} />
          </Page>
        )}
      </Loaded>
    </>
  );
}
