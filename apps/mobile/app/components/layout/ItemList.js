import { memo } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../design-system/tokens';
import Column from '../base/Column/Column';
import Spinner from '../base/Spinner/Spinner';
import LoadState from '../feedback/LoadState';
import { SCROLL_TAB_INDEX } from './ScrollBody';

// Memoised, so that scrolling renders only the rows that come into view.
const ListRow = memo(function ListRow({ item, index, gap, renderItem }) {
  return <View style={{ paddingBottom: SPACING[gap] }}>{renderItem(item, index)}</View>;
});

/** Renders a `useListState` result, with its loading, error and empty states. */
const ItemList = ({ list, renderItem, header, emptyState, skeleton, gap = 'sm' }) => {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      tabIndex={SCROLL_TAB_INDEX}
      data={list.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ListRow item={item} index={index} gap={gap} renderItem={renderItem} />
      )}
      ListHeaderComponent={
        header ? (
          <Column gap="sm" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        list.items ? (
          emptyState
        ) : (
          <LoadState error={list.error} onRetry={list.refreshItems} skeleton={skeleton} />
        )
      }
      ListFooterComponent={list.isLoadingMore ? <Spinner /> : null}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refreshItems}
          colors={[COLORS.brand]}
          tintColor={COLORS.brand}
        />
      }
      onEndReached={list.loadMoreItems}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.xxs },
  header: { paddingBottom: SPACING.sm },
});

export default ItemList;
