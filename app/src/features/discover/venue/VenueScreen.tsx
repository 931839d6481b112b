import { discover, type VenuePage } from '@expat/contract/discover';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery, useIsOnline, useServices } from '../../../data';
import { useLocale } from '../../../i18n';
import { type ScreenProps, useNavigation } from '../../../navigation';
import { Button, CardSkeleton, Loaded, Notice, Row, Screen, Scroll } from '../../../ui';
import { useVenueAddress } from '../../maps';
import { VenueName } from '../../venues';
import { useStrings } from '../strings';
import { LocationSection } from './LocationSection';
import { VenueActions } from './VenueActions';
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
      footer={page?.status === 'visible' && <MainActions page={page} />}
    >
      {page || isOnline ? (
        <Loaded query={query} skeleton={<CardSkeleton aspectRatio={3 / 2} />}>
          {(loadedPage) => (
            <VenueReviewList key={`${loadedPage.venue.id} ${lang}`} page={loadedPage} pageQuery={query} />
          )}
        </Loaded>
      ) : (
        <OfflineVenue venueId={venueId} />
      )}
    </Screen>
  );
}

function MainActions({ page }: { page: VenuePage }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const venueId = page.venue.id;
  return (
    <Row align="stretch">
      <Button
        label={t('meetHere')}
        icon={CalendarHeart}
        variant="secondary"
        onPress={() => navigation.navigate('ProposeMeetup', { venueId })}
        style={styles.action}
      />
      <Button
        label={page.hasOwnReview ? t('editReview') : t('review')}
        icon={PenLine}
        onPress={() => navigation.navigate('ReviewEditor', { venueId })}
        style={styles.action}
      />
    </Row>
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
          <LocationSection address={address} hours={null} />
          <Notice tone="muted" icon={WifiOff} text={t('offlineDetails')} />
        </Scroll>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ action: { flex: 1, paddingHorizontal: 8 } });
