import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { Refusal } from '../../platform/refusal.ts';

export type Address =
  { kind: 'email'; value: string } | { kind: 'phone'; value: string; callingCode: string };

const email = z.email();

/** Gives every spelling of an address one form. A number without a calling code is taken as mainland. */
export function parseAddress(typed: string): Address | undefined {
  const plain = typed.normalize('NFKC').replace(/\s/g, '').replaceAll('。', '.').toLowerCase();
  if (plain.includes('@'))
    return email.safeParse(plain).success ? { kind: 'email', value: plain } : undefined;

  const phone = parsePhoneNumberFromString(plain.replace(/^\(\+/, '+('), {
    defaultCountry: 'CN',
    extract: false,
  });
  return phone?.isValid()
    ? { kind: 'phone', value: phone.number, callingCode: phone.countryCallingCode }
    : undefined;
}

export function requireAddress(typed: string): Address {
  const address = parseAddress(typed);
  if (!address) throw new Refusal('invalid_address');
  return address;
}
