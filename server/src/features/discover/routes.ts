import { discover } from '@expat/contract/discover';
import type { Feature } from '../../platform/feature.ts';
import { precompiledRead } from '../../platform/http/route.ts';
import { selectCityPage } from './city-page.ts';
import { selectVenuePage } from './venue-page.ts';

export const discoverFeature: Feature = {
  routes: [
    precompiledRead(discover.getCityPage, selectCityPage),
    precompiledRead(discover.getVenuePage, selectVenuePage),
  ],
};
