import { parseShortCode, shortCodeFormat } from '@expat/contract/tickets';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const { alphabet, length } = shortCodeFormat;
const toFullWidth = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);
const typingStyles = [
  (character) => character,
  (character) => character.toLowerCase(),
  (character) => `${character} `,
  (character) => `${character}-`,
  (character) => ({ 0: 'o', 1: 'l' })[character] ?? character,
  toFullWidth,
];

test('a short code parses to itself however each character is typed', async () => {
  const keystroke = fc.tuple(fc.constantFrom(...alphabet), fc.constantFrom(...typingStyles));
  await fc.assert(
    fc.property(fc.array(keystroke, { minLength: length, maxLength: length }), (keystrokes) => {
      const typedCode = keystrokes.map(([character, applyStyle]) => applyStyle(character)).join('');
      expect(parseShortCode(typedCode)).toBe(keystrokes.map(([character]) => character).join(''));
    }),
    { seed: 4 },
  );
});

test.each(['', 'ABC12', 'ABC1234', 'ABC12U', '浩然浩然浩然'])('%j is not a short code', (text) => {
  expect(parseShortCode(text)).toBeUndefined();
});
