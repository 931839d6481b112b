import { chat, type Message } from '@expat/contract/chat';
import { notifications } from '@expat/contract/notifications';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount, useAction, useIsOnline } from '../../data';
import { useUnreadNotificationCount } from '../notifications';

const subscribeToAppFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Marks received messages and the match's notifications as read while the chat is visible. */
export function useMarkRead(matchId: string, messages: Message[] | undefined): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  // A failure needs no toast: the request is repeated at the next message, focus or reconnection.
  const { run: markRead } = useAction(chat.markRead, {
    refreshes: [chat.listChats],
    onError: () => undefined,
  });
  const { run: markMatchRead } = useAction(notifications.markMatchRead, { onError: () => undefined });
  const unreadNotificationCount = useUnreadNotificationCount();
  const canMarkRead = isOnline && isScreenFocused && isAppFocused;
  const lastReceivedSeq = messages?.find(({ senderId }) => senderId !== account.id)?.seq;

  useEffect(() => {
    if (lastReceivedSeq && canMarkRead) markRead({ matchId, seq: lastReceivedSeq });
  }, [markRead, matchId, lastReceivedSeq, canMarkRead]);

  useEffect(() => {
    if (unreadNotificationCount > 0 && canMarkRead) markMatchRead({ matchId });
  }, [markMatchRead, matchId, unreadNotificationCount, canMarkRead]);
}
