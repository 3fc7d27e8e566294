import { api } from '../../store/api';
import { useListState, usePageItems } from '../useListState';
import { useToast } from '../useToast';

export function useNotificationList() {
  const query = api.useGetNotificationsInfiniteQuery();
  const [markRead] = api.useMarkNotificationsReadMutation();
  const { showErrorToast } = useToast();
  return {
    list: useListState(query, usePageItems(query)),
    unreadCount: query.data?.pages[0].unreadCount ?? 0,
    markApplicationRead: markRead,
    markAllRead: () => markRead().unwrap().catch(showErrorToast),
  };
}
