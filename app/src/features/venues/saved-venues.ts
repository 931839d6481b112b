import { type SavedVenue, venues } from '@expat/contract/venues';
import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { type Loadable, useApiQuery } from '../../data';

export const savedVenueIdsAtom = atom<ReadonlySet<string>>(new Set<string>());

export function useSavedVenues(): Loadable<SavedVenue[]> {
  return useApiQuery(venues.listSaved, {}, { offline: true });
}

/**
 * Keeps the saved list in the offline cache, and publishes its IDs. Bookmark buttons read those, because
 * each button that observed the query would refetch it on mount.
 */
export function SavedVenuesSync(): null {
  const { data: savedVenues } = useSavedVenues();
  const setSavedIds = useSetAtom(savedVenueIdsAtom);
  useEffect(() => {
    setSavedIds(new Set(savedVenues?.map(({ venue }) => venue.id)));
    return () => setSavedIds(new Set());
  }, [savedVenues, setSavedIds]);
  return null;
}
