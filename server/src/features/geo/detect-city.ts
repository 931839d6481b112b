import { BlockList, isIP, isIPv4 } from 'node:net';
import type { OutputOf } from '@expat/contract/core/endpoint';
import type { City, geo } from '@expat/contract/geo';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { createCityLocator } from './city-locator.ts';
import { lookUpIpPosition, lookUpMainlandCityName } from './ip-databases.ts';

// These have no location, so they are answered without loading a database.
const privateRanges = new BlockList();
privateRanges.addSubnet('10.0.0.0', 8);
privateRanges.addSubnet('127.0.0.0', 8);
privateRanges.addSubnet('172.16.0.0', 12);
privateRanges.addSubnet('192.168.0.0', 16);
privateRanges.addAddress('::1', 'ipv6');
privateRanges.addSubnet('fc00::', 7, 'ipv6');
privateRanges.addSubnet('fe80::', 10, 'ipv6');

async function findMainlandCity(sql: Sql, address: string): Promise<City | undefined> {
  const name = await lookUpMainlandCityName(address);
  if (!name) return undefined;
  const [city] = await sql<City[]>`
    select id, name_en, name_zh, region_code, time_zone, lat, lng
    from cities where region_code = 'CN' and name_zh = ${name} order by population desc limit 1`;
  return city;
}

async function findWorldCity(sql: Sql, address: string): Promise<City | undefined> {
  const record = await lookUpIpPosition(address);
  if (!record) return undefined;
  return createCityLocator(sql)({ lat: record.latitude, lng: record.longitude }, record.country_code);
}

/** ip2region is asked first, because DB-IP places many mainland networks in Beijing. */
export async function detectCity(
  { sql }: Context,
  callerAddress: string,
): Promise<OutputOf<typeof geo.detectCity>> {
  const address = callerAddress.replace(/^::ffff:(?=\d+\.)/i, '').replace(/%.*/, '');
  const isPublic = isIP(address) !== 0 && !privateRanges.check(address, isIPv4(address) ? 'ipv4' : 'ipv6');
  const city = isPublic && ((await findMainlandCity(sql, address)) ?? (await findWorldCity(sql, address)));
  if (!city) throw new Refusal('not_found');

  return {
    city: city.nameEn,
    country_code: city.regionCode,
    latitude: Math.round(city.lat * 100) / 100,
    longitude: Math.round(city.lng * 100) / 100,
    timezone: city.timeZone,
  };
}
