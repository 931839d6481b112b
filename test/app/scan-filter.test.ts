import { expect, test } from 'vitest';
import { createScanFilter } from '../../app/src/features/tickets/door/scan-filter';

function filterScans(scans) {
  const isNewScan = createScanFilter();
  return scans.filter(([content, nowMs]) => isNewScan(content, nowMs)).map(([content]) => content);
}

test('a code that stays in view is accepted once', () => {
  expect(filterScans([0, 2000, 4000, 6000].map((nowMs) => ['A', nowMs]))).toEqual(['A']);
});

test('two codes in view together are each accepted once', () => {
  expect(filterScans([...'ABAB'].map((content, index) => [content, index * 400]))).toEqual(['A', 'B']);
});

test('a code shown again after 3 seconds out of view is accepted again', () => {
  expect(filterScans([0, 3000].map((nowMs) => ['A', nowMs]))).toEqual(['A', 'A']);
});
