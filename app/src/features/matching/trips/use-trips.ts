import { matching, type Trip } from '@expat/contract/matching';
import { type Loadable, useApiQuery } from '../../../data';

export function useTrips(): Loadable<Trip[]> {
  return useApiQuery(matching.listTrips, {}, { offline: true });
}
