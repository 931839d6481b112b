import { randomBytes, randomInt } from 'node:crypto';
import { shortCodeFormat } from '@expat/contract/tickets';

export const qrPrefix = 'expatsocial-ticket:';

export function generateToken(): string {
  return randomBytes(16).toString('base64url');
}

export function generateShortCode(): string {
  const { alphabet, length } = shortCodeFormat;
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
