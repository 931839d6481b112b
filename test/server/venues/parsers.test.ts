import { getPartnerHost, partnerLink } from '@expat/contract/partner-links';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCoordinate } from '../../../server/src/features/venue-files/parse-values.ts';
import { escapeFormula, unescapeFormula } from '../../../server/src/features/venue-files/spreadsheet-text.ts';
import { assignNames, splitBilingualText } from '../../../server/src/features/venues/split-names.ts';

const propertyOptions = { seed: 1, numRuns: 300 };

test.each([
  ["McDonald's 麦当劳", "McDonald's", '麦当劳'],
  ['Pizza Hut - 必胜客', 'Pizza Hut', '必胜客'],
  ['十三少 Master 13', 'Master 13', '十三少'],
  ['鹿角巷（The Alley）', 'The Alley', '鹿角巷'],
  ['星巴克Starbucks', 'Starbucks', '星巴克'],
])('%s is two names', (name, nameEn, nameZh) => {
  expect(assignNames([name], 'CN')).toEqual({ nameEn, nameZh, nameLocal: null });
});

test.each([
  '85度C',
  'CoCo都可',
  'Melax 咖啡',
  '携程旅行 Café',
  '食之秘 B',
  'gaga(白玉兰广场店)',
  '上影CMC影院',
])('%s is one name', (name) => {
  expect(assignNames([name], 'CN')).toEqual({ nameEn: null, nameZh: name, nameLocal: null });
});

test.each([
  [['The Crown'], 'GB', { nameEn: 'The Crown' }],
  [['Tour Eiffel', 'Eiffel Tower'], 'FR', { nameLocal: 'Tour Eiffel', nameEn: 'Eiffel Tower' }],
  [['一蘭 Ichiran'], 'JP', { nameLocal: '一蘭', nameEn: 'Ichiran' }],
  [['ร้านกาแฟ'], 'TH', { nameLocal: 'ร้านกาแฟ' }],
])('the language of %o in %s', (names, regionCode, expected) => {
  expect(assignNames(names, regionCode)).toEqual({
    nameEn: null,
    nameZh: null,
    nameLocal: null,
    ...expected,
  });
});

test('splitting a name keeps every letter and digit, in order', async () => {
  const name = fc.string({
    unit: fc.constantFrom('Harbour', 'a', '麦当劳', '店', 'カ', '7', ' ', '-', '(', ')'),
  });
  const removePunctuation = (text) => text.replace(/[^\p{L}\p{N}]/gu, '');
  await fc.assert(
    fc.property(name, (text) => {
      expect(removePunctuation(splitBilingualText(text).join(''))).toBe(removePunctuation(text));
    }),
    propertyOptions,
  );
});

test.each([
  ['31°13′48″N', 31.23],
  ['３１．２３', 31.23],
  ['−33.5', -33.5],
  ['33.5° S', -33.5],
  ['3.123E+01', 31.23],
])('the latitude %s is %d', (text, degrees) => {
  expect(parseCoordinate(text, 'lat')).toBeCloseTo(degrees, 9);
});

test.each(['31.2.3', '0x1F', '31 23', '121.4E', '-31S', '31°75′', 'Infinity'])(
  '%s is not a latitude',
  (text) => {
    expect(() => parseCoordinate(text, 'lat')).toThrow('not a number');
  },
);

test('a coordinate parses the same with a decimal comma', async () => {
  await fc.assert(
    fc.property(fc.double({ min: -180, max: 180, noNaN: true }), (degrees) => {
      expect(parseCoordinate(String(degrees).replace('.', ','), 'lng')).toBeCloseTo(degrees, 12);
    }),
    propertyOptions,
  );
});

test('escaping a formula is reversible', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@＝a1") }), (text) => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    }),
    propertyOptions,
  );
});

test('the host shown for an accepted partner link is the one that a browser opens', async () => {
  const tail = fc.string({
    unit: fc.constantFrom('a.example', '.', '@', '\\', '/', ':', '80', '?', '#'),
    maxLength: 4,
  });
  await fc.assert(
    fc.property(tail, (text) => {
      const link = partnerLink.safeParse({ kind: 'hotel', url: `https://trip.example${text}` }).data;
      fc.pre(link !== undefined);
      expect(getPartnerHost(link)).toBe(new URL(link.url).hostname);
    }),
    propertyOptions,
  );
});
