import type { VenueAddress } from '@expat/contract/maps';
import gcoord from 'gcoord';
import { getLocalName } from './local-text';

type MapProvider = 'amap' | 'baidu' | 'apple' | 'google';

const sourceName = 'expatsocial';

/** Google is blocked in mainland China, and Amap and Baidu cover little outside it. */
export function listMapProviders({ regionCode }: VenueAddress): MapProvider[] {
  return regionCode === 'CN' ? ['amap', 'baidu', 'apple', 'google'] : ['google', 'apple', 'amap', 'baidu'];
}

/**
 * Mainland street maps use GCJ-02, or BD-09 for Baidu. The region decides on conversion, because gcoord
 * also shifts positions in Hong Kong, Taipei and Bangkok.
 */
export function buildDirectionsUrl(provider: MapProvider, venue: VenueAddress): string {
  const isMainland = venue.regionCode === 'CN';
  const mainlandSystem = provider === 'baidu' ? gcoord.BD09 : gcoord.GCJ02;
  const [lng, lat] = gcoord
    .transform([venue.lng, venue.lat], gcoord.WGS84, isMainland ? mainlandSystem : gcoord.WGS84)
    .map((degrees) => degrees.toFixed(6));
  // Amap splits its `to` parameter at commas.
  const name = encodeURIComponent(getLocalName(venue).replaceAll(',', ' '));

  switch (provider) {
    case 'amap':
      return isMainland
        ? `https://uri.amap.com/navigation?to=${lng},${lat},${name}&src=${sourceName}&callnative=1`
        : `https://uri.amap.com/marker?position=${lng},${lat}&name=${name}&coordinate=wgs84&src=${sourceName}&callnative=1`;
    case 'baidu':
      return `https://api.map.baidu.com/marker?location=${lat},${lng}&title=${name}&content=${name}&coord_type=${isMainland ? 'bd09ll' : 'wgs84'}&output=html&src=${sourceName}`;
    case 'apple':
      return `https://maps.apple.com/?ll=${lat},${lng}&q=${name}`;
    case 'google':
      return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  }
}
