import type { CatalogItem } from '@walkboard/domain/api/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { confirm } from '@/components/Dialog';
import { Stack } from '@/components/Layout';
import { ListTitle } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useCatalog, useLoadStarterCatalog } from '@/hooks/api/inventory';
import { CatalogItemSheet } from './CatalogItemSheet';
import { CatalogList } from './CatalogList';
import { useLoadText } from './useLoadText';

export function CatalogPane() {
  const { t } = useTranslation();
  const { cubicFeet } = useLoadText();
  const items = useCatalog().data;
  const loadStarter = useLoadStarterCatalog();
  const [editing, setEditing] = useState<{ item?: CatalogItem }>();

  async function addStarter() {
    const question = { title: t('inventory.addStarter'), message: t('inventory.addStarterHint') };
    if (await confirm({ ...question, confirmLabel: t('common.add') })) await loadStarter();
  }

  return (
    <Stack gap={0} grow>
      <ListTitle
        title={t('inventory.catalog')}
        add={{ label: t('inventory.newCatalogItem'), onPress: () => setEditing({}) }}
      >
        {!!items?.length && (
          <IconButton icon="duplicate-outline" label={t('inventory.addStarter')} onPress={addStarter} />
        )}
      </ListTitle>
      <CatalogList
        items={items}
        renderItem={(item) => (
          <ListRow
            title={item.name}
            subtitle={item.room}
            trailing={
              <>
                <Text>{cubicFeet(item.volumeCuFt)}</Text>
                {!item.active && <Chip label={t('inventory.notOffered')} />}
              </>
            }
            onPress={() => setEditing({ item })}
          />
        )}
      />
      {editing && <CatalogItemSheet item={editing.item} onClose={() => setEditing(undefined)} />}
    </Stack>
  );
}
