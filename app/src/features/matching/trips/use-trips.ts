import { discover } from '@expat/contract/discover';
import { matching, type Trip } from '@expat/contract/matching';
import { useEffect } from 'react';
import { type Loadable, useApiQuery, useIsOnline, useServices } from '../../../data';

export function useTrips(): Loadable<Trip[]> {
  return useApiQuery(matching.listTrips, {}, { offline: true });
}

/** Stores the Discover page of each trip's city at start-up, on reconnection and when the trips change. */
export function useOfflineTripCities(): void {
  const { cache } = useServices();
  const { data: trips } = useTrips();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    for (const { city } of trips ?? []) cache.keepForOffline(discover.getCityPage, { cityId: city.id });
  }, [trips, isOnline, cache]);
}
