import { type CitySummary, citySummary } from '@expat/contract/geo';
import { checkGuideCompleteness, type Guide, type GuideContent, guideContent } from '@expat/contract/guides';
import { partnerLinks } from '@expat/contract/partner-links';
import { venueSummary } from '@expat/contract/venues';
import { z } from 'zod';
import { formPhoto } from '../../data';

const { kind, title, body, entries } = guideContent.shape;

export const guideForm = z
  .object({
    kind,
    city: citySummary.nullable().pipe(citySummary),
    title,
    body,
    /** At most one photo. */
    cover: z.array(formPhoto),
    entries: z.array(z.object({ venue: venueSummary, note: entries.element.shape.note })),
    partnerLinks,
  })
  .superRefine(checkGuideCompleteness);
export type GuideForm = z.input<typeof guideForm>;

export function buildInitialForm(guide: Guide | undefined, defaultCity: CitySummary | null): GuideForm {
  return {
    kind: guide?.kind ?? 'list',
    city: guide?.city ?? defaultCity,
    title: guide?.title ?? { en: '', zh: '' },
    body: guide?.body ?? { en: '', zh: '' },
    cover: guide?.cover && guide.hasChosenCover ? [guide.cover] : [],
    entries: guide?.entries ?? [],
    partnerLinks: guide?.partnerLinks ?? [],
  };
}

export function buildGuideContent(form: GuideForm): GuideContent {
  const { city, cover, entries: formEntries, ...content } = guideForm.parse(form);
  return {
    ...content,
    cityId: city.id,
    coverId: cover[0]?.id ?? null,
    entries: formEntries.map(({ venue, note }) => ({ venueId: venue.id, note })),
  };
}
