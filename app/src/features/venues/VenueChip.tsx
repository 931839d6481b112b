import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Chip } from '../../ui';
import { formatReadableName, type NamedVenue } from './venue-names';

export function VenueChip({ venue }: { venue: NamedVenue & { id: string } }): ReactNode {
  const navigation = useNavigation();
  return (
    <Chip
      icon={MapPin}
      label={formatReadableName(venue, useLocale())}
      onPress={() => navigation.push('Venue', { venueId: venue.id })}
    />
  );
}
