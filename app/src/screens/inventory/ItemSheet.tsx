import { inventoryFields, type InventoryItem } from '@walkboard/domain/api/inventory';
import { knownRoom } from '@walkboard/domain/inventory';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { useEditTime } from '@/hooks/api/core';
import { useRemoveInventoryItem, useUpdateInventoryItem } from '@/hooks/api/inventory';

export function ItemSheet({
  item,
  rooms,
  onClose,
}: {
  item: InventoryItem;
  rooms: string[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const editTime = useEditTime();
  const update = useUpdateInventoryItem();
  const remove = useRemoveInventoryItem();
  const form = useAppForm(inventoryFields, { room: item.room, qty: item.qty });
  const params = { id: item.id };

  function save({ room, qty }: Pick<InventoryItem, 'room' | 'qty'>) {
    const changes = form.changesIn({ room: knownRoom(room, rooms), qty });
    return update.mutateAsync({ params, body: { ...changes, updatedAt: editTime(item) } });
  }

  async function askAndRemove() {
    const agreed = await confirm({
      title: t('inventory.removeItemTitle', { name: item.name }),
      message: item.photoIds.length > 0 ? t('inventory.photosStay') : undefined,
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (!agreed) return;
    await remove.mutateAsync({ params });
    onClose();
  }

  return (
    <FormSheet title={item.name} form={form} onSave={save} onClose={onClose}>
      <NumberField control={form.control} name="qty" label={t('inventory.quantity')} />
      <TextField control={form.control} name="room" label={t('inventory.room')} />
      <Button
        danger
        kind="plain"
        icon="trash-outline"
        label={t('inventory.removeItem')}
        onPress={askAndRemove}
      />
    </FormSheet>
  );
}
