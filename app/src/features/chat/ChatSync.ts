import { chat } from '@expat/contract/chat';
import { meetups } from '@expat/contract/meetups';
import { useServices, useSocketEvent } from '../../data';
import { receiveMessage } from './history-cache';

/** Keeps chats and plans current from socket events, whichever screen is open. */
export function ChatSync(): null {
  const services = useServices();
  const { cache } = services;
  const refreshAll = (): void => cache.refresh(chat.listChats, chat.listMessages, meetups.listPlans);

  useSocketEvent('messageCreated', (message) => {
    void receiveMessage(services, message);
    cache.refresh(chat.listChats);
    if (message.content.kind === 'meetProposal') cache.refresh(meetups.listPlans);
  });
  useSocketEvent('matchCreated', () => cache.refresh(chat.listChats));
  useSocketEvent('messageChanged', refreshAll);
  useSocketEvent('matchEnded', refreshAll);
  return null;
}
