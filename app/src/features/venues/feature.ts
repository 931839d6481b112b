import { type AppFeature, screen } from '../../navigation';
import { SavedVenuesSync } from './saved-venues';
import { SavedVenuesScreen } from './SavedVenuesScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    SavedVenues: undefined;
  }
}

export const venuesFeature: AppFeature = {
  screens: [screen('SavedVenues', SavedVenuesScreen, 'saved')],
  Companion: SavedVenuesSync,
  errors,
};
