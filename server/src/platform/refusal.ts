import type { ErrorCode } from '@expat/contract/api';

/** Thrown to answer with one of the contract's error codes. The app words it. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown> | undefined;

  constructor(code: ErrorCode, details?: Record<string, unknown>) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

/** The first row, or a `not_found` refusal. */
export function found<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
