import { type OwnProfile, profiles, type ProfileStatus } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { useAction, useServices } from '../../data';
import { Notice } from '../../ui';
import { StatusField } from './fields/StatusField';
import { profileDraftKind } from './profile-form';
import { useStrings } from './strings';

/** Changes the member's status at once, without the edit form. */
export function OwnStatusField({ profile }: { profile: OwnProfile }): ReactNode {
  const t = useStrings();
  const { cache } = useServices();
  const setCachedStatus = (status: ProfileStatus): void =>
    cache.update(profiles.getOwnProfile, (cached) => ({ ...cached, status }));
  const setStatus = useAction(profiles.setStatus, {
    refreshes: profileDraftKind.refreshes,
    optimistic({ status }) {
      setCachedStatus(status);
      return () => setCachedStatus(profile.status);
    },
  });

  return (
    <>
      {profile.isWithheld && <Notice text={t('withheld')} />}
      <StatusField value={profile.status} onChange={(status) => setStatus.run({ status })} />
    </>
  );
}
