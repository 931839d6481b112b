import { buildVenueRow, splitPartnerLinks } from '../venues/index.ts';
import type { ResolvedVenue } from './match-venues.ts';

function buildImportRow({ id, osmId, isClosed, isVerified, fields }: ResolvedVenue): object {
  const { links, category, cuisines, ...otherFields } = fields;
  return buildVenueRow({
    id,
    osmId,
    isClosed,
    isVerified,
    category: category ?? 'other',
    cuisines: cuisines ?? [],
    ...otherFields,
    ...splitPartnerLinks(links ?? []),
  });
}

/** The rows of `venues`, with their pinyin and search columns, as JSON. Nulls are omitted, so that PostgreSQL parses less. */
export default function serialiseImportRows(venues: ResolvedVenue[]): string {
  return JSON.stringify(venues.map(buildImportRow), (_key, value: unknown) => value ?? undefined);
}
