import { type OwnProfile, profiles } from '@expat/contract/profiles';
import { type Loadable, useApiQuery } from '../../data';

export function useOwnProfile(): Loadable<OwnProfile> {
  return useApiQuery(profiles.getOwnProfile, {}, { offline: true });
}
