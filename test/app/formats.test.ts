import * as fc from 'fast-check';
import { Settings } from 'luxon';
import { expect, test } from 'vitest';
import { createDateFormats } from '../../app/src/i18n/dates.ts';
import { formatCount, formatDistance, formatMoney } from '../../app/src/i18n/numbers.ts';

Settings.defaultZone = 'Asia/Shanghai';
const now = () => Date.parse('2027-01-07T00:30:00+08:00');
const [en, zh] = [createDateFormats('en', now), createDateFormats('zh', now)];

test('a time is shown in its place’s zone, labelled only when the phone’s differs', () => {
  const evening = '2027-01-08T11:30:00Z';
  expect(en.dateTime(evening, 'Asia/Shanghai')).toBe('Fri 8 Jan, 7:30 pm');
  expect(zh.dateTime(evening, 'Asia/Hong_Kong')).toBe('1月8日 周五 19:30');
  expect(en.dateTime(evening, 'Asia/Bangkok')).toBe('Fri 8 Jan, 6:30 pm (GMT+7)');
});

test('past times go by the calendar and gain a year when needed', () => {
  expect(en.day('2027-01-06T23:50:00+08:00')).toBe('Yesterday');
  expect(zh.ago('2027-01-06T23:50:00+08:00')).toBe('40分钟前');
  expect(en.ago('2026-12-01T12:00:00+08:00')).toBe('1 Dec 2026');
});

test('counts and distances are shortened as each language does it', () => {
  expect([999, 1250, 12_345, 999_999].map((count) => formatCount('en', count))).toEqual([
    '999',
    '1.2k',
    '12k',
    '999k',
  ]);
  expect([9999, 12_345].map((count) => formatCount('zh', count))).toEqual(['9999', '1.2万']);
  expect([formatDistance('en', 996), formatDistance('zh', 1234), formatDistance('en', 42)]).toEqual([
    '1 km',
    '1.2公里',
    '40 m',
  ]);
});

test('money loses no fen', async () => {
  expect([100, 1990, 120_005].map(formatMoney)).toEqual(['¥1', '¥19.90', '¥1,200.05']);
  await fc.assert(
    fc.property(fc.nat(), (fen) => {
      const [yuan, rest = '00'] = formatMoney(fen).replace(/[¥,]/g, '').split('.');
      expect(Number(yuan + rest)).toBe(fen);
    }),
    { seed: 1 },
  );
});
