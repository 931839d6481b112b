import { z } from 'zod';
import { endpoint, type FeatureContract, noInput } from './core/endpoint.ts';
import { id, queryNumber } from './core/fields.ts';
import { category } from './labels/categories.ts';

/** The fields that a map marker needs. The position is in WGS-84. */
const venueMarker = z.object({
  id,
  nameEn: z.string().nullable(),
  nameZh: z.string().nullable(),
  nameLocal: z.string().nullable(),
  namePinyin: z.string().nullable(),
  category,
  lat: z.number(),
  lng: z.number(),
});
export type VenueMarker = z.infer<typeof venueMarker>;

/** The fields that the driver card and directions need. Embed it in any response that is cached for offline use. */
export const venueAddress = venueMarker.extend({
  regionCode: z.string(),
  addressEn: z.string().nullable(),
  addressLocal: z.string().nullable(),
  phone: z.string().nullable(),
});
export type VenueAddress = z.infer<typeof venueAddress>;

export const maps = {
  getVenueAddress: endpoint({
    method: 'GET',
    path: '/venues/:venueId/address',
    summary: "A venue's names, addresses and position",
    access: 'member',
    input: z.object({ venueId: id }),
    output: venueAddress,
  }),
  listNearbyVenues: endpoint({
    method: 'GET',
    path: '/map/venues',
    summary: 'The venues nearest to a position, used as landmarks on the map',
    access: 'member',
    input: z.object({ lat: queryNumber.min(-90).max(90), lng: queryNumber.min(-180).max(180) }),
    output: z.array(venueMarker),
  }),
  getTilesFile: endpoint({
    method: 'GET',
    path: '/map/tiles.pmtiles',
    summary: 'The PMTiles archive named in MAP_TILES_FILE, by byte range',
    access: 'public',
    sendsFile: true,
    input: noInput,
    output: z.unknown(),
  }),
};

export const mapsContract = { endpoints: maps, errors: {}, events: {} } satisfies FeatureContract;
