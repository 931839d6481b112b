import { feed, type Post } from '@expat/contract/feed';
import { members } from '@expat/contract/members';
import { points } from '@expat/contract/points';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccount, useAction, useServices } from '../../data';
import { useNavigation } from '../../navigation';
import { IconButton, toast, type Tone, useDialogs } from '../../ui';
import { useMenuItems } from '../content-actions';
import { useBlockMember } from '../safety';
import { removeListedPost } from './post-cache';
import { useStrings } from './strings';

interface PostMenuButtonProps {
  post: Post;
  /** Runs after the post is deleted or its author is blocked. */
  onRemoved?: () => void;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function PostMenuButton({ post, onRemoved, tone, style }: PostMenuButtonProps): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const { cache } = useServices();
  const { showMenu } = useDialogs();
  const { buildEditItem, buildDeleteItem, buildReportItem } = useMenuItems();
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

  const authorItems = [
    buildEditItem(() => navigation.navigate('PostComposer', { postId: post.id })),
    buildDeleteItem({
      title: t('deletePost'),
      message: t('deletePostWarning'),
      onConfirm: () => deletePost.run({ postId: post.id }),
    }),
  ];
  const readerItems = [
    buildReportItem('post', post.id),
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
      tone={tone}
      onPress={() => showMenu({ title: t('postOptions'), items: isAuthor ? authorItems : readerItems })}
      style={style}
    />
  );
}
