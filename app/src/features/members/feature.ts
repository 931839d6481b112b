import { type AppFeature, screen } from '../../navigation';
import { MatchListener } from './MatchListener';
import { MemberScreen } from './MemberScreen';
import { MeScreen } from './MeScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Me: undefined;
    Member: { memberId: string };
  }
}

export const membersFeature: AppFeature = {
  screens: [screen('Me', MeScreen, 'me'), screen('Member', MemberScreen, 'members/:memberId')],
  Companion: MatchListener,
};
