import { notifications } from '@expat/contract/notifications';
import { useApiQuery } from '../../data';

export function useUnreadNotificationCount(): number {
  return useApiQuery(notifications.countUnread, {}, { live: true }).data?.count ?? 0;
}
