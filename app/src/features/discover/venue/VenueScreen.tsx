import { discover } from '@expat/contract/discover';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { useApiQuery, useIsOnline, useServices } from '../../../data';
import { useLocale } from '../../../i18n';
import { type ScreenProps } from '../../../navigation';
import { CardSkeleton, Loaded, Notice, Screen, Scroll } from '../../../ui';
import { useVenueAddress } from '../../maps';
import { VenueName } from '../../venues';
import { useStrings } from '../strings';
import { LocationSection } from './LocationSection';
import { VenueActions } from './VenueActions';
import { VenueDetails } from './VenueDetails';
import { VenueFooter } from './VenueFooter';
import { VenueOverview } from './VenueOverview';
import { VenueReviewList } from './VenueReviewList';

export function VenueScreen({ route, navigation }: ScreenProps<'Venue'>): ReactNode {
  const { venueId } = route.params;
  const lang = useLocale();
  const isOnline = useIsOnline();
  const { cache } = useServices();
  const query = useApiQuery(discover.getVenuePage, { venueId, lang }, { offline: true });
  const { data: page } = query;

  // The server answers for a merged venue with its replacement, so the route is redirected to match.
  useEffect(() => {
    if (!page || page.venue.id === venueId) return;
    cache.set(discover.getVenuePage, { venueId: page.venue.id, lang }, page);
    navigation.setParams({ venueId: page.venue.id });
  }, [page, venueId, lang, cache, navigation]);

  return (
    <Screen
      actions={page && <VenueActions page={page} />}
      footer={page?.status === 'visible' && <VenueFooter page={page} />}
    >
      {page || isOnline ? (
        <Loaded query={query} skeleton={<CardSkeleton aspectRatio={3 / 2} />}>
          {(loadedPage) => (
            <VenueReviewList
              key={`${loadedPage.venue.id} ${lang}`}
              page={loadedPage}
              pageQuery={query}
              overview={<VenueOverview page={loadedPage} />}
              details={<VenueDetails page={loadedPage} />}
            />
          )}
        </Loaded>
      ) : (
        <OfflineVenue venueId={venueId} />
      )}
    </Screen>
  );
}

/** For a page that is not cached. The address is still available if the venue is saved. */
function OfflineVenue({ venueId }: { venueId: string }): ReactNode {
  const t = useStrings();
  return (
    <Loaded query={useVenueAddress(venueId)}>
      {(address) => (
        <Scroll>
          <VenueName venue={address} variant="display" />
          <LocationSection address={address} hours={null} areaText={null} />
          <Notice tone="muted" icon={WifiOff} text={t('offlineDetails')} />
        </Scroll>
      )}
    </Loaded>
  );
}
