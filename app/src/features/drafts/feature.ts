import { type AppFeature, screen } from '../../navigation';
import { DraftsScreen } from './DraftsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Drafts: undefined;
  }
}

export const draftsFeature: AppFeature = { screens: [screen('Drafts', DraftsScreen, 'drafts')] };
