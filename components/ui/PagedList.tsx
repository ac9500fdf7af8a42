import type { Page } from '@lamppost/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pages } from '@/src/hooks/usePages';
import { space } from '@/src/theme';
import { CardSlice } from './Card';
import { Column } from './Layout';
import { ListCell } from './ListCell';
import { QueryFallback, shownData, Spinner, StaleBanner } from './QueryStates';

interface PagedListProps<Item> {
  query: Pages<Page<Item>>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins the items in one card. `cards` spaces items that are cards themselves. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  empty: ReactNode;
  onVisibleItems?: (items: Item[]) => void;
}

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };

/** A list with paging, pull to refresh and all its states. Put it in a `Screen` that is `fixed`. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  layout = 'rows',
  header,
  empty,
  onVisibleItems,
}: PagedListProps<Item>): ReactNode {
  const [isPulled, setPulled] = useState(false);
  const pages = shownData(query)?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const isStale = pages !== undefined && query.isRefetchError;

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          <View style={styles.spaced}>{renderItem(item)}</View>
        ) : (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </CardSlice>
        )
      }
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <Column gap="lg" style={(Boolean(header) || isStale) && styles.spaced}>
          {isStale && <StaleBanner query={{ ...query, refetch: query.startOver }} />}
          {header}
        </Column>
      }
      ListEmptyComponent={<>{pages ? empty : <QueryFallback query={query} />}</>}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && (
            <QueryFallback
              query={{ data: undefined, error: query.error, refetch: query.loadMore }}
            />
          )}
        </>
      }
      onEndReached={() => {
        if (!query.isFetchNextPageError) void query.loadMore();
      }}
      viewabilityConfig={MOSTLY_IN_VIEW}
      onViewableItemsChanged={
        onVisibleItems &&
        (({ viewableItems }) => onVisibleItems(viewableItems.map(({ item }) => item)))
      }
      refreshing={isPulled}
      onRefresh={() => {
        setPulled(true);
        void query.startOver().finally(() => setPulled(false));
      }}
      // New items come in at the top, where the runner should see them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  spaced: { paddingBottom: space.md },
});
