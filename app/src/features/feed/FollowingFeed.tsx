import { feed } from '@expat/contract/feed';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data';
import { EmptyState } from '../../ui';
import { SuggestedExperts } from '../follows';
import { PostList } from './PostList';
import { useStrings } from './strings';

export function FollowingFeed({ onShowTrending }: { onShowTrending: () => void }): ReactNode {
  const t = useStrings();
  const query = usePagedQuery(feed.listFollowing, {}, { offline: true });
  const experts = query.firstPage?.suggestedExperts ?? [];
  return (
    <PostList
      query={query}
      header={experts.length > 0 && <SuggestedExperts experts={experts} />}
      empty={
        <EmptyState
          icon={Newspaper}
          title={t('emptyFollowing')}
          action={{ label: t('seeTrending'), variant: 'secondary', onPress: onShowTrending }}
        />
      }
    />
  );
}
