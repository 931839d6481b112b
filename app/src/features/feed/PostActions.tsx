import { feed, type Post } from '@expat/contract/feed';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction, useServices } from '../../data';
import { useFormat } from '../../i18n';
import { Icon, Row, space, Text, Touchable, touchTarget } from '../../ui';
import { patchListedPost, patchOpenedPost } from './post-cache';
import { useStrings } from './strings';

function useToggleLike(post: Post): () => void {
  const { cache, queryClient } = useServices();

  function showLiked(isLiked: boolean): void {
    const patch = {
      id: post.id,
      isLiked,
      likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    };
    patchListedPost(cache, patch);
    patchOpenedPost(queryClient, patch);
  }

  const setLiked = useAction(feed.setLiked, {
    optimistic({ isLiked }) {
      showLiked(isLiked);
      return () => showLiked(!isLiked);
    },
    // A refetch that started before the request may have overwritten the optimistic value.
    onSuccess: (_output, { isLiked }) => showLiked(isLiked),
  });

  return () => {
    // Overlapping requests could reach the server out of order.
    if (!setLiked.isRunning) setLiked.run({ postId: post.id, isLiked: !post.isLiked });
  };
}

export function PostActions({ post, onComment }: { post: Post; onComment: () => void }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const toggleLike = useToggleLike(post);
  const { isLiked, likeCount, commentCount } = post;
  const likeTone = isLiked ? 'brand' : 'muted';

  return (
    <Row gap="lg" style={styles.actions}>
      <Touchable
        role="checkbox"
        aria-checked={isLiked}
        label={likeCount > 0 ? t('likeCount', { count: likeCount }) : t('like')}
        onPress={toggleLike}
        style={styles.action}
      >
        <Icon shape={Heart} size={21} tone={likeTone} isFilled={isLiked} />
        <Text variant="detail" tone={likeTone} isStrong>
          {likeCount > 0 ? format.count(likeCount) : t('like')}
        </Text>
      </Touchable>
      <Touchable
        label={commentCount > 0 ? t('commentCount', { count: commentCount }) : t('comment')}
        onPress={() => onComment()}
        style={styles.action}
      >
        <Icon shape={MessageCircle} size={21} tone="muted" />
        <Text variant="detail" tone="muted" isStrong>
          {commentCount > 0 ? format.count(commentCount) : t('comment')}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: -space.sm },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: touchTarget, minWidth: 56 },
});
