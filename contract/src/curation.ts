import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { partnerLinks } from './partner-links.ts';
import { memberSummary } from './profiles.ts';
import { optionalVenueName, venueFields, venueWithCity } from './venues.ts';

export const editableVenueFields = venueFields
  .extend({
    nameEn: optionalVenueName,
    nameZh: optionalVenueName,
    nameLocal: optionalVenueName,
    partnerLinks: partnerLinks.default([]),
  })
  .check(({ value, issues }) => {
    if (value.nameEn || value.nameZh || value.nameLocal) return;
    issues.push({
      code: 'too_small',
      origin: 'string',
      minimum: 1,
      inclusive: true,
      input: '',
      path: ['nameEn'],
    });
  });

const editableVenue = z.object({
  venue: venueWithCity,
  status: z.enum(['visible', 'hidden', 'closed']),
  isVerified: z.boolean(),
  fields: editableVenueFields,
});
export type EditableVenue = z.infer<typeof editableVenue>;

const queuedVenue = z.object({
  venue: venueWithCity,
  address: z.string().nullable(),
  addedBy: memberSummary.nullable(),
  createdAt: instant,
});
export type QueuedVenue = z.infer<typeof queuedVenue>;

const venueInput = z.object({ venueId: id });

export const curation = {
  listQueue: endpoint({
    method: 'GET',
    path: '/curation/venues',
    summary: 'Community-added venues that await verification, oldest first',
    access: 'editor',
    input: z.object(paging),
    output: pageOf(queuedVenue),
  }),
  getVenue: endpoint({
    method: 'GET',
    path: '/curation/venues/:venueId',
    summary: 'A venue with its editable fields',
    access: 'editor',
    input: venueInput,
    output: editableVenue,
  }),
  updateVenue: endpoint({
    method: 'PUT',
    path: '/curation/venues/:venueId',
    summary: "Replace a venue's fields and partner links, and mark it verified",
    access: 'editor',
    input: editableVenueFields.safeExtend(venueInput.shape),
    output: noContent,
  }),
  verifyVenue: endpoint({
    method: 'PUT',
    path: '/curation/venues/:venueId/verification',
    summary: 'Mark a venue verified',
    access: 'editor',
    input: venueInput,
    output: noContent,
  }),
  setVenueClosed: endpoint({
    method: 'PUT',
    path: '/curation/venues/:venueId/closure',
    summary: 'Mark a venue permanently closed, or open again',
    access: 'editor',
    input: venueInput.extend({ isClosed: z.boolean() }),
    output: noContent,
  }),
  mergeVenue: endpoint({
    method: 'POST',
    path: '/curation/venues/:venueId/merge',
    summary: "Merge a duplicate into targetVenueId, keeping each author's newest review",
    access: 'editor',
    input: venueInput.extend({ targetVenueId: id }),
    output: noContent,
  }),
};

export const curationContract = {
  endpoints: curation,
  errors: { invalid_merge_target: 409, venue_has_upcoming_events: 409 },
  events: {},
} satisfies FeatureContract;
