import type postgres from 'postgres';
import type { Transaction } from '../../platform/db/connection.ts';
import { buildPartnerColumns, buildVenueRow } from '../venues/index.ts';
import type { ResolvedVenue } from './match-venues.ts';

export type ImportRow = postgres.Row;

export function buildImportRows(tx: Transaction, venues: ResolvedVenue[], now: Date): ImportRow[] {
  return venues.map(({ id, osmId, isClosed, isVerified, fields: { links, category, cuisines, ...fields } }) =>
    buildVenueRow({
      id,
      osmId,
      ...fields,
      category: category ?? 'other',
      cuisines: cuisines ?? [],
      ...buildPartnerColumns(tx, links ?? []),
      source: 'import',
      status: isClosed ? 'closed' : 'visible',
      verifiedAt: isVerified ? now : null,
      createdAt: now,
    }),
  );
}

export async function upsertVenues(tx: Transaction, rows: ImportRow[]): Promise<void> {
  if (rows.length === 0) return;
  // The WHERE clause protects a venue that an editor changed after the import read it.
  await tx`
    insert into venues ${tx(rows)}
    on conflict (id) do update set
      osm_id = excluded.osm_id, name_en = excluded.name_en, name_zh = excluded.name_zh,
      name_local = excluded.name_local, name_pinyin = excluded.name_pinyin, city_id = excluded.city_id,
      lat = excluded.lat, lng = excluded.lng, category = excluded.category, cuisines = excluded.cuisines,
      price_level = excluded.price_level, address_en = excluded.address_en, address_local = excluded.address_local,
      phone = excluded.phone, hours = excluded.hours, reservation_url = excluded.reservation_url,
      delivery_url = excluded.delivery_url, partner_links = excluded.partner_links,
      search_words = excluded.search_words, search_keys = excluded.search_keys
    where venues.verified_at is null and venues.status = 'visible'`;
}
