import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id, instant, locale } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { text } from './core/text.ts';
import { reviewTag } from './labels/review-tags.ts';
import { photo } from './media.ts';
import { memberSummary } from './profiles.ts';
import { venueSummary } from './venues.ts';

export const reviewLimits = {
  minBodyLength: 20,
  maxBodyLength: 2000,
  maxPhotos: 6,
  minSpendFen: 100,
  maxSpendFen: 5_000_000,
} as const;

/** Derived from the author's event check-ins at the venue when the review is saved. */
const visitMark = z.enum(['checkedIn', 'treat', 'oneYuanTreat']);
export type VisitMark = z.infer<typeof visitMark>;

export const review = z.object({
  id,
  venueId: id,
  /** Null after the author's account is deleted. */
  author: memberSummary.nullable(),
  rating: z.int(),
  body: z.string(),
  lang: locale,
  photos: z.array(photo),
  tags: z.array(reviewTag),
  spendFen: z.int().nullable(),
  visitMark: visitMark.nullable(),
  isEdited: z.boolean(),
  /** A hidden review is returned only to its author. */
  status: z.enum(['visible', 'hidden']),
  createdAt: instant,
});
export type Review = z.infer<typeof review>;

export const reviewWithVenue = z.object({ review, venue: venueSummary });

/** Aggregates over all visible reviews of a venue, regardless of language filter and blocks. */
export const reviewStats = z.object({
  /** Index 0 is the count of 1-star reviews. */
  ratingCounts: z.array(z.int()).length(5),
  languageCounts: z.object({ en: z.int(), zh: z.int() }),
  /** Null until locals and internationals have five reviews each. */
  groupAverages: z.object({ local: z.number(), international: z.number() }).nullable(),
  /** In descending order of count. */
  tagCounts: z.array(z.object({ tag: reviewTag, count: z.int() })),
  /** The median spend per head. */
  usualSpendFen: z.int().nullable(),
});
export type ReviewStats = z.infer<typeof reviewStats>;

export const reviews = {
  saveReview: endpoint({
    method: 'PUT',
    path: '/venues/:venueId/review',
    summary: "Create the caller's review of a venue, or replace it. A replaced review keeps its first id",
    access: 'member',
    input: z.object({
      id,
      venueId: id,
      rating: z.int().min(1).max(5),
      body: text({ min: reviewLimits.minBodyLength, max: reviewLimits.maxBodyLength }),
      lang: locale,
      photoIds: z.array(id).max(reviewLimits.maxPhotos).default([]),
      tags: z.array(reviewTag).max(reviewTag.options.length).default([]),
      spendFen: z.int().min(reviewLimits.minSpendFen).max(reviewLimits.maxSpendFen).nullable().default(null),
    }),
    /** Null when a retry arrives after the review was deleted. */
    output: review.nullable(),
  }),
  getOwnReview: endpoint({
    method: 'GET',
    path: '/venues/:venueId/review',
    summary: "The caller's review of a venue, if any, and the mark that saving one would add",
    access: 'member',
    input: z.object({ venueId: id }),
    output: z.object({ venue: venueSummary, review: review.nullable(), visitMark: visitMark.nullable() }),
  }),
  deleteReview: endpoint({
    method: 'DELETE',
    path: '/reviews/:reviewId',
    summary: "Delete one of the caller's reviews",
    access: 'member',
    input: z.object({ reviewId: id }),
    output: noContent,
  }),
  listByVenue: endpoint({
    method: 'GET',
    path: '/venues/:venueId/reviews',
    summary: "A venue's reviews, newest first, in one language or in both",
    access: 'member',
    input: z.object({ venueId: id, lang: locale.optional(), ...paging }),
    output: pageOf(review),
  }),
  listByMember: endpoint({
    method: 'GET',
    path: '/members/:memberId/reviews',
    summary: "A member's reviews, newest first",
    access: 'member',
    input: z.object({ memberId: id, ...paging }),
    output: pageOf(reviewWithVenue),
  }),
};

export const reviewsContract = {
  endpoints: reviews,
  errors: { reviews_closed: 409 },
  events: {},
} satisfies FeatureContract;
