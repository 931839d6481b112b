import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { type Bilingual, bilingual, id, instant, locale, type Locale } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { cleanText, line, text } from './core/text.ts';
import { city, cityId, citySummary } from './geo.ts';
import { photo } from './media.ts';
import { partnerLink, partnerLinks } from './partner-links.ts';
import { memberSummary } from './profiles.ts';
import { venueSummary } from './venues.ts';

export const guideLimits = {
  maxTitleLength: 80,
  maxBodyLength: 10_000,
  maxNoteLength: 300,
  maxEntries: 30,
} as const;

const guideKind = z.enum(['list', 'guide']);
export type GuideKind = z.infer<typeof guideKind>;

/** A list or a guide as shown on a card. */
export const guideSummary = z.object({
  id,
  kind: guideKind,
  title: bilingual,
  /** The chosen cover, or else the first venue's. */
  cover: photo.nullable(),
  /** The author of an expert's list. Null for editorial content. */
  expert: memberSummary.nullable(),
  venueCount: z.int(),
  /** A hidden list is returned only to its author. */
  status: z.enum(['visible', 'hidden']),
});
export type GuideSummary = z.infer<typeof guideSummary>;

const guide = guideSummary.extend({
  city,
  body: bilingual,
  hasChosenCover: z.boolean(),
  entries: z.array(z.object({ venue: venueSummary, note: bilingual, isClosed: z.boolean() })),
  partnerLinks: z.array(partnerLink),
  updatedAt: instant,
});
export type Guide = z.infer<typeof guide>;

const title = line({ min: 1, max: guideLimits.maxTitleLength });
const body = text({ max: guideLimits.maxBodyLength });
const note = text({ max: guideLimits.maxNoteLength });

export const guideContent = z.object({
  kind: guideKind,
  cityId,
  title: z.object({ en: title, zh: title }),
  /** Plain text. A line that starts with "#" is a heading. */
  body: z.object({ en: body, zh: body }),
  coverId: id.nullable().default(null),
  entries: z
    .array(z.object({ venueId: id, note: z.object({ en: note, zh: note }) }))
    .max(guideLimits.maxEntries),
  partnerLinks: partnerLinks.default([]),
});
export type GuideContent = z.infer<typeof guideContent>;

/** A guide needs a body and a list needs a venue. A body is written in both languages or in neither. */
export function checkGuideCompleteness(
  content: { kind: GuideKind; body: Bilingual; entries: unknown[] },
  context: z.RefinementCtx,
): void {
  const hasBody = (language: Locale): boolean => cleanText(content.body[language]) !== '';
  if (content.kind === 'guide' || locale.options.some(hasBody)) {
    for (const language of locale.options.filter((option) => !hasBody(option)))
      context.addIssue({ code: 'too_small', origin: 'string', minimum: 1, path: ['body', language] });
  }
  if (content.kind === 'list' && content.entries.length === 0)
    context.addIssue({ code: 'too_small', origin: 'array', minimum: 1, path: ['entries'] });
}

export const guides = {
  createGuide: endpoint({
    method: 'POST',
    path: '/guides',
    summary: 'Publish a list or a guide as an editor, or a list as an expert',
    access: 'member',
    input: guideContent.extend({ id }).superRefine(checkGuideCompleteness),
    output: noContent,
  }),
  updateGuide: endpoint({
    method: 'PUT',
    path: '/guides/:guideId',
    summary: "Replace editorial content, or an expert's own list. Repeating a `revisionId` changes nothing",
    access: 'member',
    input: guideContent.extend({ guideId: id, revisionId: id }).superRefine(checkGuideCompleteness),
    output: noContent,
  }),
  deleteGuide: endpoint({
    method: 'DELETE',
    path: '/guides/:guideId',
    summary: "Delete editorial content, or an expert's own list",
    access: 'member',
    input: z.object({ guideId: id }),
    output: noContent,
  }),
  getGuide: endpoint({
    method: 'GET',
    path: '/guides/:guideId',
    summary: 'A list or a guide with its venues in order',
    access: 'member',
    input: z.object({ guideId: id }),
    output: guide,
  }),
  listByCity: endpoint({
    method: 'GET',
    path: '/guides',
    summary: "A city's lists or guides, newest first",
    access: 'member',
    input: z.object({ cityId, kind: guideKind, ...paging }),
    output: pageOf(guideSummary),
  }),
  listManaged: endpoint({
    method: 'GET',
    path: '/managed-guides',
    summary: "The caller's own lists and, for an editor, all editorial content",
    access: 'member',
    input: z.object(paging),
    output: pageOf(guideSummary.extend({ city: citySummary })),
  }),
};

export const guidesContract = {
  endpoints: guides,
  errors: { guide_venue_unavailable: 409 },
  events: {},
} satisfies FeatureContract;
