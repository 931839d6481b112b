import { type AppFeature, screen } from '../../navigation';
import { ChatScreen } from './ChatScreen';
import { ChatsScreen } from './ChatsScreen';
import { ChatSync } from './ChatSync';
import { messageDraftKind } from './message-draft';
import { ChatsTabBadge } from './UnreadBadge';

declare module '../../navigation/routes' {
  interface Routes {
    Chat: { matchId: string };
  }
}

export const chatFeature: AppFeature = {
  screens: [screen('Chat', ChatScreen, 'chats/:matchId')],
  tab: { name: 'Chats', Screen: ChatsScreen },
  tabBadges: { Chats: ChatsTabBadge },
  Companion: ChatSync,
  draftKinds: [messageDraftKind],
};
