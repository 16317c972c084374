import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { TOAST_ROOM } from '../styles/theme';

export type LongListProps<Item extends { key: string }> = {
  items: Item[];
  /** Keep this function the same between renders. A row may be recycled, so it holds no state. */
  renderItem: (item: Item) => ReactElement;
  /** Rows of one kind are recycled for each other. */
  kindOf: (item: Item) => string;
  header: ReactElement;
  refresh: { refreshing: boolean; onRefresh: () => void };
};

/** By default a new first row would scroll the page, to hold the old one in place. */
const STAY_PUT = { disabled: true };
const CONTENT = { paddingBottom: TOAST_ROOM };

const keyOf = ({ key }: { key: string }): string => key;

/** A scrolling page that draws only the rows in view. */
export default function LongList<Item extends { key: string }>({
  items,
  renderItem,
  kindOf,
  header,
  refresh,
}: LongListProps<Item>): ReactNode {
  const renderRow = useCallback(
    ({ item }: { item: Item }) => renderItem(item),
    [renderItem],
  );
  return (
    <FlashList
      testID="log"
      data={items}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={STAY_PUT}
      // A sheet may lie within the header, and the list would otherwise take its first tap.
      keyboardShouldPersistTaps="handled"
      {...refresh}
    />
  );
}
