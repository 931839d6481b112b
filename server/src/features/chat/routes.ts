import { chat } from '@expat/contract/chat';
import type { Feature } from '../../platform/feature.ts';
import { action, precompiledRead, read, write } from '../../platform/http/route.ts';
import { selectChatPage } from './chat-list.ts';
import { selectMessagePage } from './history.ts';
import { markRead } from './mark-read.ts';
import { sendImage, sendPhrase, sendText } from './send-message.ts';

export const chatFeature: Feature = {
  routes: [
    read(chat.listChats, selectChatPage),
    precompiledRead(chat.listMessages, selectMessagePage),
    write(chat.sendText, sendText),
    action(chat.sendImage, sendImage),
    write(chat.sendPhrase, sendPhrase),
    action(chat.markRead, markRead),
  ],
};
