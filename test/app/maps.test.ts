import { measureDistance } from '@expat/contract/geo';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getLandGeometry } from '../../app/src/features/maps/base-layers.ts';
import { createClusterIndex } from '../../app/src/features/maps/clusters.ts';
import { buildDirectionsUrl } from '../../app/src/features/maps/directions.ts';
import { computeScale, fitCamera, getScreenOffset } from '../../app/src/features/maps/geometry.ts';
import { frameLandmarks, selectLandmarks } from '../../app/src/features/maps/landmark-layout.ts';
import { formatNearLandmark, getLocalName } from '../../app/src/features/maps/local-text.ts';
import { buildMapStyle } from '../../app/src/features/maps/map-style.ts';
import { palettes } from '../../app/src/ui/theme/tokens.ts';

const shanghai = { lat: 31.2304, lng: 121.4737 };
const previewSize = { width: 358, height: 220 };
const venue = { ...shanghai, regionCode: 'CN', nameEn: 'Plane Tree', nameZh: '梧桐咖啡', nameLocal: null };
const position = fc.record({
  lat: fc.integer({ min: -6e5, max: 6e5 }).map((value) => value / 1e4),
  lng: fc.integer({ min: -12e5, max: 12e5 }).map((value) => value / 1e4),
});
const positions = fc.array(position, { minLength: 1, maxLength: 30 });

const getParameters = (provider, overrides) =>
  Object.fromEntries(new URL(buildDirectionsUrl(provider, { ...venue, ...overrides })).searchParams);

describe('directions', () => {
  test.each([
    ['amap', { to: '121.478223,31.228458,梧桐咖啡' }],
    ['baidu', { location: '31.234311,121.484781', coord_type: 'bd09ll' }],
    ['apple', { ll: '31.228458,121.478223' }],
    ['google', { destination: '31.228458,121.478223' }],
  ])('%s gets a mainland position in its own coordinate system', (provider, expected) => {
    expect(getParameters(provider)).toMatchObject(expected);
  });

  test.each([
    ['amap', { position: '114.158800,22.281900', coordinate: 'wgs84' }],
    ['baidu', { location: '22.281900,114.158800', coord_type: 'wgs84' }],
    ['apple', { ll: '22.281900,114.158800' }],
    ['google', { destination: '22.281900,114.158800' }],
  ])('%s gets a Hong Kong position in WGS-84', (provider, expected) => {
    expect(getParameters(provider, { regionCode: 'HK', lat: 22.2819, lng: 114.1588 })).toMatchObject(
      expected,
    );
  });

  test('a name cannot add parameters or coordinates', () => {
    expect(getParameters('amap', { nameZh: 'A,B&to=0#C' }).to).toBe('121.478223,31.228458,A B&to=0#C');
  });

  test.each([
    ['CN', '梧桐咖啡'],
    ['TH', 'กาแฟ'],
  ])('the local name in %s is %s', (regionCode, expected) => {
    expect(getLocalName({ ...venue, nameLocal: 'กาแฟ', regionCode })).toBe(expected);
  });
});

describe('geometry', () => {
  test('a fitted camera shows every position', async () => {
    const size = { width: 360, height: 500 };
    const isInView = ({ x, y }) => Math.abs(x) < size.width / 2 && Math.abs(y) < size.height / 2;
    await fc.assert(
      fc.property(positions, (items) =>
        items.every((item) => isInView(getScreenOffset(item, fitCamera(items, size)))),
      ),
      { seed: 6 },
    );
  });

  test('the scale bar agrees with the distance on the ground', () => {
    const camera = { center: shanghai, zoom: 14.3 };
    const eastward = { ...shanghai, lng: shanghai.lng + 0.01 };
    const { metres, width } = computeScale(camera);
    const expectedMetresPerPoint = measureDistance(shanghai, eastward) / getScreenOffset(eastward, camera).x;
    expect(metres / width / expectedMetresPerPoint).toBeCloseTo(1, 2);
  });

  test('a marker that overlaps an earlier or reserved one is dropped', () => {
    const candidates = [0.0001, 0.01, 0.0101].map((offset) => ({ ...shanghai, lng: shanghai.lng + offset }));
    const kept = selectLandmarks(candidates, [shanghai], { center: shanghai, zoom: 13.2 }, previewSize);
    expect(kept).toEqual([candidates[1]]);
  });

  test.each([0.001, 0.004, 0.015])('a neighbour %s° away is framed as a landmark', (offset) => {
    const neighbours = [{ ...shanghai, lng: shanghai.lng + offset }];
    const camera = frameLandmarks(shanghai, neighbours, previewSize);
    expect(selectLandmarks(neighbours, [shanghai], camera, previewSize)).toEqual(neighbours);
  });
});

describe('clusters', () => {
  test('every item is in exactly one cluster at any zoom', async () => {
    const property = fc.property(positions, fc.nat(18), (points, zoom) => {
      const items = points.map((point, index) => ({ ...point, index }));
      const clustered = createClusterIndex(items)(zoom).flatMap((cluster) => cluster.items);
      expect(clustered.toSorted((a, b) => a.index - b.index)).toEqual(items);
    });
    await fc.assert(property, { seed: 6 });
  });

  test('items at one position have no expansion zoom', () => {
    expect(createClusterIndex([shanghai, shanghai])(12)).toMatchObject([{ expansionZoom: undefined }]);
  });
});

describe('style', () => {
  test.each([undefined, 'https://tiles.example/city.pmtiles'])(
    'the style with tilesUrl %s is valid',
    (tilesUrl) => {
      expect(
        validateStyleMin(buildMapStyle({ palette: palettes.light, gridCenter: shanghai, tilesUrl })),
      ).toEqual([]);
    },
  );

  test('no land ring jumps across the antimeridian', () => {
    const rings = getLandGeometry().coordinates.flat();
    const steps = rings.flatMap((ring) =>
      ring.slice(1).map(([lng], index) => Math.abs(lng - ring[index][0])),
    );
    expect(Math.max(...steps)).toBeLessThan(180);
  });
});

test.each([
  ['CN', '上海博物馆', '上海博物馆附近'],
  ['JP', '上野公園', '上野公園の近く'],
  ['GB', 'Hyde Park', 'Near Hyde Park'],
])('a driver in %s reads that the venue is near %s', (regionCode, landmarkName, expectedText) => {
  expect(formatNearLandmark(landmarkName, regionCode)).toBe(expectedText);
});
