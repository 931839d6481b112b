import { parseYuan } from '@expat/contract/core/money';
import { tipAmountFen } from '@expat/contract/wallet';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const parseTip = (typedAmount) => tipAmountFen.safeParse(parseYuan(typedAmount)).data;
const convertToFullWidth = (text) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

test.each(['19.9', '¥19.90', '１９．９'])('%s is a tip of 1,990 fen', (typedAmount) => {
  expect(parseTip(typedAmount)).toBe(1990);
});

test.each(['0', '0.99', '500.01', '-5', '5.005', ''])('%j is not a tip', (typedAmount) => {
  expect(parseTip(typedAmount)).toBeUndefined();
});

test('every spelling of every amount from ¥1 to ¥500 gives its exact fen', async () => {
  const spelling = fc.record({
    fen: fc.integer({ min: 100, max: 50_000 }),
    prefix: fc.constantFrom('', '¥', '￥ '),
    suffix: fc.constantFrom('', '元', ' '),
    separator: fc.constantFrom('.', ',', '。'),
    hasTrailingZeros: fc.boolean(),
    isFullWidth: fc.boolean(),
  });
  await fc.assert(
    fc.property(spelling, ({ fen, prefix, suffix, separator, hasTrailingZeros, isFullWidth }) => {
      const digits = (hasTrailingZeros ? (fen / 100).toFixed(2) : String(fen / 100)).replace('.', separator);
      expect(parseTip(prefix + (isFullWidth ? convertToFullWidth(digits) : digits) + suffix)).toBe(fen);
    }),
    { seed: 5, numRuns: 2000 },
  );
});
