import { hash } from 'node:crypto';
import type { Transaction } from '../../platform/db/connection.ts';
import type { ImportedVenue } from './parse-record.ts';

export type ResolvedVenue = ImportedVenue & { id: string };

/** About 1 km. A node and a way can share a number, so an ID without its type matches only this close. */
const sameObjectDegrees = 0.01;
/** About 25 m, which allows for coordinates rounded to four decimal places. */
const sameVenueDegrees = 0.00025;

/** A name-based UUID (version 8), which still finds the venue after an editor has renamed or moved it. */
function deriveVenueId({ osmId, fields }: ImportedVenue): string {
  const name = fields.nameZh ?? fields.nameLocal ?? fields.nameEn;
  const identity = osmId?.includes('/')
    ? osmId
    : [osmId ?? name?.toLowerCase(), fields.lat.toFixed(5), fields.lng.toFixed(5)].join();
  return hash('sha256', identity).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * The venue ID of each element of `venues`: an existing venue with the same ID, else the same OpenStreetMap
 * object, else the same name at the same position. Without a match it is the ID for a new venue.
 */
export async function resolveVenueIds(tx: Transaction, venues: ImportedVenue[]): Promise<ResolvedVenue[]> {
  const keys = venues.map((venue) => ({
    id: venue.id ?? deriveVenueId(venue),
    has_own_id: venue.id !== null,
    osm_id: venue.osmId,
    names: [venue.fields.nameEn, venue.fields.nameZh, venue.fields.nameLocal].filter(Boolean),
    position: `(${venue.fields.lng},${venue.fields.lat})`,
  }));
  const margin = tx`point(${sameVenueDegrees}::float8, ${sameVenueDegrees}::float8)`;
  const rows = await tx<{ id: string }[]>`
    select coalesce(
      (select v.id from venues v where v.id = k.id),
      (select v.id from venues v
        where v.osm_id is not null and split_part(v.osm_id, '/', -1) = split_part(k.osm_id, '/', -1)
          and case when v.osm_id like '%/%' and k.osm_id like '%/%' then v.osm_id = k.osm_id
            else point(v.lng, v.lat) <-> k.position < ${sameObjectDegrees} end
        limit 1),
      (select v.id from venues v
        where not k.has_own_id and point(v.lng, v.lat) <@ box(k.position - ${margin}, k.position + ${margin})
          and (v.osm_id is null or k.osm_id is null) and array[v.name_en, v.name_zh, v.name_local] && k.names
        limit 1),
      k.id) as id
    from json_to_recordset(${tx.json(keys)}::json)
      as k (id uuid, has_own_id boolean, osm_id text, names text[], position point)`;
  return venues.map((venue, index) => ({ ...venue, id: rows[index]?.id ?? '' }));
}
