import { type City, measureDistance, type Position } from '@expat/contract/geo';
import type { Sql } from '../../platform/db/connection.ts';
import { createLazyValue } from '../../platform/lazy.ts';
import { metresPerDegree } from './distance-sql.ts';

interface CityArea extends Position {
  population: number;
}

interface RegionCity extends CityArea {
  city: City;
}

/** Resolves to undefined on the open sea and in a region without cities. */
export type CityLocator = (position: Position, regionCode?: string) => Promise<City | undefined>;

const maxRadiusMetres = 70_000;

const getCountryCoder = createLazyValue(() => import('@rapideditor/country-coder'));

/** The distance from `position` to the centre of `city` in city radii. A city's area grows with its population. */
function measureRelativeDistance(position: Position, city: CityArea): number {
  const radiusMetres = Math.min(maxRadiusMetres, 15 * Math.sqrt(Math.max(1, city.population)));
  return measureDistance(position, city) / radiusMetres;
}

export function isWithinCity(position: Position, city: CityArea): boolean {
  return measureRelativeDistance(position, city) <= 1;
}

function findMinimum<Item>(items: Item[], getValue: (item: Item) => number): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

async function loadRegionCities(sql: Sql, regionCode: string): Promise<RegionCity[]> {
  const rows = await sql<(City & CityArea)[]>`
    select id, name_en, name_zh, region_code, time_zone, lat, lng, population
    from cities where region_code = ${regionCode}`;
  return Array.from(rows, ({ population, ...city }) => ({ lat: city.lat, lng: city.lng, population, city }));
}

/**
 * Finds a position's region, then the city there whose radius covers the position best, else the nearest one.
 * The locator caches each region's cities for as long as it is referenced.
 */
export function createCityLocator(sql: Sql): CityLocator {
  const regionCache = new Map<string, RegionCity[]>();
  const nearbyCache = new Map<string, RegionCity[]>();

  return async (position, knownRegionCode) => {
    const regionCode =
      knownRegionCode ??
      (await getCountryCoder()).iso1A2Code([position.lng, position.lat], { level: 'territory' });
    if (!regionCode) return undefined;

    const cities = regionCache.get(regionCode) ?? (await loadRegionCities(sql, regionCode));
    regionCache.set(regionCode, cities);

    // An import locates many positions in each one-degree cell, and only a few cities can reach into it.
    const cell = { lat: Math.round(position.lat), lng: Math.round(position.lng) };
    const cellKey = `${regionCode} ${cell.lat} ${cell.lng}`;
    const nearby =
      nearbyCache.get(cellKey) ??
      cities.filter((city) => measureDistance(cell, city) <= maxRadiusMetres + metresPerDegree);
    nearbyCache.set(cellKey, nearby);

    const covering = nearby.filter((city) => isWithinCity(position, city));
    const match =
      findMinimum(covering, (city) => measureRelativeDistance(position, city)) ??
      findMinimum(cities, (city) => measureDistance(position, city));
    return match?.city;
  };
}
