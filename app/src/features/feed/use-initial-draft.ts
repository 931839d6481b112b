import { events } from '@expat/contract/events';
import { feed, type Post } from '@expat/contract/feed';
import { venues } from '@expat/contract/venues';
import { type Loadable, useApiQuery, useIsOnline, usePagedQuery } from '../../data';
import { useCity } from '../geo';
import { emptyPostDraft, type PostDraft } from './post-draft';

export interface PostComposerParams {
  postId?: string;
  venueId?: string;
  eventId?: string;
  draftId?: string;
}

function convertToDraft({ id, text, photos, video, city, venue, event }: Post): PostDraft {
  return { postId: id, text, photos, video, city, venue, event };
}

/** The composer's content before any change: the post to edit, or a new post with the requested tags. */
export function useInitialDraft({ postId, eventId, ...params }: PostComposerParams): Loadable<PostDraft> {
  const isOnline = useIsOnline();
  const { city, isDetecting } = useCity();
  const postQuery = usePagedQuery(feed.getPost, postId ? { postId } : null, { offline: true });
  const eventQuery = useApiQuery(events.getEvent, eventId ? { eventId } : null);
  const event = eventQuery.data ?? null;
  const venueId = params.venueId ?? event?.venue.id;
  const venueQuery = useApiQuery(venues.get, venueId ? { venueId } : null);
  const venue = venueQuery.data ?? null;

  if (postId) return { ...postQuery, data: postQuery.firstPage && convertToDraft(postQuery.firstPage.post) };

  // A tag that fails to load is omitted, so that composing works offline.
  const isLoading =
    (isDetecting && isOnline) ||
    (eventId && !event && !eventQuery.error) ||
    (venueId && !venue && !venueQuery.error);
  const draft = { ...emptyPostDraft, city: venue?.city ?? city, venue, event };
  return { data: isLoading ? undefined : draft, error: null, reload: venueQuery.reload };
}
