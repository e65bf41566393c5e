import { useResource } from '../../data/use-resource';

export function useUnreadCount(): number {
  return useResource('countUnreadNotices', {}, { refreshOn: ['inboxChanged'] }).data?.unread ?? 0;
}
