import { geo } from '@expat/contract/geo';
import { expect, test } from 'vitest';
import { loadCities } from '../../../server/src/features/geo/index.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();

/** The addresses are only looked up in the bundled data. The request itself never leaves the process. */
async function detectCity(forwardedFor, remoteAddress = '127.0.0.1') {
  const response = await world.server.http.inject({
    url: '/geo/city',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });
  return response.json().city ?? response.json().error.code;
}

test('GET /geo/city gives the five fields without a sign-in', async () => {
  expect(await world.guest.call(geo.detectCity, {})).toEqual({
    city: 'Shanghai',
    country_code: 'CN',
    latitude: 31.22,
    longitude: 121.46,
    timezone: 'Asia/Shanghai',
  });
});

test.each([
  ['202.115.32.43', 'Chengdu'],
  ['::ffff:202.115.32.43', 'Chengdu'],
  ['2409:8a1e:100::1', 'Shanghai'],
  ['147.8.2.1', 'Hong Kong'],
  ['140.112.8.116', 'Taipei'],
  ['161.200.192.4', 'Bangkok'],
  ['192.168.1.5', 'not_found'],
  ['192.0.2.1', 'not_found'],
  ['not an address', 'not_found'],
])('the address %s gives %s', async (address, expected) => {
  expect(await detectCity(address)).toBe(expected);
});

test('a forwarded address from a peer that is not a trusted proxy is ignored', async () => {
  expect(await detectCity('202.115.32.43', '192.0.2.1')).toBe('not_found');
});

test.each([
  ['Shanghai', 'Shanghai'],
  ['上海市', 'Shanghai'],
  ['sh', 'Shanghai'],
  ['廣州', 'Guangzhou'],
  ['xian', 'Xi’an'],
  ['lun dun', 'London'],
  ['London, UK', 'London'],
  ['SAO PAULO', 'São Paulo'],
  ['Brooklyn', 'New York'],
  ['澳门', 'Macau'],
  ['宿迁', 'Suqian'],
])('the city query %s lists %s first', async (query, nameEn) => {
  const member = await world.member();
  expect((await member.call(geo.searchCities, { query }))[0].nameEn).toBe(nameEn);
});

test('without a query, cities that have venues come first', async () => {
  await createTestVenue(world, { cityId: cities.bangkok });
  const member = await world.member();
  const [first, second] = await member.call(geo.searchCities, {});
  expect([first.nameEn, second.nameEn]).toEqual(['Bangkok', 'Shanghai']);
});

test.each([
  ['Croydon', 51.372, -0.099, 'London'],
  ['Sheung Shui, beside the border', 22.501, 114.128, 'Hong Kong'],
  ['Luohu, across that border', 22.545, 114.118, 'Shenzhen'],
  ['central Foshan', 23.03, 113.115, 'Foshan'],
  ['Baota Hill', 36.594, 109.494, 'Yan’an'],
  ['Makati', 14.554, 121.024, 'Manila'],
])('%s belongs to its city', async (_description, lat, lng, nameEn) => {
  const member = await world.member();
  expect((await member.call(geo.findCityAt, { lat, lng })).nameEn).toBe(nameEn);
});

test('the open sea has no city', async () => {
  await expectRefusal((await world.member()).call(geo.findCityAt, { lat: 0, lng: 0 }), 'not_found');
});

test('a new version of the city list updates the stored cities', async () => {
  await world.sql`update cities set name_zh = null where id = ${cities.london}`;
  await world.sql`delete from database_marks where name like 'cities %'`;
  await loadCities(world.sql);
  expect(await world.sql`select name_zh from cities where id = ${cities.london}`).toEqual([
    { nameZh: '伦敦' },
  ]);
});
