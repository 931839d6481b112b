import type { AppFeature } from '../../navigation';
import { DiscoverScreen } from './DiscoverScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Venue: { venueId: string };
  }
}

export const discoverFeature: AppFeature = { tab: { name: 'Discover', Screen: DiscoverScreen } };
