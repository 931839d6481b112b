import { type AppFeature, screen } from '../../navigation';
import { MatchingCompanion } from './MatchingCompanion';
import { MetTonightScreen } from './MetTonightScreen';
import { PeopleScreen } from './PeopleScreen';
import { errors } from './strings';
import { TripsScreen } from './trips/TripsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Trips: undefined;
    MetTonight: { eventId: string };
  }
}

export const matchingFeature: AppFeature = {
  tab: { name: 'People', Screen: PeopleScreen },
  screens: [
    screen('Trips', TripsScreen, 'trips'),
    screen('MetTonight', MetTonightScreen, 'events/:eventId/met'),
  ],
  Companion: MatchingCompanion,
  errors,
};
