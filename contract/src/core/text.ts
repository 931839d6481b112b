import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// eslint-disable-next-line no-control-regex -- control characters are what it removes
const unprintable = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\u200b\u202a-\u202e\u2060\ufeff]/g;
// With the u flag a surrogate matches only when it has no partner.
const loneSurrogate = /[\ud800-\udfff]/gu;
const invisible = /\p{Default_Ignorable_Code_Point}/gu;

// The longest emoji takes 15 UTF-16 units; more than that per character is stacked marks.
const maxUnitsPerCharacter = 16;

export function cleanText(value: string): string {
  return value.replace(loneSurrogate, '\ufffd').replace(unprintable, '').replace(/\r\n?/g, '\n').trim();
}

/** Counts as a person would: an emoji or an accented letter is one character. */
export function countCharacters(value: string): number {
  return countGraphemes(value);
}

interface TextLimits {
  min?: number;
  max: number;
}

function isTooLong(value: string, max: number): boolean {
  return value.length > max && (value.length > max * maxUnitsPerCharacter || countCharacters(value) > max);
}

function isTooShort(value: string, min: number): boolean {
  const visible = value.replace(invisible, '').replace(/\s+/g, ' ').trim();
  return countCharacters(visible.slice(0, min * maxUnitsPerCharacter)) < min;
}

function limited(schema: z.ZodString, { min = 0, max }: TextLimits): z.ZodString {
  return schema.check(({ value: input, issues }) => {
    if (isTooLong(input, max)) {
      issues.push({ code: 'too_big', origin: 'string', maximum: max, inclusive: true, input });
    } else if (min > 0 && isTooShort(input, min)) {
      issues.push({ code: 'too_small', origin: 'string', minimum: min, inclusive: true, input });
    }
  });
}

/** Text that a person typed, cleaned so that it can be stored, with its length in visible characters. */
export function text(limits: TextLimits): z.ZodString {
  return limited(z.string().overwrite(cleanText), limits);
}

/** As `text`, on one line. */
export function line(limits: TextLimits): z.ZodString {
  return limited(
    z.string().overwrite((value) => cleanText(value).replace(/\s+/g, ' ')),
    limits,
  );
}
