import { type AppFeature, screen } from '../../navigation';
import { profileDraftKind } from './profile-form';
import { ProfileEditScreen } from './ProfileEditScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    ProfileEdit: undefined;
  }
}

export const profilesFeature: AppFeature = {
  screens: [screen('ProfileEdit', ProfileEditScreen, 'me/edit')],
  draftKinds: [profileDraftKind],
  errors,
};
