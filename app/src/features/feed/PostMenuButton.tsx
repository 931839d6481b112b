import { feed, type Post } from '@expat/contract/feed';
import { members } from '@expat/contract/members';
import { points } from '@expat/contract/points';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccount, useAction, useServices } from '../../data';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { IconButton, type MenuItem, toast, useDialogs } from '../../ui';
import { useBlockMember } from '../safety';
import { removeListedPost } from './post-cache';
import { useStrings } from './strings';

interface PostMenuButtonProps {
  post: Post;
  /** Runs after the post is deleted or its author is blocked. */
  onRemoved?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PostMenuButton({ post, onRemoved, style }: PostMenuButtonProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { cache } = useServices();
  const { confirm, showMenu } = useDialogs();
  const isAuthor = useAccount().id === post.author.id;
  const blockMember = useBlockMember(onRemoved);
  const deletePost = useAction(feed.deletePost, {
    refreshes: [feed.getPost, members.getMember, points.getLeaderboard],
    onSuccess() {
      removeListedPost(cache, post.id);
      toast.success(t('postDeleted'));
      onRemoved?.();
    },
  });

  function confirmDeletion(): void {
    confirm({
      title: t('deletePost'),
      message: t('deletePostWarning'),
      confirmLabel: common('delete'),
      onConfirm: () => deletePost.run({ postId: post.id }),
    });
  }

  const authorItems: MenuItem[] = [
    {
      label: common('edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('PostComposer', { postId: post.id }),
    },
    { label: common('delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  const readerItems: MenuItem[] = [
    {
      label: common('report'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType: 'post', targetId: post.id }),
    },
    {
      label: t('blockAuthor', { name: post.author.displayName }),
      icon: Ban,
      isDestructive: true,
      onPress: () => blockMember(post.author),
    },
  ];

  return (
    <IconButton
      icon={Ellipsis}
      label={t('postOptions')}
      tone="muted"
      onPress={() => showMenu({ title: t('postOptions'), items: isAuthor ? authorItems : readerItems })}
      style={style}
    />
  );
}
