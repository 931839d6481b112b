import { chat, type Message } from '@expat/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount, useAction, useIsOnline } from '../../data';

const subscribeToAppFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Marks received messages as read while the chat is on screen and the app is in the foreground. */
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
  const lastReceivedSeq = messages?.find(({ senderId }) => senderId !== account.id)?.seq;

  useEffect(() => {
    if (lastReceivedSeq && isOnline && isScreenFocused && isAppFocused)
      markRead({ matchId, seq: lastReceivedSeq });
  }, [markRead, matchId, lastReceivedSeq, isOnline, isScreenFocused, isAppFocused]);
}
