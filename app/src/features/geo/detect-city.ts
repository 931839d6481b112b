import { type City, geo, type Position } from '@expat/contract/geo';
import { toFailure } from '../../data/api-error';
import type { Api } from '../../data/api';

function ignoreNotFound(error: unknown): null {
  if (toFailure(error).code === 'not_found') return null;
  throw error;
}

async function findCityByIp(api: Api): Promise<City> {
  const { latitude, longitude, country_code } = await api.call(geo.detectCity, {});
  return api.call(geo.findCityAt, { lat: latitude, lng: longitude, regionCode: country_code });
}

/** The city of `position`, else of the IP address, else null. */
export async function detectCity(api: Api, position: Position | null): Promise<City | null> {
  // Three decimal places (about 100 m) find the city without sending the exact position.
  const coarsePosition = position && {
    lat: Number(position.lat.toFixed(3)),
    lng: Number(position.lng.toFixed(3)),
  };
  const city = coarsePosition && (await api.call(geo.findCityAt, coarsePosition).catch(ignoreNotFound));
  return city ?? findCityByIp(api).catch(ignoreNotFound);
}
