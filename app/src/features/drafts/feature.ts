import { type AppFeature, screen } from '../../navigation';
import { DeferredSendListener } from './DeferredSendListener';
import { DraftsScreen } from './DraftsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Drafts: undefined;
  }
}

export const draftsFeature: AppFeature = {
  screens: [screen('Drafts', DraftsScreen, 'drafts')],
  Companion: DeferredSendListener,
};
