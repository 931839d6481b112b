import { measureDistance } from '@expat/contract/geo';
import type { Category } from '@expat/contract/labels/categories';
import type { VenueAddress } from '@expat/contract/maps';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { Icon, Row, Text } from '../../ui';
import { formatNearLandmark, getLocalName } from './local-text';
import { useNearbyVenues } from './use-landmarks';

const landmarkCategories: Category[] = ['shopping', 'museum', 'park', 'cinema', 'hotel', 'arts'];
const maxLandmarkDistanceMetres = 600;

/** The nearest venue that a driver may know, with its distance from `venue`. Renders nothing without one. */
export function NearbyLandmark({ venue }: { venue: VenueAddress }): ReactNode {
  const format = useFormat();
  const landmark = useNearbyVenues(venue).find(
    (other) =>
      other.id !== venue.id &&
      landmarkCategories.includes(other.category) &&
      measureDistance(venue, other) <= maxLandmarkDistanceMetres,
  );
  if (!landmark) return null;
  const landmarkName = getLocalName({ ...landmark, regionCode: venue.regionCode });
  return (
    <Row>
      <Icon shape={MapPin} size={24} tone="black" />
      <Text variant="section" tone="black" selectable>
        {formatNearLandmark(landmarkName, venue.regionCode)} ·{' '}
        {format.distance(measureDistance(venue, landmark))}
      </Text>
    </Row>
  );
}
