import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { guides } from '@expat/contract/guides';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { cityJson, citySummaryJson } from '../geo/index.ts';
import { photoJson } from '../media/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { buildVenueCoverJson, venueSummaryJson } from '../venues/index.ts';
import { visibleTo } from '../visibility/index.ts';
import { isGuideManagedBy, isGuideReadable } from './permissions.ts';

/** The `json_build_object` arguments of a `GuideSummary`, over the alias `g`. */
function buildSummaryFields(sql: Sql, viewerId: string): Fragment {
  return sql`
    'id', g.id, 'kind', g.kind, 'title', json_build_object('en', g.title_en, 'zh', g.title_zh), 'status', g.status,
    'cover', coalesce(${photoJson(sql, 'g.cover_id')}, (
      select ${buildVenueCoverJson(sql, viewerId)} from venues venue
      where venue.status <> 'hidden'
        and venue.id = (select venue_id from guide_venues where guide_id = g.id order by position limit 1))),
    'expert', ${memberSummaryJson(sql, 'g.expert_id')},
    'venueCount', (select count(*) from guide_venues where guide_id = g.id)`;
}

function isGuideListed(sql: Sql, viewerId: string): Fragment {
  return sql`g.status = 'visible' and ${visibleTo(sql, viewerId, { member: 'g.expert_id' })}`;
}

/** Selects the `GuideSummary` of each visible guide that meets `condition` on the alias `g`, newest first. */
export function selectGuideSummaries(sql: Sql, viewerId: string, condition: Fragment): Fragment {
  return sql`
    select json_build_object(${buildSummaryFields(sql, viewerId)}) from guides g
    where ${condition} and ${isGuideListed(sql, viewerId)}
    order by g.created_at desc, g.id desc`;
}

export function selectCityGuides(
  { sql }: Context,
  { cityId, kind, cursor, limit }: ParsedInputOf<typeof guides.listByCity>,
  viewer: Viewer,
): Fragment {
  const keyset = byTime(sql, ['g.created_at', 'g.id'], cursor);
  return pageJson(
    sql,
    limit,
    sql`
      select json_build_object(${buildSummaryFields(sql, viewer.id)}) as item, ${keyset.cursor} as cursor from guides g
      where g.city_id = ${cityId} and g.kind = ${kind} and ${keyset.isPastCursor} and ${isGuideListed(sql, viewer.id)}
      order by ${keyset.order}`,
  );
}

export function selectManagedGuides(
  { sql }: Context,
  { cursor, limit }: ParsedInputOf<typeof guides.listManaged>,
  viewer: Viewer,
): Fragment {
  const keyset = byTime(sql, ['g.created_at', 'g.id'], cursor);
  return pageJson(
    sql,
    limit,
    sql`
      select json_build_object(${buildSummaryFields(sql, viewer.id)}, 'city', ${citySummaryJson(sql, 'g.city_id')}) as item,
        ${keyset.cursor} as cursor
      from guides g
      where ${isGuideManagedBy(sql, viewer.id)} and ${isGuideReadable(sql, viewer.id)} and ${keyset.isPastCursor}
      order by ${keyset.order}`,
  );
}

export function selectGuide(
  { sql }: Context,
  { guideId }: ParsedInputOf<typeof guides.getGuide>,
  viewer: Viewer,
): Fragment {
  const entries = sql`
    select json_build_object(
      'venue', ${venueSummaryJson(sql, 'v.id', viewer.id)}, 'isClosed', v.status = 'closed',
      'note', json_build_object('en', entry.note_en, 'zh', entry.note_zh))
    from guide_venues entry join venues v on v.id = entry.venue_id
    where entry.guide_id = g.id and v.status <> 'hidden' order by entry.position`;
  return sql`
    select json_build_object(
      ${buildSummaryFields(sql, viewer.id)}, 'city', ${cityJson(sql, 'g.city_id')},
      'body', json_build_object('en', g.body_en, 'zh', g.body_zh), 'hasChosenCover', g.cover_id is not null,
      'entries', ${jsonArray(sql, entries)}, 'partnerLinks', g.partner_links,
      'updatedAt', coalesce(g.edited_at, g.created_at))
    from guides g where g.id = ${guideId} and ${isGuideReadable(sql, viewer.id)}`;
}
