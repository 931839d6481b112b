import { maps, type VenueAddress } from '@expat/contract/maps';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import { useServices } from '../../data';
import { useNavigation } from '../../navigation';
import { useDialogs, useOpenUrl } from '../../ui';
import { buildDirectionsUrl, listMapProviders } from './directions';
import { useStrings } from './strings';

interface Directions {
  /** Offers the map apps that can route to the venue. */
  showDirections: (venue: VenueAddress) => void;
  /** Opens the driver card from `venue`, without waiting for the network. */
  showDriverCard: (venue: VenueAddress) => void;
}

export function useDirections(): Directions {
  const t = useStrings();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { cache } = useServices();
  const { showMenu } = useDialogs();

  return {
    showDirections: (venue) =>
      showMenu({
        title: t('directions'),
        items: listMapProviders(venue).map((provider) => ({
          label: t(provider),
          icon: NavigationIcon,
          onPress: () => openUrl(buildDirectionsUrl(provider, venue)),
        })),
      }),
    showDriverCard(venue) {
      cache.set(maps.getVenueAddress, { venueId: venue.id }, venue);
      navigation.navigate('DriverCard', { venueId: venue.id });
    },
  };
}
