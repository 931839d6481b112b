import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { id, locale } from './core/fields.ts';
import { line } from './core/text.ts';

export const codeRules = { digits: 6, validMinutes: 10, resendSeconds: 60 } as const;

/** An e-mail address or a phone number, however it was typed. */
export const typedAddress = line({ min: 1, max: 254 });

export const oneTimeCode = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${codeRules.digits}}$`));

const account = z.object({
  id,
  address: z.string(),
  role: z.enum(['member', 'editor']),
  isExpert: z.boolean(),
  locale,
  hasProfile: z.boolean(),
});
export type Account = z.infer<typeof account>;

const codeSent = z.object({ sentTo: z.string() });

export const accounts = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/codes',
    summary: 'Send a sign-in code by e-mail or SMS',
    access: 'public',
    input: z.object({ address: typedAddress, locale: locale.default('en') }),
    output: codeSent,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/sessions',
    summary:
      'Exchange a code for a token, making the account if it is new and recording acceptance of the terms',
    access: 'public',
    input: z.object({ address: typedAddress, code: oneTimeCode, locale: locale.default('en') }),
    output: z.object({ token: z.string(), account }),
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'End this session',
    access: 'account',
    input: noInput,
    output: noContent,
  }),
  signOutEverywhere: endpoint({
    method: 'DELETE',
    path: '/auth/sessions',
    summary: 'End every session of this account',
    access: 'account',
    input: noInput,
    output: noContent,
  }),
  requestConfirmationCode: endpoint({
    method: 'POST',
    path: '/account/confirmation-codes',
    summary: 'Send the fresh code that a withdrawal or a deletion needs',
    access: 'account',
    input: noInput,
    output: codeSent,
  }),
  current: endpoint({
    method: 'GET',
    path: '/account',
    summary: 'The signed-in account',
    access: 'account',
    input: noInput,
    output: account,
  }),
  setLocale: endpoint({
    method: 'PUT',
    path: '/account/locale',
    summary: 'Choose the language of codes and notifications',
    access: 'account',
    input: z.object({ locale }),
    output: noContent,
  }),
};

export const accountsContract = {
  endpoints: accounts,
  errors: {
    invalid_address: 400,
    sms_unavailable: 400,
    wrong_code: 400,
    suspended: 403,
    too_many_codes: 429,
    too_many_tries: 429,
    code_not_sent: 502,
  },
  events: {},
} satisfies FeatureContract;
