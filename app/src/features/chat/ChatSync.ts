import { chat } from '@expat/contract/chat';
import { meetups } from '@expat/contract/meetups';
import { useEffect } from 'react';
import { useIsOnline, useServices, useSocketEvent } from '../../data';
import { prefetchHistory, receiveMessage } from './history-cache';
import { useChats } from './queries';

const offlineChatCount = 10;

/** Stores the most recent chats, so that they can be read offline even if they were never opened. */
function useOfflineChats(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const { data: chats } = useChats();

  useEffect(() => {
    if (!isOnline) return;
    for (const summary of chats?.slice(0, offlineChatCount) ?? []) prefetchHistory(services, summary);
  }, [services, isOnline, chats]);
}

/** Keeps chats and plans current from socket events, whichever screen is open. */
export function ChatSync(): null {
  const services = useServices();
  const { cache } = services;
  const refreshAll = (): void => cache.refresh(chat.listChats, chat.listMessages, meetups.listPlans);

  useOfflineChats();
  useSocketEvent('messageCreated', (message) => {
    void receiveMessage(services, message);
    cache.refresh(chat.listChats);
    if (message.content.kind === 'meetProposal') cache.refresh(meetups.listPlans);
  });
  useSocketEvent('matchCreated', () => cache.refresh(chat.listChats));
  // The question after a meet-up becomes due with time, and only its notification announces that.
  useSocketEvent('inboxChanged', () => cache.refresh(meetups.listPlans));
  useSocketEvent('messageChanged', refreshAll);
  useSocketEvent('matchEnded', refreshAll);
  return null;
}
