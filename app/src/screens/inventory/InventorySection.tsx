import { useNavigation } from '@react-navigation/native';
import type { InventoryItem } from '@walkboard/domain/api/inventory';
import type { Job } from '@walkboard/domain/api/records/job';
import { loadOf, roomsOf } from '@walkboard/domain/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useInventory } from '@/hooks/api/inventory';
import { useCan } from '@/hooks/useAccount';
import { useAddMedia } from '../media/useAddMedia';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { TotalLoad } from './TotalLoad';
import { useLoadText } from './useLoadText';

export function InventorySection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cubicFeet } = useLoadText();
  const mayEdit = useCan('jobs.edit');
  const addMedia = useAddMedia(job);
  const [editing, setEditing] = useState<InventoryItem>();
  const addTo = (room?: string) => navigation.navigate('AddItems', { jobId: job.id, room });
  const add = mayEdit && ({ label: t('inventory.addItems'), icon: 'add', onPress: () => addTo() } as const);

  const roomCard = (room: string, items: InventoryItem[]) => (
    <Card
      key={room}
      flush
      icon="home-outline"
      title={room}
      action={
        <>
          <Text variant="small" style={!mayEdit && styles.last}>
            {cubicFeet(loadOf(items).volumeCuFt)}
          </Text>
          {mayEdit && (
            <IconButton icon="add" label={t('inventory.addItemsTo', { room })} onPress={() => addTo(room)} />
          )}
        </>
      }
    >
      {items
        .sort((a, b) => a.name.localeCompare(b.name))
        .map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            actions={
              mayEdit && {
                edit: () => setEditing(item),
                addPhoto: () => addMedia({ inventoryItemId: item.id }),
              }
            }
          />
        ))}
    </Card>
  );

  return (
    <Loaded query={useInventory(job.id)}>
      {(items) => (
        <Page>
          {items.length === 0 ? (
            <EmptyState
              icon="bed-outline"
              title={t('inventory.none')}
              hint={t(mayEdit ? 'inventory.noneHint' : 'inventory.noneForReader')}
              action={add}
            />
          ) : (
            <>
              <TotalLoad job={job} items={items} />
              {add && <Button {...add} />}
              {roomsOf(items).map((room) =>
                roomCard(
                  room,
                  items.filter((item) => item.room === room),
                ),
              )}
            </>
          )}
          {editing && (
            <ItemSheet item={editing} rooms={roomsOf(items)} onClose={() => setEditing(undefined)} />
          )}
        </Page>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ last: { paddingRight: 8 } });
