import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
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

const maxCachedTokenCount = 20_000;

export function createTokens(secret: string): Tokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256' });
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sub', 'memberId', 'sessionId'],
  });
  // Tokens have no expiry, so a valid signature stays valid. The library's own cache would store rejected tokens too.
  const claimsByToken = new LRUCache<string, Claims>({
    max: maxCachedTokenCount,
    memoMethod: (token) => verify(token) as Claims,
  });
  return {
    sign,
    verify(token) {
      try {
        return claimsByToken.memo(token);
      } catch {
        throw new Refusal('signed_out');
      }
    },
  };
}
