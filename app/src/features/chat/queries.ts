import { chat, type ChatHeader, type ChatSummary, type Message } from '@expat/contract/chat';
import { heartbeatSeconds } from '@expat/contract/core/socket';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { type LoadablePages, useIsSocketReady, usePagedQuery, useServices } from '../../data';

const pollIntervalsMs = { connected: heartbeatSeconds * 1000, disconnected: 3000 };

export function useChats(pollMs?: number): LoadablePages<ChatSummary> & { unreadCount: number } {
  const chats = usePagedQuery(chat.listChats, {}, { offline: true, live: true, pollMs });
  return { ...chats, unreadCount: chats.firstPage?.unreadCount ?? 0 };
}

/** Socket delivery is not guaranteed, so an open chat also polls the chat list and refetches when it is behind. */
export function useHistory(matchId: string): LoadablePages<Message> & { header: ChatHeader | undefined } {
  const { cache } = useServices();
  const pollMs = pollIntervalsMs[useIsSocketReady() ? 'connected' : 'disconnected'];
  const chats = useChats(useIsFocused() ? pollMs : undefined);
  const history = usePagedQuery(chat.listMessages, { matchId }, { offline: true, live: true });

  const latestSeq = chats.data?.find((summary) => summary.matchId === matchId)?.lastMessage?.seq ?? 0;
  const isBehind = history.data !== undefined && (history.data[0]?.seq ?? 0) < latestSeq;
  useEffect(() => {
    if (isBehind) cache.refresh(chat.listMessages);
  }, [cache, isBehind, latestSeq]);

  return { ...history, header: history.data && history.firstPage?.header };
}
