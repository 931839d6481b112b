import { cleanText, countCharacters, line, text } from '@expat/contract/core/text';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const anyCodeUnits = fc
  .array(fc.oneof(fc.nat(0xffff), fc.constantFrom(0, 13, 32, 0x200b, 0xd83d, 0xde00)))
  .map((units) => String.fromCharCode(...units));

test('cleaned text can always be stored, and cleaning again changes nothing', async () => {
  await fc.assert(
    fc.property(anyCodeUnits, (typed) => {
      const clean = cleanText(typed);
      expect(clean.isWellFormed()).toBe(true);
      expect(clean).not.toContain('\0');
      expect(cleanText(clean)).toBe(clean);
    }),
    { seed: 1 },
  );
});

test('lengths count characters as a person would', () => {
  expect(countCharacters('👨‍👩‍👧‍👦e\u0301𠮷')).toBe(3);
  expect(text({ max: 300 }).safeParse('👨‍👩‍👧‍👦'.repeat(300)).success).toBe(true);
  expect(text({ max: 300 }).safeParse('好'.repeat(301)).success).toBe(false);
});

test.each(['\u200b', '\u200d', '\u3164', ' ', '\n'])(
  'padding with %j does not reach a minimum',
  (padding) => {
    expect(text({ min: 20, max: 100 }).safeParse(`so${padding.repeat(30)}good`).success).toBe(false);
  },
);

test('one character cannot carry thousands of marks', () => {
  expect(text({ max: 30 }).safeParse(`a${'\u0301'.repeat(5000)}`).success).toBe(false);
});

test('a line has no breaks', () => {
  expect(line({ max: 30 }).parse('  Mei\r\n Lin ')).toBe('Mei Lin');
});
