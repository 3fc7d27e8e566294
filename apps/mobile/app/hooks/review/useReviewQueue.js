import { cleanText } from '@mizalla/rules/text';
import { useEffect, useState } from 'react';
import { api } from '../../store/api';
import { useListState, usePageItems } from '../useListState';
import { useUser } from '../useStoreValues';

const SEARCH_DEBOUNCE_MS = 300;
const PENDING_FILTER = { status: 'under_review' };

/** The cases that wait for a decision, whatever the queue is filtered by. */
export function usePendingCases() {
  const user = useUser();
  const query = api.useGetReviewQueueInfiniteQuery(PENDING_FILTER);
  const decidableCases = usePageItems(query)?.filter(({ ownerId }) => ownerId !== user.id) ?? [];
  return {
    pendingCount: query.data?.pages[0].underReviewCount,
    // While the queue refetches, its first item may be the case that was just decided.
    firstCaseId: query.isFetching ? undefined : decidableCases[0]?.id,
    findNextCaseId(currentId) {
      const currentIndex = decidableCases.findIndex(({ id }) => id === currentId);
      return (decidableCases[currentIndex + 1] ?? decidableCases.find(({ id }) => id !== currentId))
        ?.id;
    },
  };
}

export function useReviewQueue() {
  const [status, setStatus] = useState(PENDING_FILTER.status);
  const [searchText, setSearchText] = useState('');
  const [appliedSearchText, setAppliedSearchText] = useState('');

  useEffect(() => {
    const timer = setTimeout(setAppliedSearchText, SEARCH_DEBOUNCE_MS, cleanText(searchText));
    return () => clearTimeout(timer);
  }, [searchText]);

  const isSearching = appliedSearchText !== '';
  const query = api.useGetReviewQueueInfiniteQuery(
    isSearching ? { q: appliedSearchText } : { status },
  );
  return {
    list: useListState(query, usePageItems(query)),
    status,
    setStatus,
    searchText,
    setSearchText,
    isSearching,
  };
}
