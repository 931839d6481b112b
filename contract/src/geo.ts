import { z } from 'zod';
import type { FeatureContract } from './core/endpoint.ts';
import { queryNumber } from './core/fields.ts';

/** A GeoNames id. */
export const cityId = queryNumber
  .int()
  .min(1)
  .max(2 ** 31 - 1);

export const citySummary = z.object({ id: cityId, nameEn: z.string(), nameZh: z.string().nullable() });
export type CitySummary = z.infer<typeof citySummary>;

export const city = citySummary.extend({
  regionCode: z.string(),
  timeZone: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type City = z.infer<typeof city>;

export const geo = {};

export const geoContract = { endpoints: geo, errors: {}, events: {} } satisfies FeatureContract;
