import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    SavedVenues: undefined;
  }
}

export const venuesFeature: AppFeature = {};
