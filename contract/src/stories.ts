import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { line } from './core/text.ts';
import { photo, video } from './media.ts';
import { memberSummary } from './profiles.ts';
import { block, bodyLimits } from './story-body/blocks.ts';
import { venueSummary } from './venues.ts';

export const storyLimits = { titleCharacters: 80, venueCount: 10, newStoriesPerDay: 30 } as const;

/** A story as shown on a card. Only its author sees one that is not `published`. */
export const storySummary = z.object({
  id,
  title: z.string(),
  excerpt: z.string(),
  /** The chosen cover, or else the first photo. */
  cover: photo.nullable(),
  author: memberSummary,
  state: z.enum(['draft', 'published', 'hidden']),
  readingMinutes: z.int(),
  hasVideo: z.boolean(),
  publishedAt: instant.nullable(),
});
export type StorySummary = z.infer<typeof storySummary>;

const story = storySummary.extend({
  hasChosenCover: z.boolean(),
  blocks: z.array(block),
  photos: z.array(photo),
  videos: z.array(video),
  venues: z.array(venueSummary),
  isFollowingAuthor: z.boolean(),
  tipCount: z.int(),
  /** Null for everyone but the author. */
  tipTotalFen: z.int().nullable(),
  editedAt: instant.nullable(),
});
export type Story = z.infer<typeof story>;

export const storyContent = z.object({
  title: line({ max: storyLimits.titleCharacters }),
  /** Inline media is `<img data-media-id>` or `<video data-media-id>`, naming one of the author's uploads. */
  bodyHtml: z.string().max(bodyLimits.htmlBytes),
  coverId: id.nullable().default(null),
  venueIds: z.array(id).max(storyLimits.venueCount).default([]),
  /** False saves a draft. A story that has been published never returns to being a draft. */
  publish: z.boolean(),
});
export type StoryContent = z.infer<typeof storyContent>;

/** A draft may lack a title, but a published story may not. */
export const publishedTitle = line({ min: 1, max: storyLimits.titleCharacters });

const storyPage = pageOf(storySummary);

export const stories = {
  listLatest: endpoint({
    method: 'GET',
    path: '/stories',
    summary: 'Published stories, newest first',
    access: 'member',
    input: z.object(paging),
    output: storyPage,
  }),
  listByMember: endpoint({
    method: 'GET',
    path: '/members/:memberId/stories',
    summary: "A member's published stories, newest first",
    access: 'member',
    input: z.object({ memberId: id, ...paging }),
    output: storyPage,
  }),
  listDrafts: endpoint({
    method: 'GET',
    path: '/story-drafts',
    summary: "The caller's drafts, most recently saved first",
    access: 'member',
    input: z.object(paging),
    output: storyPage,
  }),
  getStory: endpoint({
    method: 'GET',
    path: '/stories/:storyId',
    summary: 'A story with its body, media and tagged venues',
    access: 'member',
    input: z.object({ storyId: id }),
    output: story,
  }),
  createStory: endpoint({
    method: 'POST',
    path: '/stories',
    summary: 'Save a new story as a draft, or publish it',
    access: 'member',
    input: storyContent.extend({ id }),
    output: noContent,
  }),
  updateStory: endpoint({
    method: 'PUT',
    path: '/stories/:storyId',
    summary: "Replace the caller's story. Repeating a `revisionId` changes nothing",
    access: 'member',
    input: storyContent.extend({ storyId: id, revisionId: id }),
    output: noContent,
  }),
  deleteStory: endpoint({
    method: 'DELETE',
    path: '/stories/:storyId',
    summary: "Delete the caller's story with its media and points. Its tips remain",
    access: 'member',
    input: z.object({ storyId: id }),
    output: noContent,
  }),
};

export const storiesContract = {
  endpoints: stories,
  errors: {
    story_incomplete: 422,
    story_too_long: 413,
    too_many_story_media: 422,
    story_media_missing: 422,
    story_text_hidden: 422,
  },
  events: {},
} satisfies FeatureContract;
