import { type AppFeature, screen } from '../../navigation';
import { LeaderboardScreen } from './LeaderboardScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Leaderboard: undefined;
  }
}

export const pointsFeature: AppFeature = {
  screens: [screen('Leaderboard', LeaderboardScreen, 'leaderboard')],
};
