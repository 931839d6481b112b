import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { reviews } from '@expat/contract/reviews';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { venueSummaryJson } from '../venues/index.ts';
import { visibleTo } from '../visibility/index.ts';
import { selectVisitMark } from './author-marks.ts';
import { isRequestedVenue } from './readable-venue.ts';
import { buildReviewJson } from './review-json.ts';

const reviewColumns = { member: 'r.author_id', status: 'r.status' };

type VenueReviewsInput = ParsedInputOf<typeof reviews.listByVenue>;

/** Selects a `Page<Review>` of the venue whose id is the SQL expression `venueId`. */
export function selectReviewPage(
  sql: Sql,
  viewerId: string,
  venueId: Fragment,
  { lang, cursor, limit }: Omit<VenueReviewsInput, 'venueId'>,
): Fragment {
  const keyset = byTime(sql, ['r.created_at', 'r.id'], cursor);
  return pageJson(
    sql,
    limit,
    sql`
      select ${buildReviewJson(sql, 'r')} as item, ${keyset.cursor} as cursor
      from reviews r
      where r.venue_id = ${venueId} ${lang ? sql`and r.lang = ${lang}` : sql``}
        and ${keyset.isPastCursor} and ${visibleTo(sql, viewerId, reviewColumns)}
      order by ${keyset.order}`,
  );
}

export function selectVenueReviews({ sql }: Context, input: VenueReviewsInput, viewer: Viewer): Fragment {
  const venueId = sql`(select v.id from venues v where ${isRequestedVenue(sql, input.venueId, viewer.id)})`;
  return selectReviewPage(sql, viewer.id, venueId, input);
}

export function selectMemberReviews(
  { sql }: Context,
  { memberId, cursor, limit }: ParsedInputOf<typeof reviews.listByMember>,
  viewer: Viewer,
): Fragment {
  const keyset = byTime(sql, ['r.created_at', 'r.id'], cursor);
  return pageJson(
    sql,
    limit,
    sql`
      select json_build_object(
          'review', ${buildReviewJson(sql, 'r')}, 'venue', ${venueSummaryJson(sql, 'r.venue_id', viewer.id)}) as item,
        ${keyset.cursor} as cursor
      from reviews r
      where r.author_id = ${memberId} and ${keyset.isPastCursor} and ${visibleTo(sql, viewer.id, reviewColumns)}
        and (r.author_id = ${viewer.id} or (select status from venues where id = r.venue_id) <> 'hidden')
      order by ${keyset.order}`,
  );
}

export function selectOwnReview(
  { sql }: Context,
  { venueId }: ParsedInputOf<typeof reviews.getOwnReview>,
  viewer: Viewer,
): Fragment {
  return sql`
    select json_build_object(
      'venue', ${venueSummaryJson(sql, 'v.id', viewer.id)},
      'review', (select ${buildReviewJson(sql, 'r')} from reviews r where r.venue_id = v.id and r.author_id = ${viewer.id}),
      'visitMark', ${selectVisitMark(sql, viewer.id)})
    from venues v where ${isRequestedVenue(sql, venueId, viewer.id)}`;
}
