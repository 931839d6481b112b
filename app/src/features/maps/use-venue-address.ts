import { maps, type VenueAddress } from '@expat/contract/maps';
import { type Loadable, useApiQuery } from '../../data';
import { useSavedVenues } from '../venues';

/** A venue's address. Until the request succeeds, it comes from the cached list of saved venues. */
export function useVenueAddress(venueId: string): Loadable<VenueAddress> {
  const query = useApiQuery(maps.getVenueAddress, { venueId }, { offline: true });
  const savedAddress = useSavedVenues().data?.find(({ address }) => address.id === venueId)?.address;
  return { ...query, data: query.data ?? savedAddress };
}
