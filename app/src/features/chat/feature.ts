import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Chat: { matchId: string };
  }
}

export const chatFeature: AppFeature = {};
