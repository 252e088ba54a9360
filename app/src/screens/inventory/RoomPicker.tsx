import { inventoryFields } from '@walkboard/domain/api/inventory';
import { knownRoom } from '@walkboard/domain/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FilterGrid, SelectFilter } from '@/components/Filters';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';

const roomFields = inventoryFields.pick({ room: true });

function NewRoomSheet({ onAdd, onClose }: { onAdd: (room: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useAppForm(roomFields, { room: '' });
  return (
    <FormSheet
      title={t('inventory.newRoom')}
      saveLabel={t('common.add')}
      form={form}
      onSave={({ room }) => Promise.resolve(onAdd(room))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="room"
        label={t('inventory.name')}
        hint={t('inventory.newRoomHint')}
      />
    </FormSheet>
  );
}

export function RoomPicker({
  rooms,
  value,
  onChange,
}: {
  rooms: string[];
  value: string;
  onChange: (room: string) => void;
}) {
  const { t } = useTranslation();
  const [naming, setNaming] = useState(false);
  return (
    <>
      <FilterGrid>
        <SelectFilter
          icon="home-outline"
          label={t('inventory.room')}
          options={rooms.map((room) => ({ value: room, label: room }))}
          value={value}
          onChange={onChange}
        />
        <Button
          kind="plain"
          size="small"
          icon="add"
          label={t('inventory.newRoom')}
          onPress={() => setNaming(true)}
        />
      </FilterGrid>
      {naming && (
        <NewRoomSheet onAdd={(typed) => onChange(knownRoom(typed, rooms))} onClose={() => setNaming(false)} />
      )}
    </>
  );
}
