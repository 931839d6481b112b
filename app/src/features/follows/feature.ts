import type { FollowSide } from '@expat/contract/follows';
import { type AppFeature, screen } from '../../navigation';
import { ExpertsScreen } from './ExpertsScreen';
import { FollowsScreen } from './FollowsScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    Follows: { memberId: string; side: FollowSide };
    Experts: undefined;
  }
}

export const followsFeature: AppFeature = {
  screens: [
    screen('Follows', FollowsScreen, 'members/:memberId/:side(followers|following)'),
    screen('Experts', ExpertsScreen, 'experts'),
  ],
  errors,
};
