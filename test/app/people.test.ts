import { regionCode, regionNames } from '@expat/contract/labels/regions';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { classifySwipe } from '../../app/src/features/matching/stack/swipe-gesture';
import { formatTripDates } from '../../app/src/features/matching/trips/format-trip-dates';
import { searchRegions } from '../../app/src/features/profiles/fields/search-regions';

test.each([
  ['hongkong', 'HK'],
  ['Macao', 'MO'],
  ['ＵＳＡ', 'US'],
  ['uk', 'GB'],
  ['ri ben', 'JP'],
  ['新西', 'NZ'],
  ["cote d'ivoire", 'CI'],
  ['Trinidad and Tobago', 'TT'],
])('searching regions for "%s" lists %s first', (query, expectedCode) => {
  expect(searchRegions(query, 'en')[0]).toBe(expectedCode);
});

test('a region is the first result for its own name in either language', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...regionCode.options), fc.constantFrom('en', 'zh'), (code, locale) => {
      expect(searchRegions(regionNames[code][locale], locale)[0]).toBe(code);
    }),
    { seed: 3 },
  );
});

test.each([
  ['2030-03-03', '2030-03-10', '3–10 March', '3月3日–10日'],
  ['2030-03-03', '2030-03-03', '3 March', '3月3日'],
  ['2030-12-28', '2031-01-02', '28 December – 2 January', '12月28日 – 1月2日'],
])('the trip %s to %s reads "%s" and "%s"', (startsOn, endsOn, expectedEn, expectedZh) => {
  expect(formatTripDates({ startsOn, endsOn }, 'en')).toBe(expectedEn);
  expect(formatTripDates({ startsOn, endsOn }, 'zh')).toBe(expectedZh);
});

test.each([
  ['a long drag to the right', { dx: 150, vx: 0 }, 'like'],
  ['a short fling to the left', { dx: -50, vx: -1 }, 'pass'],
  ['a short slow drag', { dx: 50, vx: 0.1 }, undefined],
  ['a long drag flung back to the centre', { dx: 150, vx: -1 }, undefined],
])('%s is classified correctly', (_description, gesture, expected) => {
  expect(classifySwipe(gesture)).toBe(expected);
});
