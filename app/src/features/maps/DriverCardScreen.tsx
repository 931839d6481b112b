import type { VenueAddress } from '@expat/contract/maps';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocale } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Button, Column, Icon, Loaded, Row, Screen, space, Text, themedStyles } from '../../ui';
import { getVenueName } from '../venues';
import { getDriverRequest, getLocalName } from './local-text';
import { NearbyLandmark } from './NearbyLandmark';
import { useStrings } from './strings';
import { useDirections } from './use-directions';
import { useVenueAddress } from './use-venue-address';

export function DriverCardScreen({ route }: ScreenProps<'DriverCard'>): ReactNode {
  const t = useStrings();
  const { showDirections } = useDirections();
  const query = useVenueAddress(route.params.venueId);
  const { data: venue } = query;
  return (
    <Screen
      title={t('showDriver')}
      footer={
        venue && (
          <Button
            label={t('directions')}
            icon={NavigationIcon}
            variant="secondary"
            onPress={() => showDirections(venue)}
          />
        )
      }
    >
      <Loaded query={query}>{(address) => <DriverCard venue={address} />}</Loaded>
    </Screen>
  );
}

function DriverCard({ venue }: { venue: VenueAddress }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const localName = getLocalName(venue);
  const localAddress = venue.addressLocal ?? venue.addressEn;
  const passengerLines = [getVenueName(venue, useLocale()), venue.namePinyin, venue.addressEn].filter(
    (line) => line && line !== localName && line !== localAddress,
  );

  return (
    <ScrollView testID="driver-card" style={styles.card} contentContainerStyle={styles.content}>
      <Column gap="xl" justify="center" style={styles.driverSection}>
        <Text variant="section" tone="black">
          {getDriverRequest(venue)}
        </Text>
        <View style={styles.rule} />
        <Text variant="display" role="heading" tone="black" selectable style={styles.name}>
          {localName}
        </Text>
        {localAddress ? (
          <Text variant="display" tone="black" selectable style={styles.address}>
            {localAddress}
          </Text>
        ) : (
          <NearbyLandmark venue={venue} />
        )}
        {venue.phone ? (
          <Row>
            <Icon shape={Phone} size={24} tone="black" />
            <Text variant="section" tone="black" selectable>
              {venue.phone}
            </Text>
          </Row>
        ) : null}
      </Column>
      <Text tone="black">
        {[...new Set(passengerLines), ...(localAddress ? [] : [t('noAddress')])].join('\n')}
      </Text>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.white },
  content: { flexGrow: 1, gap: space.xl, padding: space.xl },
  driverSection: { flexGrow: 1 },
  rule: { height: 3, backgroundColor: palette.black },
  name: { fontSize: 36, lineHeight: 52, fontWeight: '700' },
  address: { fontSize: 28, lineHeight: 42, fontWeight: '400' },
}));
