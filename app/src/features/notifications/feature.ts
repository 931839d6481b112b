import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Inbox: undefined;
  }
}

export const notificationsFeature: AppFeature = {};
