import { measureDistance } from '@expat/contract/geo';
import type { VenueAddress, VenueMarker } from '@expat/contract/maps';
import type { ReactNode } from 'react';
import { useFormat, useLocale } from '../../i18n';
import { type ScreenProps, useNavigation } from '../../navigation';
import { ListRow, Loaded, RowGroup, Screen, Scroll } from '../../ui';
import { categoryIcons, getVenueName } from '../venues';
import { DirectionsButtons } from './DirectionsButtons';
import { MapFallback } from './MapFallback';
import { MapFrame } from './MapFrame';
import { useStrings } from './strings';
import { useVenueAddress } from './use-venue-address';
import { useVenueMap } from './use-venue-map';

export function VenueLocationScreen({ route }: ScreenProps<'VenueLocation'>): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const query = useVenueAddress(route.params.venueId);
  const { data: venue } = query;
  return (
    <Screen
      title={venue ? getVenueName(venue, locale) : t('map')}
      footer={venue && <DirectionsButtons venue={venue} />}
    >
      <Loaded query={query}>{(address) => <LocationMap venue={address} />}</Loaded>
    </Screen>
  );
}

function LocationMap({ venue }: { venue: VenueAddress }): ReactNode {
  const locale = useLocale();
  const format = useFormat();
  const navigation = useNavigation();
  const openVenue = ({ id }: VenueMarker): void => navigation.push('Venue', { venueId: id });
  const { viewport, markers, neighbours } = useVenueMap(venue, openVenue);

  const fallback = (
    <MapFallback>
      <Scroll>
        <RowGroup>
          <ListRow
            icon={categoryIcons[venue.category]}
            title={getVenueName(venue, locale)}
            detail={venue.addressLocal ?? venue.addressEn ?? undefined}
          />
          {neighbours.map((neighbour) => (
            <ListRow
              key={neighbour.id}
              icon={categoryIcons[neighbour.category]}
              title={getVenueName(neighbour, locale)}
              detail={format.distance(measureDistance(venue, neighbour))}
              onPress={() => openVenue(neighbour)}
            />
          ))}
        </RowGroup>
      </Scroll>
    </MapFallback>
  );
  return <MapFrame viewport={viewport} markers={markers} isInteractive fallback={fallback} />;
}
