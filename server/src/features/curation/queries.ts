import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { curation } from '@expat/contract/curation';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { buildPartnerLinksJson, buildVenueWithCityJson, selectCurrentVenueId } from '../venues/index.ts';

/** A condition on `venues v`. */
export function isAwaitingVerification(sql: Sql): Fragment {
  return sql`v.source = 'member' and v.verified_at is null and v.status = 'visible'`;
}

export function selectQueuePage(
  { sql }: Context,
  { cursor, limit }: ParsedInputOf<typeof curation.listQueue>,
  editor: Viewer,
): Fragment {
  const keyset = byTime(sql, ['v.created_at', 'v.id'], cursor, 'oldestFirst');
  return pageJson(
    sql,
    limit,
    sql`
      select ${keyset.cursor} as cursor, json_build_object(
        'venue', ${buildVenueWithCityJson(sql, 'v.id', editor.id)}, 'address', coalesce(v.address_local, v.address_en),
        'addedBy', ${memberSummaryJson(sql, 'v.added_by')}, 'createdAt', v.created_at) as item
      from venues v
      where ${isAwaitingVerification(sql)} and ${keyset.isPastCursor}
      order by ${keyset.order}`,
  );
}

export function selectEditableVenue(
  { sql }: Context,
  { venueId }: { venueId: string },
  editor: Viewer,
): Fragment {
  return sql`
    select json_build_object(
      'venue', ${buildVenueWithCityJson(sql, 'v.id', editor.id)}, 'status', v.status, 'isVerified', v.verified_at is not null,
      'fields', json_build_object(
        'nameEn', coalesce(v.name_en, ''), 'nameZh', coalesce(v.name_zh, ''), 'nameLocal', coalesce(v.name_local, ''),
        'position', json_build_object('lat', v.lat, 'lng', v.lng), 'category', v.category, 'cuisines', v.cuisines,
        'priceLevel', v.price_level, 'addressEn', coalesce(v.address_en, ''),
        'addressLocal', coalesce(v.address_local, ''), 'phone', coalesce(v.phone, ''), 'hours', coalesce(v.hours, ''),
        'partnerLinks', ${buildPartnerLinksJson(sql, 'v')}))
    from venues v where v.id = ${selectCurrentVenueId(sql, venueId)}`;
}
