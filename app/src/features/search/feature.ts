import { type AppFeature, screen } from '../../navigation';
import { SearchScreen } from './SearchScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Search: { query?: string; category?: string; view?: 'list' | 'map' } | undefined;
  }
}

export const searchFeature: AppFeature = { screens: [screen('Search', SearchScreen, 'search')] };
