import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRefreshControl} from '../../hooks/use-refresh-control';
import {dismissSoftKeyboard} from '../../utils/keyboard';
import {Spinner} from '../base/spinner';

// Each cell adds half of the 10-point gap, which completes the 16-point gutter.
// The bottom padding keeps the last item clear of a floating button.
const styles = StyleSheet.create({
  content: {paddingHorizontal: 11, paddingTop: 7, paddingBottom: 104},
  cell: {flexGrow: 1, padding: 5},
});

// A new first item must be visible, not inserted above the viewport.
export const SCROLL_ANCHORING = {disabled: true};

export interface ListProps<Item> {
  items: readonly Item[];
  getKey(item: Item, index: number): string;
  /** Cells are recycled: keep an item's state outside its component. */
  renderItem(item: Item, index: number): ReactNode;
  /** Groups items of the same layout for recycling. */
  getItemType?(item: Item): string;
  columnCount?: number;
  /** Scrolls with the items. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when there are no items: an EmptyState. */
  empty: ReactNode;
  isLoadingMore?: boolean;
  /** A new value scrolls to the top. Unlike a new `key`, it keeps the cells mounted. */
  scrollResetKey?: string;
  testID?: string;
  onEndReached?(): void;
  onRefresh?(): Promise<unknown>;
}

/** A virtualised list or grid that fills its parent and spaces its items. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  columnCount = 1,
  header,
  footer,
  empty,
  isLoadingMore,
  scrollResetKey,
  onRefresh,
  ...listProps
}: ListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToTop({animated: false});
    }
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      numColumns={columnCount}
      renderItem={({item, index}) => (
        <View style={styles.cell}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        header ? <View className="gap-3 px-[5px] py-2">{header}</View> : null
      }
      ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
      ListFooterComponent={
        <View className="gap-3 px-[5px] py-2">
          {isLoadingMore && <Spinner />}
          {footer}
        </View>
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="always"
      onScrollBeginDrag={dismissSoftKeyboard}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}
