import { type AppFeature, screen } from '../../navigation';
import { DiscoverScreen } from './DiscoverScreen';
import { VenueReviewsScreen } from './venue/VenueReviewsScreen';
import { VenueScreen } from './venue/VenueScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Venue: { venueId: string };
    VenueReviews: { venueId: string };
  }
}

export const discoverFeature: AppFeature = {
  tab: { name: 'Discover', Screen: DiscoverScreen },
  screens: [
    screen('Venue', VenueScreen, 'venues/:venueId'),
    screen('VenueReviews', VenueReviewsScreen, 'venues/:venueId/reviews'),
  ],
};
