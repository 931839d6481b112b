import { expect, test } from 'vitest';
import { buildPhoneUrl, formatOpeningHours } from '../../app/src/features/discover/venue/contact-formats.ts';
import { getCompassDirection } from '../../app/src/features/geo/compass.ts';
import { parseGuideBody } from '../../app/src/features/guides/parse-body.ts';
import { parseSpend } from '../../app/src/features/reviews/review-form.ts';

test.each([
  ['Mo-Su 08:00-19:00', 'en', 'Daily 08:00–19:00'],
  ['Mo-Fr 11:00-14:00,17:00-21:30; Su off', 'en', 'Mon–Fri 11:00–14:00, 17:00–21:30\nSun closed'],
  ['Sa,Su,PH 10:00-18:00', 'zh', '周六、周日、节假日 10:00–18:00'],
  ['24/7', 'zh', '24 小时营业'],
  ['We open at 9, closed in August', 'zh', 'We open at 9, closed in August'],
])('opening hours %j in %s are %j', (hours, locale, expected) => {
  expect(formatOpeningHours(hours, locale)).toBe(expected);
});

test.each([
  [31.3, 121.4, 'north'],
  [31.3, 121.39, 'north'],
  [31.2, 121.5, 'east'],
  [31.1, 121.39, 'south'],
  [31.1, 121.3, 'southWest'],
  [31.3, 121.3, 'northWest'],
])('from 31.2, 121.4 the position %d, %d lies %s', (lat, lng, expected) => {
  expect(getCompassDirection({ lat: 31.2, lng: 121.4 }, { lat, lng })).toBe(expected);
});

test.each([
  ['+852 2522-1234;+852 2522 9999', 'tel:+85225221234'],
  ['（021）６４３３ 0000 转 12', 'tel:02164330000'],
])('the phone number %j dials %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

test.each([
  [' ', null],
  ['¥１９．９', 1990],
  ['about 50', NaN],
])('the spend %j parses to %s', (typedAmount, expected) => {
  expect(parseSpend(typedAmount)).toBe(expected);
});

test.each([
  ['# Morning', { isHeading: true, text: 'Morning' }],
  ['＃上午', { isHeading: true, text: '上午' }],
  ['## 2 hours later', { isHeading: true, text: '2 hours later' }],
  ['\n#1 on our list\n\n#', { isHeading: false, text: '#1 on our list' }],
])('the guide text %j is one block', (body, expected) => {
  expect(parseGuideBody(body)).toEqual([expected]);
});
