import { useNavigation } from '@react-navigation/native';
import type { Truck } from '@walkboard/domain/api/records/company';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Page } from '@/components/Screen';
import { ScreenOrPane } from '@/components/ScreenOrPane';
import { WithRecord } from '@/components/WithRecord';
import { useEditTime } from '@/hooks/api/core';
import { useTruck, useTruckUpcoming, useUpdateTruck } from '@/hooks/api/trucks';
import { Deactivation } from './Deactivation';
import { TruckRow } from './TruckRow';

function TruckPage({ truck }: { truck: Truck }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editTime = useEditTime();
  const update = useUpdateTruck();
  const upcoming = useTruckUpcoming(truck.id);
  const edit = () => navigation.navigate('TruckForm', { truckId: truck.id });
  const setActive = (active: boolean) =>
    update.mutateAsync({ params: { id: truck.id }, body: { active, updatedAt: editTime(truck) } });

  return (
    <ScreenOrPane
      title={truck.name}
      action={{ label: t('company.trucks.edit'), icon: 'create-outline', onPress: edit }}
    >
      <Page>
        <Card flush>
          <TruckRow truck={truck} />
        </Card>
        {truck.active ? (
          <Deactivation
            name={truck.name}
            upcoming={upcoming}
            warning={t('company.trucks.deactivateBody')}
            onDeactivate={() => setActive(false)}
          />
        ) : (
          <Banner
            tone="warning"
            text={t('company.trucks.isInactive')}
            action={{ label: t('company.reactivate'), onPress: () => setActive(true) }}
          />
        )}
      </Page>
    </ScreenOrPane>
  );
}

export function TruckScreen({ truckId }: { truckId: string }) {
  const { t } = useTranslation();
  return (
    <WithRecord title={t('company.section.trucks')} query={useTruck(truckId)}>
      {(truck) => <TruckPage truck={truck} />}
    </WithRecord>
  );
}
