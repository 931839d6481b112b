import type { Context } from './context.ts';

/** Records a failure that nobody expected, in the log and with the error reporter. */
export function recordFault(
  ctx: Pick<Context, 'log' | 'errorReporter'>,
  error: unknown,
  during: string,
): void {
  ctx.log.error({ err: error, during }, 'unexpected failure');
  ctx.errorReporter?.report(error, during);
}
