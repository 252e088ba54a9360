import type { InventoryItem } from '@walkboard/domain/api/inventory';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useLoadText } from './useLoadText';

export function ItemRow({ item, onEdit }: { item: InventoryItem; onEdit?: () => void }) {
  const { t } = useTranslation();
  const { cubicFeet } = useLoadText();
  return (
    <ListRow
      title={item.name}
      subtitle={t('inventory.each', { volume: cubicFeet(item.volumeCuFt) })}
      trailing={<Text variant="strong">× {item.qty}</Text>}
      onPress={onEdit}
    />
  );
}
