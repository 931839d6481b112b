import { type AppFeature, screen } from '../../navigation';
import { AddVenueScreen } from './AddVenueScreen';
import { errors } from './strings';
import { VenueEditScreen } from './VenueEditScreen';
import { VenueQueueScreen } from './VenueQueueScreen';

declare module '../../navigation/routes' {
  interface Routes {
    AddVenue: { thenReview?: boolean; name?: string } | undefined;
    VenueEdit: { venueId: string };
    VenueQueue: undefined;
  }
}

export const curationFeature: AppFeature = {
  screens: [
    screen('AddVenue', AddVenueScreen, 'add-venue'),
    screen('VenueEdit', VenueEditScreen, 'venues/:venueId/edit'),
    screen('VenueQueue', VenueQueueScreen, 'moderation/venues'),
  ],
  errors,
};
