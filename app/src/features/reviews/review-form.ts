import type { Locale } from '@expat/contract/core/fields';
import { parseYuan } from '@expat/contract/core/money';
import { type Review, reviews } from '@expat/contract/reviews';
import { z } from 'zod';
import { formPhoto } from '../../data/local-media';

const { rating, body, lang, tags, spendFen } = reviews.saveReview.input.shape;

/** Returns fen, null for a blank field, or NaN for text that is not an amount. */
export function parseSpend(typedAmount: string): number | null {
  return typedAmount.trim() === '' ? null : (parseYuan(typedAmount) ?? NaN);
}

export const reviewForm = z.object({
  /** Identifies the draft on the Drafts screen. */
  venueName: z.string(),
  rating,
  body,
  lang,
  photos: z.array(formPhoto),
  tags: tags.unwrap(),
  spend: z.string().refine((typedAmount) => spendFen.safeParse(parseSpend(typedAmount)).success),
});
export type ReviewForm = z.infer<typeof reviewForm>;

export function buildInitialForm(venueName: string, locale: Locale, review: Review | null): ReviewForm {
  return {
    venueName,
    rating: review?.rating ?? 0,
    body: review?.body ?? '',
    lang: review?.lang ?? locale,
    photos: review?.photos ?? [],
    tags: review?.tags ?? [],
    spend: review?.spendFen ? String(review.spendFen / 100) : '',
  };
}
