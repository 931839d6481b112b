import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    AddVenue: { thenReview?: boolean; name?: string } | undefined;
    VenueEdit: { venueId: string };
    VenueQueue: undefined;
  }
}

export const curationFeature: AppFeature = {};
