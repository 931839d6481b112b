import { feed } from '@expat/contract/feed';
import type { Feature } from '../../platform/feature.ts';
import { action, precompiledRead, read, write } from '../../platform/http/route.ts';
import { deletePost, updatePost } from './change-post.ts';
import { createComment, deleteComment, updateComment } from './comments.ts';
import { createPost } from './create-post.ts';
import { selectFollowingFeed } from './following-feed.ts';
import { setLiked } from './likes.ts';
import { selectMemberPosts, selectPostWithComments } from './post-queries.ts';
import { selectTrendingFeed } from './trending-feed.ts';

export const feedFeature: Feature = {
  routes: [
    precompiledRead(feed.listFollowing, selectFollowingFeed),
    read(feed.listTrending, selectTrendingFeed),
    read(feed.listByMember, selectMemberPosts),
    read(feed.getPost, selectPostWithComments),
    write(feed.createPost, createPost),
    action(feed.updatePost, updatePost),
    action(feed.deletePost, deletePost),
    write(feed.setLiked, setLiked),
    action(feed.createComment, createComment),
    action(feed.updateComment, updateComment),
    action(feed.deleteComment, deleteComment),
  ],
};
