import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Follows: { memberId: string; side: 'followers' | 'following' };
  }
}

export const followsFeature: AppFeature = {};
