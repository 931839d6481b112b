import type { City, Position } from '@expat/contract/geo';
import type { venueFields } from '@expat/contract/venues';
import type { z } from 'zod';
import type { Sql } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { createCityLocator, roundPosition } from '../geo/index.ts';

type VenueFields = z.output<typeof venueFields>;

export type FieldColumns = Position &
  Pick<VenueFields, 'category' | 'cuisines' | 'priceLevel'> &
  Record<'addressEn' | 'addressLocal' | 'phone' | 'hours', string | null>;

/** Converts the fields of a form to columns of `venues`, in which unknown text is null. */
export function buildFieldColumns(fields: VenueFields): FieldColumns {
  return {
    ...roundPosition(fields.position),
    category: fields.category,
    cuisines: [...new Set(fields.cuisines)],
    priceLevel: fields.priceLevel,
    addressEn: fields.addressEn || null,
    addressLocal: fields.addressLocal || null,
    phone: fields.phone || null,
    hours: fields.hours || null,
  };
}

export async function requireCityAt(sql: Sql, position: Position): Promise<City> {
  const city = await createCityLocator(sql)(position);
  if (!city) throw new Refusal('position_without_city');
  return city;
}
