export { movePostsToVenue } from './change-post.ts';
export { setCommentHidden, setPostHidden } from './hide.ts';
export { selectMemberPosts } from './post-queries.ts';
export { feedFeature } from './routes.ts';
