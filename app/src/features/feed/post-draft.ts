import type { EventSummary } from '@expat/contract/events';
import { feed, feedLimits, isPostEmpty, postText } from '@expat/contract/feed';
import type { CitySummary } from '@expat/contract/geo';
import { members } from '@expat/contract/members';
import { points } from '@expat/contract/points';
import type { VenueSummary } from '@expat/contract/venues';
import { z } from 'zod';
import { type DraftKind, formPhoto, formVideo, isLocal } from '../../data';
import { patchListedPost } from './post-cache';

const postDraft = z.object({
  /** Set when the draft edits a published post. */
  postId: z.string().nullable(),
  text: postText,
  photos: z.array(formPhoto).max(feedLimits.postPhotos),
  video: formVideo.nullable(),
  city: z.custom<CitySummary | null>(),
  venue: z.custom<VenueSummary | null>(),
  event: z.custom<EventSummary | null>(),
});
export type PostDraft = z.input<typeof postDraft>;

export const emptyPostDraft: PostDraft = {
  postId: null,
  text: '',
  photos: [],
  video: null,
  city: null,
  venue: null,
  event: null,
};

export function createPostDraftSchema(messages: {
  postEmpty: string;
  cityRequired: string;
}): typeof postDraft {
  return postDraft
    .refine(({ text, photos, video }) => !isPostEmpty(text, video ? 1 : photos.length), {
      path: ['text'],
      error: messages.postEmpty,
    })
    .refine(({ city }) => city !== null, { path: ['city'], error: messages.cityRequired });
}

export const postDraftKind: DraftKind<PostDraft> = {
  name: 'post',
  label: { en: 'Post', zh: '动态' },
  sentText: { en: 'Your post was sent', zh: '动态已发布' },
  summarise: ({ text }) => text.trim(),
  attachments: ({ photos, video }) => (video ? [video] : photos).filter(isLocal),
  async send(api, { id, content: { postId, text, photos, video, city, venue, event } }, cache) {
    if (!city) throw new Error('A submitted post draft must have a city.');
    const content = {
      text,
      photoIds: photos.map((photo) => photo.id),
      videoId: video?.id,
      cityId: city.id,
      venueId: venue?.id,
      eventId: event?.id,
    };
    if (postId) return patchListedPost(cache, await api.call(feed.updatePost, { postId, ...content }));

    await api.call(feed.createPost, { id, ...content });
    cache.refresh(
      feed.listFollowing,
      feed.listTrending,
      feed.listByMember,
      members.getMember,
      points.getLeaderboard,
    );
  },
  refreshes: [feed.getPost],
  openComposer: (navigation, { id, content }) =>
    navigation.navigate('PostComposer', { draftId: id, ...(content.postId && { postId: content.postId }) }),
};
