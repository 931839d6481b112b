import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Moderation: undefined;
  }
}

export const moderationFeature: AppFeature = {};
