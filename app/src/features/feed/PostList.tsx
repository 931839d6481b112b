import type { Post } from '@expat/contract/feed';
import type { ReactNode } from 'react';
import type { LoadablePages } from '../../data';
import { Card, Column, PagedList, radius, Row, Skeleton } from '../../ui';
import { PostCard } from './PostCard';

interface PostListProps<Item extends Post> {
  query: LoadablePages<Item>;
  header?: ReactNode;
  empty: ReactNode;
  renderHeading?: (post: Item, index: number) => ReactNode;
}

export function PostList<Item extends Post>({ renderHeading, ...list }: PostListProps<Item>): ReactNode {
  return (
    <PagedList
      {...list}
      keyOf={({ id }) => id}
      renderItem={(post, index) => (
        <>
          {renderHeading?.(post, index)}
          <PostCard post={post} />
        </>
      )}
      estimatedHeight={320}
      skeleton={
        <Column gap="md">
          <PostSkeleton />
          <PostSkeleton />
        </Column>
      }
    />
  );
}

export function PostSkeleton(): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={40} height={40} borderRadius={radius.round} />
        <Skeleton width="45%" height={16} />
      </Row>
      <Skeleton height={14} />
      <Skeleton width="70%" height={14} />
      <Skeleton aspectRatio={3 / 2} />
    </Card>
  );
}
