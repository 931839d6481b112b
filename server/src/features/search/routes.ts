import { search } from '@expat/contract/search';
import type { Feature } from '../../platform/feature.ts';
import { action, precompiledRead } from '../../platform/http/route.ts';
import { findDuplicates } from './find-duplicates.ts';
import { selectVenueResults } from './find-venues.ts';

export const searchFeature: Feature = {
  routes: [
    precompiledRead(search.findVenues, selectVenueResults),
    action(search.findDuplicates, findDuplicates),
  ],
};
