import { measureDistance } from '@expat/contract/geo';
import { search } from '@expat/contract/search';
import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { importTestFile } from '../../support/venue-files.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
let member;

async function findNames(input) {
  const { items } = await member.call(search.findVenues, { cityId: cities.shanghai, ...input });
  return items.map((venue) => venue.nameEn ?? venue.nameZh ?? venue.nameLocal);
}

beforeAll(async () => {
  member = await world.member();
  const fixtures = [
    { nameZh: '星巴克', category: 'cafe', priceLevel: 2, ratingSum: 12, reviewCount: 4 },
    { nameZh: '翠華茶餐廳', priceLevel: 1, ratingSum: 9, reviewCount: 2, tags: ['english_menu', 'quiet'] },
    { nameEn: 'Café Crème', ratingSum: 5, reviewCount: 1, tags: ['quiet'] },
    { nameEn: 'McDonald’s', nameZh: '麦当劳' },
    { nameZh: '海底捞火锅', lat: 31.25, lng: 121.5 },
    { nameZh: '绿波廊', cuisines: ['shanghainese'] },
    { nameZh: '莱莱小笼' },
    { nameZh: '小杨生煎' },
    { nameEn: 'Duck King' },
    { nameEn: 'Near Me' },
    { nameLocal: 'ラーメン一番' },
    { nameEn: 'Bund' },
    { nameEn: 'Bund Terrace', ratingSum: 3, reviewCount: 1 },
    { nameEn: 'On the Bund', ratingSum: 18, reviewCount: 9 },
    { nameEn: 'Bund Closed', status: 'closed' },
    { nameEn: 'Bund Hidden', status: 'hidden' },
    { nameEn: 'The Crown', cityId: cities.london, lat: 51.5, lng: -0.12 },
  ];
  for (const fixture of fixtures)
    await createTestVenue(world, { nameEn: null, nameZh: null, category: 'other', ...fixture });
});

test.each([
  ['星巴克', '星巴克'],
  ['巴', '星巴克'],
  ['xingbake', '星巴克'],
  ['Xīng bā k', '星巴克'],
  ['XBK', '星巴克'],
  ['茶餐厅', '翠華茶餐廳'],
  ['chacanting', '翠華茶餐廳'],
  ['麥當勞', 'McDonald’s'],
  ["mcdonald's", 'McDonald’s'],
  ['ＭＣＤ', 'McDonald’s'],
  ['creme cafe', 'Café Crème'],
  ['lvbo', '绿波廊'],
  ['lübo', '绿波廊'],
  ['メン', 'ラーメン一番'],
])('the name query %s finds %s', async (query, name) => {
  expect(await findNames({ query })).toEqual([name]);
});

test.each([
  ['coffee', ['星巴克']],
  ['咖啡', ['星巴克', 'Café Crème']],
  ['星巴克咖啡', ['星巴克']],
  ['hot pot', ['海底捞火锅']],
  ['本帮菜', ['绿波廊']],
])('the category or cuisine word %s crosses languages', async (query, names) => {
  expect(await findNames({ query })).toEqual(names);
});

test.each([
  ['soup dumplings', '莱莱小笼'],
  ['xiaolongbao', '莱莱小笼'],
  ['potstickers', '小杨生煎'],
  ['烤鸭', 'Duck King'],
])('the dish %s finds %s, which is named in the other language', async (query, name) => {
  expect(await findNames({ query })).toEqual([name]);
});

test.each(['best hot pot near me', '附近的火锅'])('the stop words in %s are ignored', async (query) => {
  expect(await findNames({ query })).toEqual(['海底捞火锅']);
});

test('a query of only stop words is matched against names', async () => {
  expect(await findNames({ query: 'near me' })).toEqual(['Near Me']);
});

test('characters that are not adjacent in a name do not match', async () => {
  expect(await findNames({ query: '海底火' })).toEqual([]);
});

test('a whole name ranks above a prefix and a later word, and closed or hidden venues are left out', async () => {
  expect(await findNames({ query: 'bund' })).toEqual(['Bund', 'Bund Terrace', 'On the Bund']);
});

test('reviewed venues come first, then unreviewed ones from the city centre outwards', async () => {
  const expectedVenues = [
    { nameEn: 'Harbour Reviewed', lat: 31.6, ratingSum: 3, reviewCount: 1 },
    { nameEn: 'Harbour Central', lat: 31.22 },
    { nameEn: 'Harbour Inner', lat: 31.25 },
    { nameEn: 'Harbour Outer', lat: 31.3 },
    { nameEn: 'Harbour Rural', lat: 31.5 },
  ];
  for (const venue of expectedVenues.toReversed())
    await createTestVenue(world, { nameZh: null, category: 'other', ...venue });

  expect(await findNames({ query: 'harbour' })).toEqual(expectedVenues.map(({ nameEn }) => nameEn));
});

test('a venue in another city is found only worldwide', async () => {
  expect(await findNames({ query: 'crown' })).toEqual([]);
  expect(await findNames({ query: 'crown', cityId: undefined })).toEqual(['The Crown']);
});

test.each([
  [{ categories: ['cafe', 'bar'] }, ['星巴克']],
  [{ priceLevels: ['1', '2'] }, ['星巴克', '翠華茶餐廳']],
  [{ tags: ['quiet', 'english_menu'] }, ['翠華茶餐廳']],
  [{ minRating: 4.5 }, ['翠華茶餐廳', 'Café Crème']],
  [{ minRating: 4.5, sort: 'rating' }, ['Café Crème', '翠華茶餐廳']],
])('the filter %o', async (input, names) => {
  expect(await findNames(input)).toEqual(names);
});

test('sorting by distance needs a position', async () => {
  await expectRefusal(findNames({ sort: 'distance' }), 'invalid_input');
});

test('any text is a valid query', async () => {
  const syntax = fc.string({ unit: fc.constantFrom(..."'\\:*&|!()<->%_^$#a 咖\u0e31") });
  await fc.assert(
    fc.asyncProperty(fc.oneof(syntax, fc.string({ unit: 'binary' })), async (query) => {
      expect((await member.send(search.findVenues, { query })).status).toBe(200);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a venue is found at every keystroke of any of its last words', async () => {
  const alphabets = ['abcé1', '老新咖啡廳绿𠮷', 'ラーメン', '한국식당', 'ผัดไทย', 'чай'];
  const word = fc.oneof(
    ...alphabets.map((letters) =>
      fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 14 }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(word, { minLength: 1, maxLength: 4 }),
      fc.nat(),
      fc.nat(),
      async (words, start, length) => {
        const { id } = await createTestVenue(world, {
          nameEn: null,
          nameZh: words.join(' '),
          cityId: cities.bangkok,
        });
        const characters = [...words.slice(start % words.length).join(' ')];
        const query = characters.slice(0, 1 + (length % characters.length)).join('');

        const names = await findNames({ query, cityId: cities.bangkok });
        await world.sql`delete from venues where id = ${id}`;
        expect(names).toEqual([words.join(' ')]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('likely duplicates have a similar name nearby, also in pinyin, or are in the same building', async () => {
  const findDuplicates = async (name, lat) =>
    (await member.call(search.findDuplicates, { name, lat, lng: 121.5 })).map(({ nameZh }) => nameZh);
  expect(await findDuplicates('Haidilao', 31.253)).toEqual(['海底捞火锅']);
  expect(await findDuplicates('Another Name', 31.2501)).toEqual(['海底捞火锅']);
  expect(await findDuplicates('Another Name', 31.253)).toEqual([]);
  expect(await findDuplicates('海底捞', 31.28)).toEqual([]);
});

describe('in a city with more venues than one index walk covers', () => {
  const origin = { lat: 30.66, lng: 104.06 };
  const getSortValue = {
    relevance: (venue) => (venue.nameEn.startsWith('Old') ? 100 : 0) - venue.reviewCount,
    rating: (venue) => -venue.avgRating,
    distance: (venue) => Math.round(measureDistance(origin, venue)),
  };

  beforeAll(async () => {
    const rows = Array.from({ length: 900 }, (_, n) => {
      const word = n % 30 === 0 ? 'Rare' : ['Plain', 'Common', 'Plain'][n % 3];
      return `${n % 7 === 0 ? 'Old ' : ''}${word} ${n},${30.6 + ((n * 37) % 101) / 900},${104 + ((n * 53) % 103) / 900}`;
    });
    await importTestFile(world, ['name,lat,lng', ...rows].join('\n'));
    await world.sql`
      update venues set review_count = 3 + (lat * 900)::int % 3, rating_sum = 5 + (lng * 900)::int % 10
      where city_id = ${cities.chengdu} and lat < 30.68`;
  });

  test.each(
    ['relevance', 'rating', 'distance'].flatMap((sort) => [
      [sort, 'common', 300],
      [sort, 'rare', 30],
    ]),
  )('paging by %s lists every match of "%s" once, in order', async (sort, query, expectedCount) => {
    const venues = [];
    let cursor;
    do {
      const page = await member.call(search.findVenues, {
        query,
        sort,
        cityId: cities.chengdu,
        ...origin,
        limit: 25,
        cursor,
      });
      venues.push(...page.items);
      cursor = page.next;
    } while (cursor);

    const sortValues = venues.map(getSortValue[sort]);
    expect(venues).toHaveLength(expectedCount);
    expect(new Set(venues.map(({ id }) => id)).size).toBe(expectedCount);
    expect(sortValues).toEqual(sortValues.toSorted((a, b) => a - b));
  });
});
