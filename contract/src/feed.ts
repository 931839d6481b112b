import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { pageOf, pageSize, paging } from './core/paging.ts';
import { text } from './core/text.ts';
import { eventSummary } from './events.ts';
import { followListItem } from './follows.ts';
import { cityId, citySummary } from './geo.ts';
import { photo, video } from './media.ts';
import { memberSummary } from './profiles.ts';
import { venueSummary } from './venues.ts';

export const feedLimits = {
  postCharacters: 2000,
  postPhotos: 9,
  commentCharacters: 500,
  trendingPosts: 100,
} as const;

const authoredText = z.object({
  id,
  author: memberSummary,
  text: z.string(),
  /** Hidden by moderation. Only the author receives such an item. */
  isHidden: z.boolean(),
  editedAt: instant.nullable(),
  createdAt: instant,
});

export const post = authoredText.extend({
  photos: z.array(photo),
  video: video.nullable(),
  venue: venueSummary.nullable(),
  event: eventSummary.nullable(),
  city: citySummary,
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
});
export type Post = z.infer<typeof post>;
export type Comment = z.infer<typeof authoredText>;

export const postText = text({ max: feedLimits.postCharacters });
export const commentText = text({ min: 1, max: feedLimits.commentCharacters });

const nonEmptyPostText = text({ min: 1, max: feedLimits.postCharacters });

/** A post needs visible text or at least one photo or video. */
export function isPostEmpty(value: string, mediaCount: number): boolean {
  return mediaCount === 0 && nonEmptyPostText.safeParse(value).error?.issues[0]?.code === 'too_small';
}

/** A tagged venue or event determines the city, and `cityId` is then ignored. */
const postContent = z
  .object({
    text: postText,
    photoIds: z
      .array(id)
      .max(feedLimits.postPhotos)
      .refine((ids) => new Set(ids).size === ids.length, 'photoIds must be distinct')
      .default([]),
    videoId: id.nullable().default(null),
    venueId: id.nullable().default(null),
    eventId: id.nullable().default(null),
    cityId,
  })
  .refine(({ photoIds, videoId }) => !videoId || photoIds.length === 0, {
    path: ['videoId'],
    error: 'videoId and photoIds are mutually exclusive',
  })
  .refine((content) => !isPostEmpty(content.text, content.videoId ? 1 : content.photoIds.length), {
    path: ['text'],
    error: 'text is required without photoIds or videoId',
  });
export type PostContent = z.output<typeof postContent>;

/** The ranking as of the first page, then `~`, then an index into that ranking or a time cursor after it. */
const trendingCursor = z
  .string()
  .max(feedLimits.trendingPosts * 16 + 100)
  .regex(/^(\d{1,15}(\.\d{1,15})*)?~[^~]+$/)
  .refine((cursor) => /~\d{1,3}$/.test(cursor) || paging.cursor.safeParse(cursor.split('~')[1]).success);

export const feed = {
  listFollowing: endpoint({
    method: 'GET',
    path: '/feed/following',
    summary: 'Posts by the caller and the members they follow, newest first',
    access: 'member',
    input: z.object(paging),
    /** `suggestedExperts` is filled on the first page, for a caller who follows few members. */
    output: pageOf(post).extend({ suggestedExperts: z.array(followListItem) }),
  }),
  listTrending: endpoint({
    method: 'GET',
    path: '/feed/trending',
    summary: 'Trending posts of a city or, without cityId, worldwide; then the other posts, newest first',
    access: 'member',
    input: z.object({ cityId: cityId.optional(), cursor: trendingCursor.optional(), limit: pageSize }),
    output: pageOf(post.extend({ isTrending: z.boolean() })),
  }),
  listByMember: endpoint({
    method: 'GET',
    path: '/members/:memberId/posts',
    summary: 'A member’s posts, newest first',
    access: 'member',
    input: z.object({ memberId: id, ...paging }),
    output: pageOf(post),
  }),
  getPost: endpoint({
    method: 'GET',
    path: '/posts/:postId',
    summary: 'A post with a page of its comments, oldest first',
    access: 'member',
    input: z.object({ postId: id, ...paging }),
    output: pageOf(authoredText).extend({ post, isFollowingAuthor: z.boolean() }),
  }),
  createPost: endpoint({
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post. Repeating an id changes nothing',
    access: 'member',
    input: postContent.safeExtend({ id }),
    output: noContent,
  }),
  updatePost: endpoint({
    method: 'PUT',
    path: '/posts/:postId',
    summary: 'Replace the content of the caller’s post',
    access: 'member',
    input: postContent.safeExtend({ postId: id }),
    output: post,
  }),
  deletePost: endpoint({
    method: 'DELETE',
    path: '/posts/:postId',
    summary: 'Delete the caller’s post with its media, likes, comments and points',
    access: 'member',
    input: z.object({ postId: id }),
    output: noContent,
  }),
  setLiked: endpoint({
    method: 'PUT',
    path: '/posts/:postId/like',
    summary: 'Like a post, or remove the like',
    access: 'member',
    input: z.object({ postId: id, isLiked: z.boolean() }),
    output: noContent,
  }),
  createComment: endpoint({
    method: 'POST',
    path: '/posts/:postId/comments',
    summary: 'Comment on a post. Repeating an id changes nothing',
    access: 'member',
    input: z.object({ id, postId: id, text: commentText }),
    output: noContent,
  }),
  updateComment: endpoint({
    method: 'PUT',
    path: '/comments/:commentId',
    summary: 'Replace the text of the caller’s comment',
    access: 'member',
    input: z.object({ commentId: id, text: commentText }),
    output: noContent,
  }),
  deleteComment: endpoint({
    method: 'DELETE',
    path: '/comments/:commentId',
    summary: 'Delete the caller’s comment, or a comment on the caller’s post',
    access: 'member',
    input: z.object({ commentId: id }),
    output: noContent,
  }),
};

export const feedContract = {
  endpoints: feed,
  errors: { post_venue_unavailable: 422, post_text_hidden: 422 },
  events: {},
} satisfies FeatureContract;
