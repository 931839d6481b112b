import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Review, reviews } from '@expat/contract/reviews';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { attachMedia } from '../media/index.ts';
import { awardPoints } from '../points/index.ts';
import { selectIsLocal, selectVisitMark } from './author-marks.ts';
import { lockVenue } from './locks.ts';
import { buildReviewJson } from './review-json.ts';
import { refreshVenueAggregates } from './venue-stats.ts';

type ReviewInput = ParsedInputOf<typeof reviews.saveReview>;

async function upsertReview(
  { clock }: Context,
  tx: Transaction,
  { id, venueId, rating, body, lang, photoIds, tags, spendFen }: ReviewInput,
  authorId: string,
): Promise<Pick<Review, 'id' | 'status'>> {
  const [tombstone] = await tx<{ reviewId: string }[]>`
    delete from hidden_review_tombstones where author_id = ${authorId} and venue_id = ${venueId} returning review_id`;
  return found(
    await tx<Pick<Review, 'id' | 'status'>[]>`
      insert into reviews as r (
        id, venue_id, author_id, rating, body, lang, photos, tags, spend_fen, visit_mark, is_by_local, status, created_at)
      select ${tombstone?.reviewId ?? id}, v.id, ${authorId}, ${rating}, ${body}, ${lang},
        ${[...new Set(photoIds)]}::uuid[], ${[...new Set(tags)].sort()}::text[], ${spendFen},
        ${selectVisitMark(tx, authorId)}, ${selectIsLocal(tx, authorId)},
        ${tombstone ? 'hidden' : 'visible'}, ${clock.now()}
      from venues v where v.id = ${venueId}
      on conflict (author_id, venue_id) do update set
        rating = excluded.rating, body = excluded.body, lang = excluded.lang, photos = excluded.photos,
        tags = excluded.tags, spend_fen = excluded.spend_fen, visit_mark = excluded.visit_mark,
        is_by_local = excluded.is_by_local,
        edited_at = case
          when (r.rating, r.body, r.photos, r.tags, r.spend_fen) is distinct from
            (excluded.rating, excluded.body, excluded.photos, excluded.tags, excluded.spend_fen)
          then excluded.created_at else r.edited_at end
      returning id, status`,
  );
}

/** Returns the caller's current review. A retried submission changes nothing, and gives null if it was since deleted. */
export function saveReview(ctx: Context, input: ReviewInput, viewer: Viewer): Promise<Review | null> {
  return runTransaction(ctx, async (ctx, tx) => {
    const venue = await lockVenue(tx, input.venueId);

    if (await isFirstSubmission(tx, input.id, viewer.id)) {
      if (venue.status === 'hidden') throw new Refusal('not_found');
      if (venue.status === 'closed') throw new Refusal('reviews_closed');

      const review = await upsertReview(ctx, tx, { ...input, venueId: venue.id }, viewer.id);
      await attachMedia(tx, { ownerId: viewer.id, holderId: review.id, photoIds: input.photoIds });
      await refreshVenueAggregates(ctx, tx, venue.id);
      if (review.status === 'visible')
        await awardPoints(ctx, tx, { memberId: viewer.id, kind: 'review', sourceId: venue.id });
    }

    const [saved] = await tx<{ review: Review }[]>`
      select ${buildReviewJson(tx, 'r')} as review from reviews r
      where r.author_id = ${viewer.id} and r.venue_id = ${venue.id}`;
    return saved?.review ?? null;
  });
}
