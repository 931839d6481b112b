import type { OutputOf } from '@expat/contract/core/endpoint';
import { feed, type Post } from '@expat/contract/feed';
import { members } from '@expat/contract/members';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Cache } from '../../data';
import { keyOf } from '../../data/queries/keys';

type PostListUpdate = <Item extends Post>(posts: Item[]) => Item[];

/** Lists are patched instead of refetched, which would request every loaded page and could reorder Trending. */
function updatePostLists(cache: Cache, update: PostListUpdate): void {
  cache.updatePages(feed.listFollowing, update);
  cache.updatePages(feed.listTrending, update);
  cache.updatePages(feed.listByMember, update);
  cache.update(members.getMember, (page) => ({
    ...page,
    posts: { ...page.posts, items: update(page.posts.items) },
  }));
}

export function patchListedPost(cache: Cache, patch: Partial<Post> & Pick<Post, 'id'>): void {
  updatePostLists(cache, (posts) =>
    posts.map((post) => (post.id === patch.id ? { ...post, ...patch } : post)),
  );
}

export function removeListedPost(cache: Cache, postId: string): void {
  updatePostLists(cache, (posts) => posts.filter(({ id }) => id !== postId));
}

/** Patches the post of the post screen, which every page of its comments carries. */
export function patchOpenedPost(queryClient: QueryClient, patch: Partial<Post> & Pick<Post, 'id'>): void {
  queryClient.setQueryData<InfiniteData<OutputOf<typeof feed.getPost>>>(
    keyOf(feed.getPost, { postId: patch.id }),
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, post: { ...page.post, ...patch } })) },
  );
}
