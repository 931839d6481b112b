import { expect, test } from 'vitest';
import { buildSearchOrder } from '../../app/src/features/search/search-order.ts';

const cityCenter = { lat: 31.22, lng: 121.46 };
const devicePosition = { lat: 31.2, lng: 121.4 };
const areaCenter = { lat: 31.3, lng: 121.5 };
const defaults = { sort: 'relevance', isMapShown: false, areaCenter: null, devicePosition, cityCenter };

test.each([
  ['the list is sorted by relevance', { areaCenter }, { sort: 'relevance' }],
  ['the map starts at the city centre', { isMapShown: true }, { sort: 'distance', ...cityCenter }],
  [
    'the map follows the searched area',
    { isMapShown: true, areaCenter },
    { sort: 'distance', ...areaCenter },
  ],
  ['a worldwide map is sorted by relevance', { isMapShown: true, cityCenter: null }, { sort: 'relevance' }],
  ['the map keeps the rating sort', { isMapShown: true, sort: 'rating' }, { sort: 'rating' }],
  ['distance is measured from the device', { sort: 'distance' }, { sort: 'distance', ...devicePosition }],
  [
    'distance falls back to the city centre',
    { sort: 'distance', devicePosition: null },
    { sort: 'distance', ...cityCenter },
  ],
])('%s', (_title, options, expected) => {
  expect(buildSearchOrder({ ...defaults, ...options })).toEqual(expected);
});
