import type { ReactNode } from 'react';
import { Avatar } from '../../ui';
import { useOwnProfile } from './use-own-profile';

export function OwnAvatar({ size }: { size: number }): ReactNode {
  const { data: profile } = useOwnProfile();
  const member = profile ? { displayName: profile.displayName, photo: profile.photos[0] ?? null } : null;
  return <Avatar member={member} size={size} />;
}
