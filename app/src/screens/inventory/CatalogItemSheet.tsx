import { catalogFields, type CatalogItem } from '@walkboard/domain/api/inventory';
import { knownRoom, roomsOf } from '@walkboard/domain/inventory';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { SwitchField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { useEditTime } from '@/hooks/api/core';
import { useCatalog, useCreateCatalogItem, useUpdateCatalogItem } from '@/hooks/api/inventory';
import { useNewId } from '@/hooks/useNewId';

interface Props {
  item?: CatalogItem;
  /** What a new item starts with. */
  draft?: { name?: string; room?: string };
  onClose: () => void;
}

export function CatalogItemSheet({ item, draft: { name = '', room = '' } = {}, onClose }: Props) {
  const { t } = useTranslation();
  const id = useNewId();
  const editTime = useEditTime();
  const create = useCreateCatalogItem();
  const update = useUpdateCatalogItem();
  const rooms = roomsOf(useCatalog().data?.filter((other) => other.id !== item?.id) ?? []);
  const form = useAppForm(catalogFields, item ?? { name, room, volumeCuFt: undefined });
  const { control } = form;

  function save(typed: z.output<typeof catalogFields>) {
    const values = { ...typed, room: knownRoom(typed.room, rooms) };
    return item
      ? update.mutateAsync({
          params: { id: item.id },
          body: { ...form.changesIn(values), updatedAt: editTime(item) },
        })
      : create.mutateAsync({ body: { ...values, id } });
  }

  return (
    <FormSheet
      title={t(item ? 'inventory.editCatalogItem' : 'inventory.newCatalogItem')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('inventory.name')} />
      <TextField control={control} name="room" label={t('inventory.room')} />
      <NumberField
        kind="decimal"
        control={control}
        name="volumeCuFt"
        label={t('inventory.volume')}
        hint={item && t('inventory.volumeHint')}
      />
      {item && (
        <SwitchField
          control={control}
          name="active"
          label={t('inventory.offered')}
          hint={t('inventory.offeredHint')}
        />
      )}
    </FormSheet>
  );
}
