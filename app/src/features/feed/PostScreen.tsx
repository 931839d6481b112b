import { feed } from '@expat/contract/feed';
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { toFailure, usePagedQuery, useServices } from '../../data';
import type { ScreenProps } from '../../navigation';
import { Column, Divider, PagedList, Screen, Text } from '../../ui';
import { ShareButton } from '../content-actions';
import { FollowButton } from '../follows';
import { CommentBar } from './CommentBar';
import { CommentRow } from './CommentRow';
import { patchListedPost, removeListedPost } from './post-cache';
import { PostLayout } from './PostLayout';
import { PostSkeleton } from './PostList';
import { PostMenuButton } from './PostMenuButton';
import { useStrings } from './strings';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactNode {
  const t = useStrings();
  const { postId } = route.params;
  const { cache } = useServices();
  const commentInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const query = usePagedQuery(feed.getPost, { postId }, { offline: true });
  const page = query.data && query.firstPage;
  const post = page?.post;
  const isNotFound = toFailure(query.error).code === 'not_found';

  // The lists behind this screen show the same counts on return.
  useEffect(() => {
    if (post) patchListedPost(cache, post);
    if (isNotFound) removeListedPost(cache, postId);
  }, [cache, post, postId, isNotFound]);

  const actions = post && (
    <>
      {!post.isHidden && <ShareButton lines={[post.text]} path={`posts/${postId}`} />}
      <PostMenuButton post={post} onRemoved={() => navigation.goBack()} />
    </>
  );
  const header = post && (
    <Column gap="lg">
      <Column gap="md">
        <PostLayout
          post={post}
          trailing={<FollowButton memberId={post.author.id} isFollowing={page.isFollowingAuthor} />}
          text={<Text selectable>{post.text}</Text>}
          onComment={() => commentInputRef.current?.focus()}
        />
      </Column>
      <Divider />
      <Text variant="title" role="heading">
        {t('comments')}
      </Text>
    </Column>
  );

  return (
    <Screen
      title={t('post')}
      actions={actions}
      footer={post && <CommentBar key={postId} postId={postId} inputRef={commentInputRef} />}
    >
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(comment) => post && <CommentRow comment={comment} postAuthorId={post.author.id} />}
        estimatedHeight={80}
        header={header}
        skeleton={<PostSkeleton />}
        empty={<Text tone="muted">{t('noComments')}</Text>}
      />
    </Screen>
  );
}
