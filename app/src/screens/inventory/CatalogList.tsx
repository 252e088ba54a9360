import type { CatalogItem } from '@walkboard/domain/api/inventory';
import { matchesSearch } from '@walkboard/domain/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/EmptyState';
import { FilterGrid } from '@/components/Filters';
import { SearchBox } from '@/components/form/SearchBox';
import { List } from '@/components/List';
import { useCatalog, useLoadStarterCatalog } from '@/hooks/api/inventory';
import { useCan } from '@/hooks/useAccount';
import { CatalogItemSheet } from './CatalogItemSheet';

interface Props {
  /** Which of the catalog's items to show, in order. */
  items: CatalogItem[] | undefined;
  renderItem: (item: CatalogItem) => ReactElement;
  /** For an item that is added from a search with no match. */
  room?: string;
}

/** The catalog with its search. An empty one offers the starter catalog, and a missing item can be added. */
export function CatalogList({ items, renderItem, room }: Props) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const loadStarter = useLoadStarterCatalog();
  const mayManage = useCan('company.manage');
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);

  const emptyCatalog: EmptyStateProps = {
    icon: 'albums-outline',
    title: t('inventory.emptyCatalog'),
    hint: t(mayManage ? 'inventory.emptyCatalogHint' : 'inventory.emptyCatalogAsk'),
    action: mayManage && { label: t('inventory.useStarter'), onPress: loadStarter },
  };
  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    title: t('inventory.notInCatalog'),
    action: mayManage && { label: t('inventory.addToCatalog'), icon: 'add', onPress: () => setAdding(true) },
  };

  return (
    <>
      {catalog.data?.length !== 0 && (
        <FilterGrid>
          <SearchBox label={t('inventory.searchCatalog')} value={typed} onChange={setTyped} />
        </FilterGrid>
      )}
      <List
        query={{
          ...catalog,
          data: items?.filter((item) => matchesSearch(`${item.name} ${item.room}`, typed)),
        }}
        empty={catalog.data?.length === 0 ? emptyCatalog : noMatch}
        renderItem={renderItem}
      />
      {adding && <CatalogItemSheet draft={{ name: typed, room }} onClose={() => setAdding(false)} />}
    </>
  );
}
