import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Trips: undefined;
    MetTonight: { eventId: string };
  }
}

export const matchingFeature: AppFeature = {};
