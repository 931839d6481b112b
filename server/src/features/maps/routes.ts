import { maps } from '@expat/contract/maps';
import type { Feature } from '../../platform/feature.ts';
import { open, read } from '../../platform/http/route.ts';
import { sendTilesFile } from './tiles-file.ts';
import { selectNearbyVenues, selectVenueAddress } from './venue-address.ts';

export const mapsFeature: Feature = {
  routes: [
    read(maps.getVenueAddress, selectVenueAddress),
    read(maps.listNearbyVenues, selectNearbyVenues),
    open(maps.getTilesFile, (ctx, _input, exchange) => sendTilesFile(ctx, exchange)),
  ],
};
