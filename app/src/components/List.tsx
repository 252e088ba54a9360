import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ListCell } from '@/device/ListCell';
import { useAction } from '@/hooks/useAction';
import { useColors } from '@/hooks/useColors';
import { IconButton, type Action } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Row } from './Layout';
import { CacheAge, NotLoaded, type Loadable } from './Loaded';
import { Text } from './Text';

interface Paging {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

export type ListRef<Item> = FlashListRef<Item>;

interface Props<Item> {
  ref?: Ref<ListRef<Item>>;
  /** To show something derived from a query, pass `{ ...query, data }`. */
  query: Loadable<readonly Item[]> & Paging;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** A search or filter is on, so an empty list means "nothing matches". */
  filtered?: boolean;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Gives items the margins of cards, not the full width of rows. */
  cards?: boolean;
}

/** Every long list: recycled rows, paging, pull to refresh, and its loading, failed, offline and empty states. */
export function List<Item extends { id: string }>({
  ref,
  query,
  renderItem,
  empty,
  filtered,
  header,
  cards,
}: Props<Item>) {
  const { t } = useTranslation();
  const colors = useColors();
  const refresh = useAction(query.refetch);
  const nothing = filtered
    ? { icon: 'search-outline' as const, title: t('common.noMatches'), hint: t('common.noMatchesHint') }
    : empty;

  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // While the pages so far are being renewed, the first call only waits for that.
    if (query.fetchStatus === 'fetching') await query.fetchNextPage?.({ cancelRefetch: false });
    await query.fetchNextPage?.({ cancelRefetch: false });
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={ref}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          cards ? <View style={styles.card}>{renderItem(item)}</View> : renderItem(item)
        }
        CellRendererComponent={ListCell}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={query.data ? <EmptyState {...nothing} /> : <NotLoaded query={query} />}
        ListFooterComponent={
          <View style={styles.foot}>
            {query.isFetchingNextPage && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            )}
          </View>
        }
        // As on phones. The browser default of 500 draws twice the rows that are in view.
        drawDistance={250}
        onEndReached={() => void loadMore()}
        onRefresh={refresh.run}
        refreshing={refresh.busy}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
      <CacheAge query={query} />
    </View>
  );
}

/** A list's title, with the round button that adds to it. */
export function ListTitle({
  title,
  add,
  onBack,
  children,
}: {
  title: string;
  add?: Action | false;
  /** For a list that has taken the place of a tab's own. */
  onBack?: () => void;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Row style={[styles.title, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Text role="heading" variant="title" lines={2} grow>
        {title}
      </Text>
      {children}
      {add && <IconButton filled {...add} icon="add" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  card: { paddingHorizontal: 16, paddingBottom: 12 },
  foot: { height: 32, justifyContent: 'center' },
  title: { minHeight: 68, paddingHorizontal: 16, paddingVertical: 12 },
  withBack: { paddingLeft: 6, gap: 2 },
});
