import { follows, type FollowSide } from '@expat/contract/follows';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { EmptyState, Screen, Segmented } from '../../ui';
import { FollowList } from './FollowList';
import { useStrings } from './strings';

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { memberId, side } = route.params;
  const isOwnList = useAccount().id === memberId;
  const query = usePagedQuery(follows.listFollows, { memberId, side });
  const emptyStates = {
    followers: {
      title: t('noFollowers'),
      action: { label: common('writePost'), onPress: () => navigation.navigate('PostComposer') },
    },
    following: {
      title: t('noFollowing'),
      action: { label: t('findExperts'), onPress: () => navigation.navigate('Experts') },
    },
  };
  const { title, action } = emptyStates[side];

  return (
    <Screen title={t('title')}>
      <FollowList
        query={query}
        header={
          <Segmented<FollowSide>
            label={t('title')}
            options={[
              { value: 'followers', label: t('followers') },
              { value: 'following', label: common('following') },
            ]}
            value={side}
            onChange={(value) => navigation.setParams({ side: value })}
          />
        }
        empty={<EmptyState icon={Users} title={title} action={isOwnList ? action : undefined} />}
      />
    </Screen>
  );
}
