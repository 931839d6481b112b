import type { Locale } from '@expat/contract/core/fields';
import type { VenuePage } from '@expat/contract/discover';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { type ReactNode, useState } from 'react';
import type { Loadable } from '../../../data';
import { useCommonStrings, useLocale } from '../../../i18n';
import { Column, EmptyState, PagedList, Section } from '../../../ui';
import { LanguageFilter, ReviewCard } from '../../reviews';
import { useStrings } from '../strings';
import { useVenueReviews } from './use-venue-reviews';

interface VenueReviewListProps {
  page: VenuePage;
  pageQuery: Loadable<VenuePage>;
  /** Both scroll above the reviews. Only `overview` is part of the first render. */
  overview?: ReactNode;
  details?: ReactNode;
}

export function VenueReviewList({ page, pageQuery, overview, details }: VenueReviewListProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const [filter, setFilter] = useState<Locale | 'all'>(useLocale());
  const query = useVenueReviews(page, pageQuery, filter);
  const counts = page.venue.reviewCount > 0 ? page.stats?.languageCounts : undefined;

  const reviewsHeader = (
    <Column gap="xl">
      {details}
      <Section title={common('reviews')}>
        {counts && <LanguageFilter counts={counts} value={filter} onChange={setFilter} />}
      </Section>
    </Column>
  );
  const empty =
    counts && filter !== 'all' ? (
      <EmptyState
        icon={Languages}
        title={t(`${filter}ReviewsMissing`)}
        action={{ label: t('showAllReviews'), variant: 'secondary', onPress: () => setFilter('all') }}
      />
    ) : (
      <EmptyState
        icon={MessageSquareQuote}
        title={t('noReviews')}
        detail={page.status === 'visible' ? t('noReviewsDetail') : undefined}
      />
    );

  return (
    <PagedList
      query={query}
      header={overview ?? reviewsHeader}
      deferredHeader={overview && reviewsHeader}
      keyOf={({ id }) => id}
      renderItem={(review) => <ReviewCard review={review} />}
      estimatedHeight={300}
      empty={empty}
    />
  );
}
