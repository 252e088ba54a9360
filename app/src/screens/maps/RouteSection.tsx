import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { AddressList } from '../jobs/AddressList';
import { NoAddresses } from '../jobs/NoAddresses';
import { BesideMap } from './BesideMap';
import { MapView, useMap } from './MapView';

export function RouteSection({ job }: { job: Job }) {
  const { addresses } = job;
  const { t } = useTranslation();
  const map = useMap(
    addresses.flatMap(({ id, lat, lng, line }, index) =>
      lat === null || lng === null ? [] : { id, lat, lng, label: String(index + 1), title: line },
    ),
  );
  const unplaced = addresses.filter(({ lat }) => lat === null).map(({ line }) => line);
  if (addresses.length === 0) return <NoAddresses job={job} />;
  return (
    <>
      <MapView isRoute map={map} />
      <BesideMap>
        {unplaced.length > 0 && (map.isShown || map.points.length === 0) && (
          <Banner tone="neutral" text={t('maps.unplaced', { lines: unplaced.join('; ') })} />
        )}
        <Card flush>
          <AddressList addresses={addresses} />
        </Card>
      </BesideMap>
    </>
  );
}
