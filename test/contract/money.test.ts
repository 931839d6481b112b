import { parseYuan } from '@expat/contract/core/money';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from '../../app/src/i18n/numbers.ts';

test.each([
  ['0', 0],
  ['19.90', 1990],
  ['19.9', 1990],
  ['19,9', 1990],
  ['.5', 50],
  ['5.', 500],
  [' ￥１２。５ ', 1250],
  ['1,200', 120_000],
  ['88 元', 8800],
])('parseYuan reads %j as %i fen', (typedAmount, expected) => {
  expect(parseYuan(typedAmount)).toBe(expected);
});

test.each(['', '.', '-1', '1.234', '1e3', 'ten', '1.2.3', '9999999999'])(
  'parseYuan rejects %j',
  (typedAmount) => {
    expect(parseYuan(typedAmount)).toBeUndefined();
  },
);

test('parseYuan is the inverse of formatMoney', async () => {
  await fc.assert(
    fc.property(fc.nat(), (fen) => parseYuan(formatMoney(fen)) === fen),
    { seed: 4 },
  );
});
