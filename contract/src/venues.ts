import { z } from 'zod';
import type { FeatureContract } from './core/endpoint.ts';
import { id } from './core/fields.ts';
import { cityId } from './geo.ts';
import { category } from './labels/categories.ts';
import { cuisine } from './labels/cuisines.ts';
import { photo } from './media.ts';

/** A venue as shown on a card, a chip or a pin. At least one of its names is set. */
export const venueSummary = z.object({
  id,
  nameEn: z.string().nullable(),
  nameZh: z.string().nullable(),
  nameLocal: z.string().nullable(),
  namePinyin: z.string().nullable(),
  cityId,
  lat: z.number(),
  lng: z.number(),
  category,
  cuisines: z.array(cuisine),
  priceLevel: z.int().nullable(),
  avgRating: z.number().nullable(),
  reviewCount: z.int(),
  cover: photo.nullable(),
});
export type VenueSummary = z.infer<typeof venueSummary>;

export const venues = {};

export const venuesContract = { endpoints: venues, errors: {}, events: {} } satisfies FeatureContract;
