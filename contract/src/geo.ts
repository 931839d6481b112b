import { z } from 'zod';
import { endpoint, type FeatureContract, noInput } from './core/endpoint.ts';
import { queryNumber } from './core/fields.ts';
import { line } from './core/text.ts';

/** An ID from the bundled city list, in most cases that of GeoNames. */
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

/** WGS-84 degrees in a JSON body. */
export const position = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Position = z.infer<typeof position>;

/** WGS-84 degrees in a query string. */
export const queryPosition = z.object({
  lat: queryNumber.min(-90).max(90),
  lng: queryNumber.min(-180).max(180),
});

export const earthRadiusMetres = 6_371_000;

/** The great-circle distance between `from` and `to`, in metres. */
export function measureDistance(from: Position, to: Position): number {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2) ** 2 +
    Math.cos(from.lat * radiansPerDegree) *
      Math.cos(to.lat * radiansPerDegree) *
      Math.sin(((to.lng - from.lng) * radiansPerDegree) / 2) ** 2;
  return 2 * earthRadiusMetres * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const geo = {
  detectCity: endpoint({
    method: 'GET',
    path: '/geo/city',
    summary: "The city of the caller's IP address, or not_found",
    access: 'public',
    input: noInput,
    output: z.object({
      city: z.string(),
      country_code: z.string(),
      latitude: z.number(),
      longitude: z.number(),
      timezone: z.string(),
    }),
  }),
  findCityAt: endpoint({
    method: 'GET',
    path: '/geo/cities/at',
    summary: 'The city that a position belongs to. regionCode overrides the region at that position',
    access: 'account',
    input: queryPosition.extend({
      regionCode: z
        .string()
        .regex(/^[A-Z]{2}$/)
        .optional(),
    }),
    output: city,
  }),
  searchCities: endpoint({
    method: 'GET',
    path: '/geo/cities',
    summary:
      'Cities by English name, Chinese name, pinyin or initials. Without a query, those with venues come first',
    access: 'account',
    input: z.object({ query: line({ max: 80 }).default('') }),
    output: z.array(city),
  }),
};

export const geoContract = { endpoints: geo, errors: {}, events: {} } satisfies FeatureContract;
