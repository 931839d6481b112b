import type { Locale } from '@expat/contract/core/fields';
import type { VenuePage } from '@expat/contract/discover';
import { type Review, reviews } from '@expat/contract/reviews';
import { useState } from 'react';
import { type Loadable, type LoadablePages, usePagedQuery } from '../../../data';
import { useLocale } from '../../../i18n';

/** The reviews embedded in `page`, until scrolling past them or another `filter` requires the paged endpoint. */
export function useVenueReviews(
  page: VenuePage,
  pageQuery: Loadable<VenuePage>,
  filter: Locale | 'all',
): LoadablePages<Review> {
  const [hasReachedEnd, setReachedEnd] = useState(false);
  const embedded = filter === useLocale() ? page.reviews : undefined;
  const isListNeeded = !embedded || (hasReachedEnd && embedded.next !== null);
  const input = { venueId: page.venue.id, lang: filter === 'all' ? undefined : filter };
  const list = usePagedQuery(reviews.listByVenue, isListNeeded ? input : null);

  return {
    data: list.data ?? embedded?.items,
    error: list.error ?? pageQuery.error,
    hasMore: list.data ? list.hasMore : Boolean(embedded?.next),
    loadMore: list.data ? list.loadMore : () => setReachedEnd(true),
    reload: () => Promise.all([pageQuery.reload(), isListNeeded && list.reload()]),
  };
}
