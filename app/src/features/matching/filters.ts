import { citySummary } from '@expat/contract/geo';
import { statusFilter } from '@expat/contract/matching';
import { profileLimits } from '@expat/contract/profiles';
import { z } from 'zod';
import { preferenceAtom } from '../../data';

/** The upper bound means "and older". */
export const ageBounds: [number, number] = [profileLimits.minAge, 70];

const peopleFilters = z.object({
  isWorldwide: z.boolean(),
  /** Null follows the member's home city. */
  city: citySummary.nullable(),
  status: statusFilter,
  ageRange: z.tuple([z.int(), z.int()]),
});
export type PeopleFilters = z.infer<typeof peopleFilters>;

export const defaultFilters: PeopleFilters = {
  isWorldwide: false,
  city: null,
  status: 'all',
  ageRange: ageBounds,
};

export const filtersAtom = preferenceAtom('peopleFilters', peopleFilters, defaultFilters);

export function formatAgeRange([minAge, maxAge]: PeopleFilters['ageRange']): string {
  return `${minAge}–${maxAge}${maxAge === ageBounds[1] ? '+' : ''}`;
}
