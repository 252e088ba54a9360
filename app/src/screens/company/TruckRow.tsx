import type { Truck } from '@walkboard/domain/api/records/company';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { useFormats } from '@/hooks/useFormats';

export function TruckRow({
  truck,
  selected,
  onPress,
}: {
  truck: Truck;
  selected?: boolean;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <ListRow
      leading={<Avatar icon="bus-outline" />}
      title={truck.name}
      subtitle={
        truck.capacityCuFt
          ? t('common.cubicFeet', { volume: formats.number(truck.capacityCuFt) })
          : t('company.trucks.noCapacity')
      }
      trailing={!truck.active && <Chip tone="danger" label={t('company.inactive')} />}
      selected={selected}
      onPress={onPress}
    />
  );
}
