import { profiles } from '@expat/contract/profiles';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { selectOwnProfile } from './profile-json.ts';
import { saveProfile, setStatus } from './save-profile.ts';

export const profilesFeature: Feature = {
  routes: [
    read(profiles.getOwnProfile, (ctx, _input, viewer) => selectOwnProfile(ctx, viewer.id)),
    action(profiles.saveProfile, saveProfile),
    action(profiles.setStatus, setStatus),
  ],
};
