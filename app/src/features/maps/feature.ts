import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    DriverCard: { venueId: string };
  }
}

export const mapsFeature: AppFeature = {};
