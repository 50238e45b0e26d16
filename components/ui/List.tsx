import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spacing } from '@/constants/theme';
import { useRowTransitions } from '@/hooks/useRowTransitions';

import { ListCell, ListContext } from './ListCell';

interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled only among items of the same type. */
  getType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** Anchoring the visible rows would hide a row that is inserted at the top. */
const SCROLL_ANCHORING = { disabled: true };

export function List<Item>(props: ListProps<Item>): ReactElement {
  const { items, getKey, getType, renderItem, header, footer, empty } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const { bottom } = useSafeAreaInsets();
  const isTransitioning = useRowTransitions(listRef);
  const listState = useMemo(
    () => ({
      isTransitioning,
      hasLayout: (index: number) => listRef.current?.getLayout(index) !== undefined,
    }),
    [isTransitioning],
  );
  const renderRow = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]);

  return (
    <ListContext value={listState}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        getItemType={getType}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && styles.header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: Spacing.md, paddingBottom: bottom + Spacing.xl }}
      />
    </ListContext>
  );
}

const styles = StyleSheet.create({
  header: { gap: Spacing.ms, paddingBottom: Spacing.sm },
});
