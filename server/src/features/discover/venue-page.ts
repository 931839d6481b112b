import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { discover } from '@expat/contract/discover';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { precompileRead, type Viewer } from '../../platform/http/route.ts';
import { buildVenueAddressJson } from '../maps/index.ts';
import { isRequestedVenue, selectReviewPage } from '../reviews/index.ts';
import { buildPartnerLinksJson, buildProvenance, venueSummaryJson } from '../venues/index.ts';
import { visibleTo } from '../visibility/index.ts';
import { buildEventsRail, buildGuidesRail, buildStoriesRail, selectTaggedStoryIds } from './rails.ts';

const embeddedReviewCount = 10;

/** The newest review photos of the venue aliased `v`. */
function buildGalleryJson(sql: Sql, viewerId: string): Fragment {
  return jsonArray(
    sql,
    sql`
      select json_array_elements(r.photos_json) from reviews r
      where r.venue_id = v.id and r.photos <> '{}' and r.status = 'visible'
        and ${visibleTo(sql, viewerId, { member: 'r.author_id' })}
      order by r.created_at desc, r.id desc limit 10`,
  );
}

function buildVenuePage(
  ctx: Context,
  { venueId, lang }: ParsedInputOf<typeof discover.getVenuePage>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  const listsVenue = sql`g.id = any(array(select guide_id from guide_venues where venue_id = v.id))`;
  return sql`
    select json_build_object(
      'venue', ${venueSummaryJson(sql, 'v.id', viewer.id)}, 'address', ${buildVenueAddressJson(sql, 'v.id')},
      'hours', v.hours, 'partnerLinks', ${buildPartnerLinksJson(sql, 'v')}, 'status', v.status,
      'provenance', ${buildProvenance(sql)},
      'stats', (select stats from venue_review_stats where venue_id = v.id),
      'gallery', ${buildGalleryJson(sql, viewer.id)},
      'hasOwnReview', exists (select from reviews where author_id = ${viewer.id} and venue_id = v.id),
      'reviews', (${selectReviewPage(sql, viewer.id, sql`v.id`, { lang, limit: embeddedReviewCount })}),
      'events', ${buildEventsRail(ctx, viewer.id, sql`e.venue_id = v.id`)},
      'guides', ${buildGuidesRail(sql, viewer.id, listsVenue)},
      'stories', ${buildStoriesRail(sql, selectTaggedStoryIds(sql, viewer.id, sql`tag.venue_id = v.id`))})
    from venues v where ${isRequestedVenue(sql, venueId, viewer.id)}`;
}

export const selectVenuePage = precompileRead(buildVenuePage, ['venueId']);
