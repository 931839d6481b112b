import { geo } from '@expat/contract/geo';
import type { Feature } from '../../platform/feature.ts';
import { action, open, read } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { createCityLocator } from './city-locator.ts';
import { detectCity } from './detect-city.ts';
import { selectCities } from './search-cities.ts';

export const geoFeature: Feature = {
  routes: [
    // Fastify takes `request.ip` from X-Forwarded-For only when the peer is in TRUSTED_PROXIES.
    open(geo.detectCity, (ctx, _input, { request }) => detectCity(ctx, request.ip)),
    action(geo.findCityAt, async ({ sql }, { regionCode, ...position }) => {
      const city = await createCityLocator(sql)(position, regionCode);
      if (!city) throw new Refusal('not_found');
      return city;
    }),
    read(geo.searchCities, selectCities),
  ],
};
