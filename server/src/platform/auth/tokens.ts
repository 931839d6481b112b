import { createSigner, createVerifier } from 'fast-jwt';
import { Refusal } from '../refusal.ts';

export interface Claims {
  /** The user's `authSubject`. */
  sub: string;
  memberId: string;
  sessionId: string;
}

export interface Tokens {
  sign(claims: Claims): string;
  /** Checks the signature only. Whether the session still stands is the database's word. */
  verify(token: string): Claims;
}

export function createTokens(secret: string): Tokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256' });
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sub', 'memberId', 'sessionId'],
  });
  return {
    sign,
    verify(token) {
      try {
        return verify(token) as Claims;
      } catch {
        throw new Refusal('signed_out');
      }
    },
  };
}
