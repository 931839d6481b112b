import { feed } from '@expat/contract/feed';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAccount, usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { EmptyState, IconButton, Screen } from '../../ui';
import { PostList } from './PostList';
import { useStrings } from './strings';

export function MemberPostsScreen({ route, navigation }: ScreenProps<'MemberPosts'>): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { memberId } = route.params;
  const query = usePagedQuery(feed.listByMember, { memberId });
  const composeAction =
    useAccount().id === memberId
      ? { label: common('writePost'), onPress: () => navigation.navigate('PostComposer') }
      : undefined;

  return (
    <Screen title={common('posts')} actions={composeAction && <IconButton icon={Plus} {...composeAction} />}>
      <PostList
        query={query}
        empty={<EmptyState icon={Newspaper} title={t('noPosts')} action={composeAction} />}
      />
    </Screen>
  );
}
