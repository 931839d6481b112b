import { z } from 'zod';
import { endpoint, type FeatureContract } from './core/endpoint.ts';
import { id, queryList, queryNumber } from './core/fields.ts';
import { pageOf, pageSize } from './core/paging.ts';
import { line } from './core/text.ts';
import { cityId, queryPosition } from './geo.ts';
import { category } from './labels/categories.ts';
import { reviewTag } from './labels/review-tags.ts';
import { venueLimits, venueWithCity } from './venues.ts';

export const searchSort = z.enum(['relevance', 'rating', 'distance']);
export type SearchSort = z.infer<typeof searchSort>;

/** `<relevance tier>_<sort value>_<venue id>`, as returned in `next`. */
const searchCursor = z.string().regex(/^[0-3]_-?\d{1,9}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const search = {
  findVenues: endpoint({
    method: 'GET',
    path: '/search/venues',
    summary:
      'Venues by name, pinyin, initials, category or cuisine, in a city or worldwide. Sorting by distance needs lat and lng',
    access: 'member',
    input: z
      .object({
        query: line({ max: venueLimits.nameLength }).default(''),
        cityId: cityId.optional(),
        categories: queryList(category).default([]),
        priceLevels: queryList(z.enum(['1', '2', '3', '4'])).default([]),
        minRating: queryNumber.min(0).max(5).default(0),
        tags: queryList(reviewTag).default([]),
        sort: searchSort.default('relevance'),
        ...queryPosition.partial().shape,
        cursor: searchCursor.optional(),
        limit: pageSize,
      })
      .refine(({ sort, lat, lng }) => sort !== 'distance' || (lat !== undefined && lng !== undefined), {
        path: ['sort'],
        message: 'sort=distance requires lat and lng',
      }),
    output: pageOf(venueWithCity),
  }),
  findDuplicates: endpoint({
    method: 'GET',
    path: '/search/duplicates',
    summary: 'Venues near a position that may be the place with this name, most likely first',
    access: 'member',
    input: queryPosition.extend({
      name: line({ max: 3 * (venueLimits.nameLength + 1) }),
      excludedVenueId: id.optional(),
    }),
    output: z.array(venueWithCity),
  }),
};

export const searchContract = { endpoints: search, errors: {}, events: {} } satisfies FeatureContract;
