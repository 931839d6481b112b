import { type Notification, notifications } from '@expat/contract/notifications';
import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useEffect, useState } from 'react';
import { useAction, usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { EmptyState, IconButton, PagedList, Screen } from '../../ui';
import { NotificationRow } from './NotificationRow';
import { PushPermissionNotice } from './PushPermissionNotice';
import { useStrings } from './strings';

/** Marks the inbox read while it is on screen, and returns the IDs that were unread during this visit. */
function useMarkInboxRead(items: Notification[] | undefined): Set<string> {
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState(new Set<string>());
  // After a failure the items stay unread, and the next fetch tries again.
  const { run: markRead } = useAction(notifications.markRead, {
    refreshes: [notifications.countUnread],
    onError: () => undefined,
  });

  useEffect(() => {
    const unreadItems = items?.filter((item) => !item.isRead) ?? [];
    if (!isFocused || !unreadItems[0]) return;
    setNewIds((ids) => new Set([...ids, ...unreadItems.map((item) => item.id)]));
    markRead({ until: unreadItems[0].createdAt });
  }, [items, isFocused, markRead]);

  return newIds;
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const inbox = usePagedQuery(notifications.listInbox, {}, { live: true, offline: true });
  const newIds = useMarkInboxRead(inbox.data);

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={inbox}
        keyOf={(notification) => notification.id}
        estimatedHeight={80}
        gap="xs"
        header={<PushPermissionNotice />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('empty')}
            detail={t('emptyDetail')}
            action={{
              label: common('findPeople'),
              onPress: () => navigation.popTo('Tabs', { screen: 'People' }),
            }}
          />
        }
        renderItem={(notification) => (
          <NotificationRow notification={notification} isNew={newIds.has(notification.id)} />
        )}
      />
    </Screen>
  );
}
