import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { measureDistance, type Position } from '@expat/contract/geo';
import type { search } from '@expat/contract/search';
import type { VenueWithCity } from '@expat/contract/venues';
import type { Context } from '../../platform/context.ts';
import { fetchJson, jsonArray } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { convertToSyllables, splitSearchWords } from '../../platform/search-text.ts';
import { roundPosition } from '../geo/index.ts';
import { buildVenueWithCityJson } from '../venues/index.ts';

const neighbourCount = 300;
const maxResultCount = 5;
const maxDistanceMetres = 1000;
/** Within this distance a venue is listed whatever its name, which may be in the other language. */
const sameBuildingMetres = 40;
const minSimilarity = 0.6;

/** The letter pairs of a name, with Chinese in pinyin, so that "Haidilao" resembles 海底捞. */
function collectBigrams(name: string): Set<string> {
  const letters = convertToSyllables(splitSearchWords(name)).join('');
  return new Set(Array.from({ length: letters.length - 1 }, (_, index) => letters.slice(index, index + 2)));
}

/** The overlap coefficient, from 0 to 1. The floor of 3 keeps a very short name from matching by chance. */
function measureSimilarity(a: Set<string>, b: Set<string>): number {
  return a.intersection(b).size / Math.max(3, Math.min(a.size, b.size));
}

export async function findDuplicates(
  { sql }: Context,
  { name, excludedVenueId, ...position }: ParsedInputOf<typeof search.findDuplicates>,
  viewer: Viewer,
): Promise<VenueWithCity[]> {
  const { lat, lng } = roundPosition(position);
  const neighbours = await sql<(Position & { id: string; names: string[] })[]>`
    select id, lat, lng, array_remove(array[name_en, name_zh, name_local], null) as names from venues
    where status = 'visible' and id is distinct from ${excludedVenueId ?? null}
    order by point(lng, lat) <-> point(${lng}::float8, ${lat}::float8) limit ${neighbourCount}`;

  const bigrams = collectBigrams(name);
  const ids = neighbours
    .map((venue) => ({ ...venue, distance: measureDistance(position, venue) }))
    .filter(({ distance }) => distance <= maxDistanceMetres)
    .map((venue) => ({
      ...venue,
      similarity: Math.max(...venue.names.map((other) => measureSimilarity(bigrams, collectBigrams(other)))),
    }))
    .filter(({ distance, similarity }) => similarity >= minSimilarity || distance <= sameBuildingMetres)
    .sort((a, b) => b.similarity - a.similarity || a.distance - b.distance)
    .slice(0, maxResultCount)
    .map(({ id }) => id);

  return fetchJson(
    sql,
    jsonArray(
      sql,
      sql`select ${buildVenueWithCityJson(sql, 'result.id', viewer.id)} from unnest(${ids}::uuid[]) result (id)`,
    ),
  );
}
