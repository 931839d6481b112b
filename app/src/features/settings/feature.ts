import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Settings: undefined;
  }
}

export const settingsFeature: AppFeature = {};
