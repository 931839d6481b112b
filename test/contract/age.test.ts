import { isAdult } from '@expat/contract/profiles';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

const anyDate = fc.date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });

test('with a truthful answer, the birth year rule agrees with the exact age', async () => {
  await fc.assert(
    fc.property(anyDate, fc.integer({ min: 16 * 365, max: 20 * 365 }), (birthDate, ageInDays) => {
      const birth = DateTime.fromJSDate(birthDate, { zone: 'UTC' });
      const now = birth.plus({ days: ageInDays });
      const hasHad18thBirthday = birth.plus({ years: 18 }) <= now;

      expect(isAdult(birth.year, hasHad18thBirthday, now.toJSDate())).toBe(hasHad18thBirthday);
    }),
    { seed: 18 },
  );
});
