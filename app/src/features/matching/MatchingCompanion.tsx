import type { ReactNode } from 'react';
import { MatchSheet } from './MatchSheet';
import { useOfflineTripCities } from './trips/use-trips';

export function MatchingCompanion(): ReactNode {
  useOfflineTripCities();
  return <MatchSheet />;
}
