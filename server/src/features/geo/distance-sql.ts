import { earthRadiusMetres, type Position } from '@expat/contract/geo';
import type { Fragment, Sql } from '../../platform/db/connection.ts';

export const metresPerDegree = (earthRadiusMetres * Math.PI) / 180;

/** Whole metres from `origin` to the columns `lat` and `lng` of `alias`. */
export function buildDistanceSql(sql: Sql, alias: string, origin: Position): Fragment {
  const [lat, lng] = [sql(`${alias}.lat`), sql(`${alias}.lng`)];
  return sql`measure_distance(${lat}, ${lng}, ${origin.lat}::float8, ${origin.lng}::float8)`;
}

/** Rounds to 7 decimal places (1 cm). A subnormal number would make PostgreSQL report an underflow. */
export function roundPosition({ lat, lng }: Position): Position {
  // Adding 0 turns -0 into 0.
  return { lat: Math.round(lat * 1e7) / 1e7 + 0, lng: Math.round(lng * 1e7) / 1e7 + 0 };
}
