import { feed } from '@expat/contract/feed';
import { follows } from '@expat/contract/follows';
import { members } from '@expat/contract/members';
import { stories } from '@expat/contract/stories';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccount, useAction } from '../../data';
import { Button } from '../../ui';
import { useStrings } from './strings';

interface FollowButtonProps {
  memberId: string;
  isFollowing: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Toggles optimistically. Renders nothing for the signed-in member. */
export function FollowButton(props: FollowButtonProps): ReactNode {
  // The key drops the optimistic state once the server's value changes.
  return (
    useAccount().id !== props.memberId && (
      <FollowToggle key={`${props.memberId} ${props.isFollowing}`} {...props} />
    )
  );
}

function FollowToggle({ memberId, isFollowing: serverValue, style }: FollowButtonProps): ReactNode {
  const t = useStrings();
  const [isFollowing, setIsFollowing] = useState(serverValue);
  const toggle = useAction(follows.setFollowing, {
    refreshes: [
      follows.listFollows,
      follows.listExperts,
      feed.listFollowing,
      feed.getPost,
      members.getMember,
      stories.getStory,
    ],
    optimistic(input) {
      setIsFollowing(input.isFollowing);
      return () => setIsFollowing(!input.isFollowing);
    },
  });

  function handlePress(): void {
    // Overlapping requests could reach the server out of order.
    if (!toggle.isRunning) toggle.run({ memberId, isFollowing: !isFollowing });
  }

  return (
    <Button
      label={t(isFollowing ? 'isFollowing' : 'follow')}
      variant="secondary"
      tone={isFollowing ? undefined : 'brand'}
      isCompact
      onPress={handlePress}
      style={style}
    />
  );
}
