import { discover } from '@expat/contract/discover';
import type { Feature } from '../../platform/feature.ts';
import { read } from '../../platform/http/route.ts';
import { selectCityPage } from './city-page.ts';
import { selectVenuePage } from './venue-page.ts';

export const discoverFeature: Feature = {
  routes: [read(discover.getCityPage, selectCityPage), read(discover.getVenuePage, selectVenuePage)],
};
