import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { curation } from '@expat/contract/curation';
import { beforeEach, describe, expect, test } from 'vitest';
import { useWorld } from '../../support/use-world.ts';
import {
  createFeature,
  exportTestFile,
  formatGeoJson,
  importTestFile,
  listVenueRows,
} from '../../support/venue-files.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
const importFile = (content, options) => importTestFile(world, content, options);
const createPoint = (lng, lat) => ({ type: 'Point', coordinates: [lng, lat] });

beforeEach(() => world.sql`delete from venues`.then(() => undefined));

describe('GeoJSON', () => {
  test('OpenStreetMap tags become the fields of a venue', async () => {
    const tags = {
      '@id': 'node/1',
      name: '老王面馆',
      'name:en': 'Wang’s Noodles',
      amenity: 'restaurant',
      cuisine: 'noodle;regional;sichuan',
      'addr:street': '武康路',
      'addr:street:en': 'Wukang Road',
      'addr:housenumber': '12',
      'contact:phone': '+86 21 5555 0100',
      opening_hours: 'Mo-Su 10:00-22:00',
    };
    await importFile(formatGeoJson(createFeature(tags)));

    expect(await listVenueRows(world)).toMatchObject([
      {
        osmId: 'node/1',
        nameEn: 'Wang’s Noodles',
        nameZh: '老王面馆',
        namePinyin: 'Lǎo Wáng Miàn Guǎn',
        cityId: cities.shanghai,
        category: 'restaurant',
        cuisines: ['noodles', 'sichuan'],
        addressEn: '12 Wukang Road',
        addressLocal: '武康路12号',
        phone: '+86 21 5555 0100',
        hours: 'Mo-Su 10:00-22:00',
        priceLevel: null,
      },
    ]);
  });

  test.each([
    [{ category: '咖啡馆', amenity: 'bar' }, 'cafe'],
    [{ amenity: 'bank', tourism: 'museum', type: 'multipolygon' }, 'museum'],
    [{ fclass: 'pub' }, 'bar'],
    [{ type: 'Fast Food' }, 'fast_food'],
    [{ amenity: 'bank' }, 'other'],
  ])('the category of %o is %s', async (tags, category) => {
    await importFile(formatGeoJson(createFeature({ name: 'A', ...tags })));
    expect(await listVenueRows(world)).toMatchObject([{ category }]);
  });

  test('an area is placed at its centroid, however its vertices are spread', async () => {
    const ring = [
      [121.4, 31.2],
      [121.401, 31.2],
      [121.402, 31.2],
      [121.42, 31.2],
      [121.42, 31.22],
      [121.4, 31.22],
      [121.4, 31.2],
    ];
    await importFile(
      formatGeoJson(createFeature({ name: 'Park' }, { type: 'Polygon', coordinates: [ring] })),
    );
    expect(await listVenueRows(world)).toMatchObject([{ lat: 31.21, lng: 121.41 }]);
  });

  test('Han characters in Japan are a local name', async () => {
    await importFile(formatGeoJson(createFeature({ name: '吉野家' }, createPoint(139.7, 35.69))));
    expect(await listVenueRows(world)).toMatchObject([
      { nameLocal: '吉野家', nameZh: null, namePinyin: null },
    ]);
  });

  test('unusable features are skipped with their reasons', async () => {
    const { text } = await importFile(
      formatGeoJson(
        createFeature({ name: 'A' }),
        createFeature(null),
        createFeature({ name: 'B' }, null),
        createFeature({ name: 'C' }, { type: 'Polygon', coordinates: [] }),
        7,
      ),
    );
    expect(text.split('\n')).toEqual([
      '5 rows: 1 added, 0 updated, 0 unchanged, 4 skipped.',
      'Cities: Shanghai 1',
      'Skipped 1, no name: feature 2',
      'Skipped 1, no position: feature 3',
      'Skipped 1, invalid geometry: feature 4',
      'Skipped 1, not a GeoJSON feature: feature 5',
    ]);
  });
});

describe('CSV', () => {
  const expected = [{ nameEn: 'McDonald’s', nameZh: '麦当劳', lat: 31.23, lng: 121.47 }];

  test.each([
    ['a byte-order mark and CRLF', '\ufeffname,lat,lng\r\nMcDonald’s 麦当劳,31.23,121.47\r\n'],
    ['semicolons and decimal commas', 'name;lat;lng\nMcDonald’s 麦当劳;31,23;121,47'],
    ['tabs and an empty cell', 'phone\tname\tlat\tlng\n\tMcDonald’s 麦当劳\t31.23\t121.47'],
    [
      'a title row and empty rows',
      'My "best" places, 2026\n\nname,lat,lng\n,,\nMcDonald’s 麦当劳,31.23,121.47\n\n',
    ],
    ['headers in any case', ' NAME , Latitude ,LONGITUDE\nMcDonald’s 麦当劳, 31.23, 121.47'],
    ['Chinese headers', '名稱,经度,纬度\nMcDonald’s 麦当劳,121.47,31.23'],
  ])('a file with %s gives the same venue', async (_description, content) => {
    const { rowCount } = await importFile(content);
    expect(rowCount).toBe(1);
    expect(await listVenueRows(world)).toMatchObject(expected);
  });

  test('GB18030 is refused with advice, and read with --encoding', async () => {
    const content = Buffer.concat([
      Buffer.from('name,lat,lng\n'),
      Buffer.from('bfa7b7c8', 'hex'),
      Buffer.from(',31.23,121.47'),
    ]);
    await expect(importFile(content)).rejects.toThrow('--encoding');
    await importFile(content, { encoding: 'GB18030' });
    expect(await listVenueRows(world)).toMatchObject([{ nameZh: '咖啡' }]);
  });

  test('bad rows are reported by their line in the file', async () => {
    const lines = [
      'Title',
      'name,lat,lng',
      '"Two\r\nlines",31.23,121.47',
      '',
      'A,north,121.47',
      'B,121.47,31.23',
      'C,0,0',
      'D, Inc,31.2,121.4',
    ];
    const { text } = await importFile(lines.join('\r\n'));
    expect(text).toContain('lat is not a number of degrees: line 6 (north)');
    expect(text).toContain('may be swapped: line 7');
    expect(text).toContain('no city at the position: line 8');
    expect(text).toMatch(/more cells than the header.*line 9/);
  });
});

describe('a broken file changes nothing', () => {
  const numbers = Array.from({ length: 600 }, (_, index) => index);
  const csv = `name,lat,lng,note\n${numbers.map((n) => `Cafe ${n},31.2,121.4,${'x'.repeat(200)}\n`).join('')}`;

  test.each([
    [
      'truncated GeoJSON',
      formatGeoJson(...numbers.map((n) => createFeature({ name: `Cafe ${n}` }))).slice(0, -20),
      'truncated',
    ],
    ['an unclosed quote', `${csv}"Open,31.2,121.4\n`, 'unclosed quote'],
    ['undecodable bytes at the end', Buffer.concat([Buffer.from(csv), Buffer.from([0xff])]), '--encoding'],
    ['no position columns', 'name,address\nA,B', 'No header row'],
    ['a repeated column', 'name,lat,lat,lng\nA,31,32,121', '"lat" twice'],
    ['JSON that is not GeoJSON', '{"elements":[]}', 'FeatureCollection'],
    ['no content', '', 'empty'],
  ])('%s', async (_description, content, message) => {
    await expect(importFile(content)).rejects.toThrow(message);
    expect(await listVenueRows(world)).toEqual([]);
  });

  test('a file over 200 MB', async () => {
    const path = join(world.mediaDir, 'sparse.csv');
    await writeFile(path, csv);
    await truncate(path, 201 * 2 ** 20);
    await expect(importFile('', { path })).rejects.toThrow('200 MB');
  });
});

describe('a later import', () => {
  const file = 'id,name,lat,lng\nnode/1,Alpha,31.21,121.47\n,Beta,31.22,121.47\nosm_3,Gamma,31.23,121.47';

  test('a dry run reports the result and stores nothing', async () => {
    expect(await importFile(file, { isDryRun: true })).toMatchObject({ addedCount: 3 });
    expect(await listVenueRows(world)).toEqual([]);
  });

  test('the same file adds nothing', async () => {
    await importFile(file);
    expect(await importFile(file)).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 3 });
  });

  test('a row that repeats within a file is added once', async () => {
    const { addedCount, text } = await importFile(`${file}\n,Beta,31.22,121.47`);
    expect(addedCount).toBe(3);
    expect(text).toContain('same venue as an earlier row: line 5');
  });

  test('a row without an ID matches the same name a few metres away', async () => {
    await importFile(file);
    expect(await importFile('name,lat,lng\nBeta,31.22004,121.47')).toMatchObject({
      addedCount: 0,
      updatedCount: 1,
    });
  });

  test('one OpenStreetMap object in two files is one venue with the fields of both', async () => {
    await importFile(
      formatGeoJson(createFeature({ '@id': 'node/7', name: '和平影都', 'name:en': 'Peace Cinema' })),
    );
    await importFile(formatGeoJson(createFeature({ osm_id: '7', name: '和平影院', fclass: 'cinema' })));
    expect(await listVenueRows(world)).toMatchObject([
      { nameEn: 'Peace Cinema', nameZh: '和平影院', category: 'cinema' },
    ]);
  });

  test('the same number in another city or of another element type is another object', async () => {
    await importFile(formatGeoJson(createFeature({ '@id': 'node/7', name: 'A' })));
    const { addedCount } = await importFile(
      formatGeoJson(
        createFeature({ '@id': 'way/7', name: 'B' }),
        createFeature({ osm_id: 7, name: 'C' }, createPoint(-0.12, 51.5)),
      ),
    );
    expect(addedCount).toBe(2);
  });

  test('it does not undo an edit, a closure or a merge', async () => {
    await importFile(file);
    const [alpha, beta, gamma] = await listVenueRows(world);
    const editor = await world.editor();
    await editor.call(curation.updateVenue, {
      venueId: beta.id,
      nameEn: 'Renamed',
      category: 'bar',
      position: { lat: 31.225, lng: 121.48 },
    });
    await editor.call(curation.setVenueClosed, { venueId: alpha.id, isClosed: true });
    await editor.call(curation.mergeVenue, { venueId: gamma.id, targetVenueId: beta.id });
    const curated = await listVenueRows(world);

    await importFile(file.replace('Alpha', 'Alpha Two').replace('Gamma', 'Gamma Two'));

    expect(await listVenueRows(world)).toEqual(curated);
  });
});

describe('the export', () => {
  const awkwardNames = [
    '=1+1',
    "'=quoted",
    '@home',
    '-',
    '+1',
    'a;=b',
    'Say "hi", please',
    'McDonald’s 麦当劳',
    "'Ohana",
  ];

  beforeEach(async () => {
    for (const nameEn of awkwardNames) await createTestVenue(world, { nameEn, phone: '+86 21 5555 0100' });
    await createTestVenue(world, {
      cityId: cities.london,
      lat: 51.5,
      lng: -0.12,
      status: 'closed',
      verifiedAt: world.clock.now(),
      cuisines: ['tea', 'dessert'],
      priceLevel: 3,
      osmId: 'way/9',
      deliveryUrl: 'https://example.com/order',
      partnerLinks: [{ kind: 'hotel', url: 'https://example.com/hotel' }],
    });
  });

  test('it has no cell that a spreadsheet would run', async () => {
    expect((await exportTestFile(world)).match(/(?<=(^|,)"?)[=+\-@][^,]*/gm)).toEqual(['-0.12']);
  });

  test('importing it changes nothing', async () => {
    expect(await importFile(await exportTestFile(world))).toMatchObject({ rowCount: 10, unchangedCount: 10 });
  });

  test('it restores the same venues in an empty database', async () => {
    const exported = await exportTestFile(world);
    await world.sql`delete from venues`;
    await importFile(exported);
    expect(await exportTestFile(world)).toBe(exported);
  });
});
