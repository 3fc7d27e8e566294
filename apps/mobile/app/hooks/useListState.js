import { useMemo, useState } from 'react';

/** Adapts a query to what ItemList renders. `items` is undefined until there is data. */
export function useListState(query, items) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    items,
    error: query.isFetching ? undefined : query.error,
    isRefreshing,
    hasMoreItems: Boolean(query.hasNextPage),
    isLoadingMore: Boolean(query.isFetchingNextPage),
    async refreshItems() {
      setIsRefreshing(true);
      await query.refetch();
      setIsRefreshing(false);
    },
    loadMoreItems() {
      if (query.hasNextPage) query.fetchNextPage();
    },
  };
}

export function usePageItems(infiniteQuery) {
  const pages = infiniteQuery.currentData?.pages;
  return useMemo(() => pages?.flatMap((page) => page.items), [pages]);
}

/** Looks an item up in a complete list. `error` is set only when there is no item to show. */
export function findListItem(query, id) {
  const item = query.data?.find((candidate) => candidate.id === id);
  const hasFailed = !item && !query.isFetching;
  return {
    item,
    error: hasFailed ? (query.error ?? { code: 'not_found' }) : undefined,
    reload: query.refetch,
  };
}
