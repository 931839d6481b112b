import { type AppFeature, screen } from '../../navigation';
import { DriverCardScreen } from './DriverCardScreen';
import { VenueLocationScreen } from './VenueLocationScreen';

declare module '../../navigation/routes' {
  interface Routes {
    DriverCard: { venueId: string };
    VenueLocation: { venueId: string };
  }
}

export const mapsFeature: AppFeature = {
  screens: [
    screen('DriverCard', DriverCardScreen, 'venues/:venueId/driver'),
    screen('VenueLocation', VenueLocationScreen, 'venues/:venueId/map'),
  ],
};
