import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Leaderboard: undefined;
  }
}

export const pointsFeature: AppFeature = {};
