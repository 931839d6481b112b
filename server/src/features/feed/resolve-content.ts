import type { feedContract, PostContent } from '@expat/contract/feed';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';
import { attachMedia } from '../media/index.ts';
import { selectCurrentVenueId } from '../venues/index.ts';
import { isHiddenText } from '../visibility/index.ts';

export interface ResolvedContent {
  venueId: string | null;
  cityId: number;
  errorCode: keyof typeof feedContract.errors | null;
}

/** Selects one `ResolvedContent` row. A draft may name a venue that was merged while it waited. */
export function selectResolvedContent(
  sql: Sql,
  postId: string,
  authorId: string,
  content: PostContent,
): Fragment {
  return sql`
    select venue.id as venue_id,
      coalesce(venue.city_id, (select city_id from events where id = ${content.eventId}), ${content.cityId}) as city_id,
      case
        when input.venue_id is not null and venue.id is null then 'post_venue_unavailable'
        when ${isHiddenText(sql, { id: postId, authorId }, content.text)} then 'post_text_hidden'
      end as error_code
    from (select ${content.venueId}::uuid as venue_id) input
    left join venues venue on venue.status <> 'hidden'
      and venue.id = (${content.venueId ? selectCurrentVenueId(sql, content.venueId) : sql`null`})`;
}

export function attachPostMedia(
  tx: Transaction,
  postId: string,
  authorId: string,
  { photoIds, videoId }: PostContent,
): Promise<void> {
  return attachMedia(tx, {
    ownerId: authorId,
    holderId: postId,
    photoIds,
    videoIds: videoId ? [videoId] : [],
  });
}
