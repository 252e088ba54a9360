import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useCompanySetup } from '@/hooks/api/company';
import { useCan, useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';

const STEPS = [
  { name: 'hasTruck', icon: 'bus-outline', screen: 'TruckForm' },
  { name: 'hasPeople', icon: 'people-outline', screen: 'PersonForm' },
  { name: 'hasJob', icon: 'cube-outline', screen: 'JobForm' },
] as const;

/** The first job fixes the zone and currency for good, so the owner sees them before making it. */
function ProfileReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone, currency, taxRateBps = 0 } = useMe().company;
  const tax = useFormats().number(taxRateBps / 100);
  return (
    <Banner
      text={t('company.setup.profile', { timezone: timezone.replace(/_/g, ' '), currency, tax })}
      action={{ label: t('company.setup.review'), onPress: () => navigation.navigate('ProfileForm') }}
    />
  );
}

function Steps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayAddJobs = useCan('jobs.edit');
  const isOwner = useCan('owner');
  const setup = useCompanySetup().data;
  const steps = STEPS.filter(({ name }) => mayAddJobs || name !== 'hasJob');
  const done = steps.filter(({ name }) => setup?.[name]).length;
  if (!setup || done === steps.length) return null;
  return (
    <Stack gap={12}>
      <Card
        flush
        icon="flag-outline"
        title={t('company.setup.title')}
        action={<Chip tone="info" label={t('company.setup.progress', { done, all: steps.length })} />}
      >
        {steps.map(({ name, icon, screen }) => (
          <ListRow
            key={name}
            leading={<Avatar icon={icon} />}
            title={t(`company.setup.${name}`)}
            subtitle={setup[name] ? t('company.setup.addMore') : t(`company.setupHint.${name}`)}
            trailing={setup[name] && <Chip tone="good" icon="checkmark" label={t('common.done')} />}
            onPress={() => navigation.navigate(screen, {})}
          />
        ))}
      </Card>
      {isOwner && !setup.hasJob && <ProfileReminder />}
    </Stack>
  );
}

/** A new company's first steps, for those who can take them, until all are taken. */
export function SetupChecklist() {
  return useCan('company.manage') ? <Steps /> : null;
}
