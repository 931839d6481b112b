import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    ProfileEdit: undefined;
  }
}

export const profilesFeature: AppFeature = {};
