import type { CatalogItem, InventoryItem } from '@walkboard/domain/api/inventory';
import { belongsIn, roomsOf } from '@walkboard/domain/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NeedsConnection } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCatalog, useCountInventory, useInventory } from '@/hooks/api/inventory';
import { useJob } from '@/hooks/api/jobs';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { CatalogList } from './CatalogList';
import { RoomPicker } from './RoomPicker';
import { Stepper } from './Stepper';
import { useLoadText } from './useLoadText';

type Count = Pick<InventoryItem, 'room' | 'catalogItemId' | 'qty' | 'volumeCuFt'>;

const countIn = (counts: Count[], room: string, catalogItemId: string) =>
  counts.find((count) => count.room === room && count.catalogItemId === catalogItemId);

const withChanges = (counts: Count[], changes: Count[]) => [
  ...counts.filter((count) => !countIn(changes, count.room, count.catalogItemId)),
  ...changes,
];

/** The room's usual items come first. Only saved counts affect the order, so no row moves under a finger. */
function offeredIn(room: string, catalog: CatalogItem[], saved: Count[]): CatalogItem[] {
  const offered = catalog.filter((item) => item.active || countIn(saved, room, item.id));
  const isUsual = (item: CatalogItem) => belongsIn(room, item) || countIn(saved, room, item.id);
  return [...offered.filter(isUsual), ...offered.filter((item) => !isUsual(item))];
}

/** A survey of the whole home: counts are kept from room to room, and saved together. */
export function AddItemsScreen({ jobId, room: firstRoom }: { jobId: string; room?: string }) {
  const { t } = useTranslation();
  const { cubicFeet, summary } = useLoadText();
  const job = useJob(jobId).data;
  const catalog = useCatalog().data;
  const inventory = useInventory(jobId);
  const write = useCountInventory();
  const [chosenRoom, chooseRoom] = useState(firstRoom);
  const [changes, setChanges] = useState<Count[]>([]);
  const { cancel, leave } = useLeaveGuard(changes.length > 0);

  const counts = withChanges(inventory.data ?? [], changes);
  const room = chosenRoom ?? catalog?.[0]?.room ?? '';

  async function save() {
    if (changes.length > 0) await write.mutateAsync({ params: { id: jobId }, body: { counts: changes } });
    leave();
  }

  function row({ id: catalogItemId, name, volumeCuFt }: CatalogItem) {
    const value = countIn(counts, room, catalogItemId)?.qty ?? 0;
    const change = (qty: number) =>
      setChanges((earlier) => withChanges(earlier, [{ room, catalogItemId, volumeCuFt, qty }]));
    return (
      <ListRow
        title={name}
        subtitle={cubicFeet(volumeCuFt)}
        selected={value > 0}
        actions={<Stepper name={name} value={value} onChange={change} />}
      />
    );
  }

  return (
    <Screen
      title={t('inventory.addItems')}
      subtitle={job && `${t('common.job', { number: job.number })} · ${job.customer.name}`}
      footer={
        <>
          <NeedsConnection />
          <Text variant="label" align="center" aria-live="polite">
            {summary(counts)}
          </Text>
          <Row gap={12} align="stretch">
            <Button grow kind="outlined" label={t('common.cancel')} onPress={cancel} />
            <Button grow label={t('common.save')} onPress={save} />
          </Row>
        </>
      }
    >
      <Loaded query={inventory}>
        {(saved) => (
          <Stack gap={0} grow style={styles.body}>
            {!!room && (
              <RoomPicker
                rooms={roomsOf([...(catalog ?? []), ...counts, { room }])}
                value={room}
                onChange={chooseRoom}
              />
            )}
            <CatalogList
              key={room}
              room={room}
              items={catalog && offeredIn(room, catalog, saved)}
              renderItem={row}
            />
          </Stack>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: 12 } });
