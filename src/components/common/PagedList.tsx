import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizeTokens, spaceTokens } from '@/design/tokens';
import type { PagedRows } from '@/hooks/usePagedQuery';
import { ErrorState } from './ErrorState';
import { GroupedCell } from './GroupedCell';
import { ListPlaceholder } from './ListPlaceholder';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType'> {
  list: PagedRows<Item>;
  renderRow: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the rows, at the full width of the screen. */
  header?: ReactElement;
  /** Draws all the rows as one card. */
  isGrouped?: boolean;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** How far beyond the screen rows are mounted, in points. */
const DRAW_DISTANCE = 200;
const SCROLL_ANCHORING = { disabled: true };

export function PagedList<Item extends { id: string }>({
  list,
  renderRow,
  emptyState,
  header,
  isGrouped,
  scrollResetKey,
  getItemType,
}: PagedListProps<Item>): ReactElement {
  const { rows, query } = list;
  const status = query?.status ?? 'success';
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

  // With a stable `renderRow`, FlashList renders only the rows whose item changed.
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <View style={styles.row}>
        {isGrouped ? (
          <GroupedCell isFirst={index === 0} isLast={index === rows.length - 1}>
            {renderRow(item, index)}
          </GroupedCell>
        ) : (
          renderRow(item, index)
        )}
      </View>
    ),
    [isGrouped, renderRow, rows.length],
  );

  const hasRows = status === 'success' && rows.length > 0;
  const state = (
    <View style={styles.state}>
      {status === 'pending' && <ListPlaceholder />}
      {query?.status === 'error' && <ErrorState onRetry={query.refetch} />}
      {status === 'success' && emptyState}
    </View>
  );

  // FlashList does not stretch its empty component, so a state alone could not be centered in it.
  if (!hasRows && !header) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.stateContainer}
      >
        {state}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={hasRows ? rows : []}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={header ?? <View style={styles.topSpace} />}
      ListEmptyComponent={state}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  stateContainer: { flexGrow: 1, paddingVertical: spaceTokens.md },
  state: { flexGrow: 1, paddingHorizontal: spaceTokens.lg },
  topSpace: { height: spaceTokens.md },
  row: { paddingHorizontal: spaceTokens.lg },
  // The last row scrolls clear of the "+" button and the home indicator.
  content: { paddingBottom: sizeTokens.addButton + 2 * spaceTokens.lg },
});
