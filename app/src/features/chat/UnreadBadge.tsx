import type { ReactNode } from 'react';
import { CountBadge } from '../../ui';
import { useChats } from './queries';
import { useStrings } from './strings';

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const t = useStrings();
  return <CountBadge count={count} label={t('unreadCount', { count })} />;
}

export function ChatsTabBadge(): ReactNode {
  return <UnreadBadge count={useChats().unreadCount} />;
}
