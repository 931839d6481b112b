import type { Endpoint } from '@expat/contract/core/endpoint';
import { curation } from '@expat/contract/curation';
import { discover } from '@expat/contract/discover';
import { guides } from '@expat/contract/guides';
import { maps } from '@expat/contract/maps';
import { reviews } from '@expat/contract/reviews';
import { search } from '@expat/contract/search';
import { venues } from '@expat/contract/venues';

/** The reads to refresh after a venue is added, edited, closed or merged. */
export const venueReads = [curation, discover, guides, maps, reviews, search, venues]
  .flatMap((endpoints) => Object.values<Endpoint>(endpoints))
  .filter(({ method }) => method === 'GET');
