import { type AppFeature, screen } from '../../navigation';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    DeleteAccount: undefined;
  }
}

export const privacyFeature: AppFeature = {
  screens: [screen('DeleteAccount', DeleteAccountScreen, 'settings/delete-account')],
  errors,
};
