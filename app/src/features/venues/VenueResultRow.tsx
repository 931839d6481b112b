import type { VenueSummary, VenueWithCity } from '@expat/contract/venues';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import { formatCityName, useAreaText, useDevicePosition } from '../geo';
import { VenueRow, type VenueRowProps } from './VenueRow';

interface VenueResultRowProps extends Pick<VenueRowProps, 'onPress' | 'trailing'> {
  venue: VenueSummary | VenueWithCity;
  /** Set when the list spans several cities. */
  isWorldwide?: boolean;
}

/** A `VenueRow` that says where the venue is, so that branches of a chain can be told apart. */
export function VenueResultRow({ venue, isWorldwide, ...row }: VenueResultRowProps): ReactNode {
  const locale = useLocale();
  const areaText = useAreaText(venue);
  const { position } = useDevicePosition();
  const cityName = isWorldwide && 'city' in venue ? formatCityName(venue.city, locale) : null;
  // With a device position, the row already shows the distance from the member.
  return <VenueRow {...row} venue={venue} note={cityName ?? (position ? null : areaText)} />;
}
