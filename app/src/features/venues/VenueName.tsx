import type { ComponentProps, ReactNode } from 'react';
import { useLocale } from '../../i18n';
import { BilingualName } from '../../ui';
import { getVenueNames, type NamedVenue } from './venue-names';

type VenueNameProps = Omit<ComponentProps<typeof BilingualName>, 'name'> & { venue: NamedVenue };

export function VenueName({ venue, ...props }: VenueNameProps): ReactNode {
  return <BilingualName name={getVenueNames(venue, useLocale())} {...props} />;
}
