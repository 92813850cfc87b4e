import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText/AppText';
import { useLocalization } from '../../context/PreferencesContext';
import { describeItemCount } from '../../services/views/viewDescription';
import { isViewFiltered } from '../../services/views/viewModel';
import { spacing } from '../../theme';
import ItemCell from './ItemCell';

const MIN_TILE_WIDTH = 170;
// FlashList lays out every element of `data`, so it gets a prefix of the ids that doubles as the user scrolls.
const INITIAL_ROW_LIMIT = 240;
// Scroll anchoring would follow the first visible row to its position under a new sort.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The scrolling list or grid of `itemIds`. It returns to the top when `criteria` change, and stays put after an edit. */
const ItemWindow = ({ collection, itemIds, criteria, layout, onOpenItem }) => {
  const localization = useLocalization();
  const { width } = useWindowDimensions();
  const list = useRef(null);
  const criteriaKey = JSON.stringify(criteria);
  const [limitState, setLimitState] = useState(null);
  const rowLimit = limitState?.criteriaKey === criteriaKey ? limitState.rowLimit : INITIAL_ROW_LIMIT;
  const data = useMemo(() => itemIds.slice(0, rowLimit), [itemIds, rowLimit]);
  const columnCount = layout === 'grid' ? Math.max(2, Math.floor(width / MIN_TILE_WIDTH)) : 1;

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  const renderItem = useCallback(
    ({ index }) => (
      <ItemCell collection={collection} itemIds={itemIds} index={index} layout={layout} onOpen={onOpenItem} />
    ),
    [collection, itemIds, layout, onOpenItem],
  );

  const countLabel = (
    <AppText variant="caption" color="muted" aria-live="polite" style={styles.count}>
      {describeItemCount(itemIds.length, collection, criteria, localization)}
    </AppText>
  );

  return (
    <FlashList
      key={columnCount}
      ref={list}
      testID="item-list"
      data={data}
      renderItem={renderItem}
      numColumns={columnCount}
      ListHeaderComponent={isViewFiltered(criteria) ? countLabel : null}
      onEndReached={() => rowLimit < itemIds.length && setLimitState({ criteriaKey, rowLimit: 2 * rowLimit })}
      onEndReachedThreshold={8}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  // The bottom padding clears the floating button.
  content: { paddingHorizontal: 11, paddingBottom: 96 },
  count: { paddingHorizontal: spacing.small, paddingBottom: spacing.tiny },
});

export default memo(ItemWindow);
