import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { id } from './core/fields.ts';
import { line } from './core/text.ts';
import { city, cityId, position } from './geo.ts';
import { category } from './labels/categories.ts';
import { cuisine } from './labels/cuisines.ts';
import { venueAddress } from './maps.ts';
import { photo } from './media.ts';

export const venueLimits = {
  nameLength: 150,
  addressLength: 200,
  phoneLength: 60,
  hoursLength: 255,
  cuisineCount: 5,
  savedCount: 500,
  additionsPerDay: 30,
} as const;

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

export const venueWithCity = venueSummary.extend({ city });
export type VenueWithCity = z.infer<typeof venueWithCity>;

const savedVenue = z.object({ venue: venueWithCity, address: venueAddress, isClosed: z.boolean() });
export type SavedVenue = z.infer<typeof savedVenue>;

/** Empty when unknown, as are the other optional text fields of a venue. */
export const optionalVenueName = line({ max: venueLimits.nameLength }).default('');

/** The fields that adding and editing a venue share. The city follows from the position. */
export const venueFields = z.object({
  position,
  category,
  cuisines: z.array(cuisine).max(venueLimits.cuisineCount).default([]),
  priceLevel: z.int().min(1).max(4).nullable().default(null),
  addressEn: line({ max: venueLimits.addressLength }).default(''),
  addressLocal: line({ max: venueLimits.addressLength }).default(''),
  phone: line({ max: venueLimits.phoneLength }).default(''),
  hours: line({ max: venueLimits.hoursLength }).default(''),
});

export const venues = {
  get: endpoint({
    method: 'GET',
    path: '/venues/:venueId/summary',
    summary: 'A venue with its city. The ID of a merged venue gives the venue that replaced it',
    access: 'member',
    input: z.object({ venueId: id }),
    output: venueWithCity,
  }),
  createVenue: endpoint({
    method: 'POST',
    path: '/venues',
    summary:
      'Add a venue. Each name is stored as English, Chinese or local according to its script and region',
    access: 'member',
    input: venueFields.extend({
      id,
      name: line({ min: 1, max: venueLimits.nameLength }),
      otherName: optionalVenueName,
    }),
    output: venueWithCity,
  }),
  listSaved: endpoint({
    method: 'GET',
    path: '/saved-venues',
    summary:
      "All of the caller's saved venues, newest first. It is not paged, so that the phone can keep it whole",
    access: 'member',
    input: noInput,
    output: z.array(savedVenue),
  }),
  saveVenue: endpoint({
    method: 'PUT',
    path: '/saved-venues/:venueId',
    summary: 'Save a venue',
    access: 'member',
    input: z.object({ venueId: id }),
    output: savedVenue,
  }),
  unsaveVenue: endpoint({
    method: 'DELETE',
    path: '/saved-venues/:venueId',
    summary: 'Remove a venue from the saved list',
    access: 'member',
    input: z.object({ venueId: id }),
    output: noContent,
  }),
};

export const venuesContract = {
  endpoints: venues,
  errors: { position_without_city: 400, too_many_saved_venues: 409 },
  events: {},
} satisfies FeatureContract;
