import type { FollowListItem } from '@expat/contract/follows';
import type { ReactNode } from 'react';
import type { Loadable } from '../../data';
import { PagedList } from '../../ui';
import { MemberRow } from '../profiles';
import { FollowButton } from './FollowButton';
import { useMemberDetails } from './use-member-details';

interface FollowListProps {
  query: Loadable<FollowListItem[]>;
  header: ReactNode;
  empty: ReactNode;
}

export function FollowList(props: FollowListProps): ReactNode {
  return (
    <PagedList
      {...props}
      keyOf={({ member }) => member.id}
      renderItem={(item) => <FollowListRow item={item} />}
      estimatedHeight={60}
      gap="lg"
    />
  );
}

function FollowListRow({ item }: { item: FollowListItem }): ReactNode {
  return (
    <MemberRow
      member={item.member}
      detail={useMemberDetails(item).join(' · ')}
      trailing={<FollowButton memberId={item.member.id} isFollowing={item.isFollowing} />}
    />
  );
}
