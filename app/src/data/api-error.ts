import { type ErrorCode, errorStatuses } from '@expat/contract/api';

/** Why a call failed: the server's word, or one of the app's own reasons. */
export interface Failure {
  code: ErrorCode | 'offline' | 'file_missing';
  details?: Record<string, unknown>;
}

export class ApiError extends Error implements Failure {
  readonly code: Failure['code'];
  readonly details: Failure['details'];

  constructor({ code, details }: Failure) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof ApiError ? { code: error.code, details: error.details } : { code: 'internal' };
}

/** Whether sending the same thing again can only fail again. */
export function isPermanent({ code }: Failure): boolean {
  if (code === 'offline' || code === 'signed_out') return false;
  if (code === 'file_missing' || code === 'not_configured') return true;
  // A newer server may use a code that this version has never heard of.
  const status: number = errorStatuses[code] ?? 400;
  return status < 500 && status !== 429;
}
