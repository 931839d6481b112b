import type { ReactNode } from 'react';
import { CountBadge } from '../../ui';
import { useUnreadNotificationCount } from '../notifications';
import { useStrings } from './strings';

export function UnreadBadge(): ReactNode {
  const t = useStrings();
  const count = useUnreadNotificationCount();
  return <CountBadge count={count} label={t('unreadCount', { count })} />;
}
