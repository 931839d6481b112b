import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../platform/db/connection.ts';
import { buildPartnerLinksJson } from '../venues/index.ts';
import { type ImportSummary, recordSkip } from './import-summary.ts';
import { type ResolvedVenue, resolveVenueIds } from './match-venues.ts';
import type { ImportedFields, ImportedVenue } from './parse-record.ts';

interface BatchDiff {
  changedVenues: ResolvedVenue[];
  /** The venues whose city changes. */
  movedIds: string[];
}

interface StoredVenue extends ImportedFields {
  id: string;
  osmId: string | null;
  isProtected: boolean;
}

/** Records the IDs of this import in `imported_venues`, and returns the venues whose ID was not there yet. */
async function removeRepeats(
  tx: Transaction,
  venues: ResolvedVenue[],
  summary: ImportSummary,
): Promise<ResolvedVenue[]> {
  const rows = await tx<{ id: string }[]>`
    insert into imported_venues
    select unnest(${venues.map(({ id }) => id)}::uuid[]), unnest(${venues.map(({ fields }) => fields.cityId)}::integer[])
    on conflict do nothing returning id`;
  const newIds = new Set(rows.map(({ id }) => id));
  const distinctVenues: ResolvedVenue[] = [];
  for (const venue of venues) {
    if (newIds.delete(venue.id)) distinctVenues.push(venue);
    else recordSkip(summary, venue.location, { message: 'same venue as an earlier row' });
  }
  return distinctVenues;
}

async function loadStoredVenues(tx: Transaction, ids: string[]): Promise<Map<string, StoredVenue>> {
  const rows = await tx<StoredVenue[]>`
    select id, osm_id, name_en, name_zh, name_local, address_en, address_local, phone, hours, lat, lng, city_id,
      category, cuisines, price_level, ${buildPartnerLinksJson(tx, 'v')} as links,
      verified_at is not null or status <> 'visible' or source <> 'import' as is_protected
    from venues v where id = any(${ids}::uuid[])`;
  return new Map(rows.map((row) => [row.id, row]));
}

function isSameValue(imported: unknown, stored: unknown): boolean {
  if (Array.isArray(imported) && Array.isArray(stored))
    return isDeepStrictEqual(new Set(imported), new Set(stored));
  return imported === (typeof stored === 'string' ? stored.normalize('NFC') : stored);
}

/** The fields that the file states and that differ. A sparse file therefore erases nothing. */
function findChanges({ fields }: ImportedVenue, stored: StoredVenue): Partial<ImportedFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== null && !isSameValue(value, stored[name as keyof ImportedFields]),
    ),
  );
}

/** Compares `batch` with the stored venues, counts the outcomes in `summary`, and returns what to write. */
export async function diffBatch(
  tx: Transaction,
  batch: ImportedVenue[],
  summary: ImportSummary,
): Promise<BatchDiff> {
  const venues = await removeRepeats(tx, await resolveVenueIds(tx, batch), summary);
  const storedVenues = await loadStoredVenues(
    tx,
    venues.map(({ id }) => id),
  );
  const changedVenues: ResolvedVenue[] = [];
  const movedIds: string[] = [];

  for (const venue of venues) {
    const stored = storedVenues.get(venue.id);
    if (!stored) {
      summary.addedCount++;
      changedVenues.push(venue);
      continue;
    }
    const { id, osmId, isProtected, ...storedFields } = stored;
    const changes = findChanges(venue, stored);
    if (Object.keys(changes).length === 0) {
      summary.unchangedCount++;
    } else if (isProtected) {
      recordSkip(summary, venue.location, {
        message: 'differs from a venue that an editor or member maintains',
      });
    } else {
      summary.updatedCount++;
      changedVenues.push({ ...venue, osmId: osmId ?? venue.osmId, fields: { ...storedFields, ...changes } });
      if (changes.cityId) movedIds.push(id);
    }
  }

  return { changedVenues, movedIds };
}
