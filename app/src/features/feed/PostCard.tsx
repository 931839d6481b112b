import type { Post } from '@expat/contract/feed';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation';
import { Card, space, Text, Touchable } from '../../ui';
import { PostLayout } from './PostLayout';
import { PostMenuButton } from './PostMenuButton';
import { useStrings } from './strings';

const collapsedLineCount = 6;
const maxUncollapsedLineCount = 8;
const columnsPerLine = 42;

/** An estimate, so that a card's height never changes after layout. A CJK character takes two columns. */
function estimateLineCount(text: string): number {
  return text
    .split('\n')
    .map((line) => line.replace(/[\u2e80-\u9fff\uff00-\uffef]/g, '__').length)
    .reduce((total, columnCount) => total + Math.max(1, Math.ceil(columnCount / columnsPerLine)), 0);
}

/** Memoised, because a recycling list renders every mounted row again whenever one of them changes. */
export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const isCollapsed = estimateLineCount(post.text) > maxUncollapsedLineCount;
  const openPost = (): void => navigation.push('Post', { postId: post.id });

  return (
    <Card role="article">
      <PostLayout
        post={post}
        trailing={<PostMenuButton post={post} tone="muted" style={styles.menu} />}
        text={
          <Touchable label={null} role="link" onPress={openPost} style={styles.text}>
            <Text numberOfLines={isCollapsed ? collapsedLineCount : undefined}>{post.text}</Text>
            {isCollapsed && (
              <Text tone="muted" isStrong>
                {t('readMore')}
              </Text>
            )}
          </Touchable>
        }
        onComment={openPost}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  menu: { marginRight: -space.sm },
  // Makes a single line a 44-point target without moving it.
  text: { marginVertical: -10, paddingVertical: 10 },
});
