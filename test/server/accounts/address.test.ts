import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAddress } from '../../../server/src/features/accounts/index.ts';

test.each([
  ['  Emma.Hart@Example.COM ', 'emma.hart@example.com'],
  ['emma ＠example。com', 'emma@example.com'],
  ['138 0013 8000', '+8613800138000'],
  ['＋８６ １３８－００１３－８０００', '+8613800138000'],
  ['(+86) 13800138000', '+8613800138000'],
  ['008613800138000', '+8613800138000'],
  ['013800138000', '+8613800138000'],
  ['+44 (0)7400 123456', '+447400123456'],
])('%j is %s', (typed, stored) => {
  expect(parseAddress(typed).value).toBe(stored);
});

test.each(['emma', 'emma@', '12345', 'a@example.com,b@example.com', 'call 13800138000'])(
  '%j is no address',
  (typed) => {
    expect(parseAddress(typed)).toBeUndefined();
  },
);

test('separators between the digits never change a number', async () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '\u3000', '.'), { minLength: 11, maxLength: 11 });
  await fc.assert(
    fc.property(separators, (between) => {
      const typed = [...'13912345678'].map((digit, index) => between[index] + digit).join('');
      expect(parseAddress(`+86${typed}`).value).toBe('+8613912345678');
    }),
    { seed: 1 },
  );
});
