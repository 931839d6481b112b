import { discover } from '@expat/contract/discover';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../data';
import { useLocale } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { Loaded, Screen } from '../../../ui';
import { getVenueName } from '../../venues';
import { VenueFooter } from './VenueFooter';
import { VenueReviewList } from './VenueReviewList';

export function VenueReviewsScreen({ route }: ScreenProps<'VenueReviews'>): ReactNode {
  const lang = useLocale();
  const query = useApiQuery(
    discover.getVenuePage,
    { venueId: route.params.venueId, lang },
    { offline: true },
  );
  const { data: page } = query;
  return (
    <Screen
      title={page && getVenueName(page.venue, lang)}
      footer={page?.status === 'visible' && <VenueFooter page={page} />}
    >
      <Loaded query={query}>{(loadedPage) => <VenueReviewList page={loadedPage} pageQuery={query} />}</Loaded>
    </Screen>
  );
}
