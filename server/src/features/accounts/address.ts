import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { Refusal } from '../../platform/refusal.ts';

export type Address =
  { kind: 'email'; value: string } | { kind: 'phone'; value: string; callingCode: string };

const email = z.email();

/** Normalises `input` to a lower-case e-mail address or an E.164 number. The default calling code is +86. */
export function parseAddress(input: string): Address | undefined {
  const normalised = input.normalize('NFKC').replace(/\s/g, '').replaceAll('。', '.').toLowerCase();
  if (normalised.includes('@'))
    return email.safeParse(normalised).success ? { kind: 'email', value: normalised } : undefined;

  const phone = parsePhoneNumberFromString(normalised.replace(/^\(\+/, '+('), {
    defaultCountry: 'CN',
    extract: false,
  });
  return phone?.isValid()
    ? { kind: 'phone', value: phone.number, callingCode: phone.countryCallingCode }
    : undefined;
}

export function requireAddress(input: string): Address {
  const address = parseAddress(input);
  if (!address) throw new Refusal('invalid_address');
  return address;
}
