import { createHmac, randomInt } from 'node:crypto';
import { codeRules } from '@expat/contract/accounts';
import type { Context } from '../../platform/context.ts';
import { lockName } from '../../platform/db/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Address } from './address.ts';

export type CodePurpose = 'signIn' | 'confirm';

interface RateLimit {
  maxCount: number;
  seconds: number;
}

const sendLimits: RateLimit[] = [
  { maxCount: 1, seconds: codeRules.resendSeconds },
  { maxCount: 5, seconds: 3600 },
  { maxCount: 10, seconds: 86_400 },
];
const failedAttemptLimit: RateLimit = { maxCount: 5, seconds: 15 * 60 };

/** Keyed with `TOKEN_SECRET`, so that a database dump reveals neither codes nor addresses. */
function computeHmac({ settings }: Context, ...parts: string[]): string {
  return createHmac('sha256', settings.TOKEN_SECRET).update(parts.join('\n')).digest('base64url');
}

/** Returns 0 or less if the limit allows another attempt at `now`. `times` is sorted newest first. */
function getRetryDelaySeconds(
  times: readonly { at: Date }[],
  { maxCount, seconds }: RateLimit,
  now: Date,
): number {
  const oldestCounted = times[maxCount - 1];
  return oldestCounted ? Math.ceil((oldestCounted.at.getTime() - now.getTime()) / 1000 + seconds) : 0;
}

/** Generates a code and passes it to `deliver`. Only the newest code for an `address` and `purpose` is valid. */
export async function issueCode(
  ctx: Context,
  address: Address,
  purpose: CodePurpose,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const addressHash = computeHmac(ctx, 'address', address.value);
  const code = String(randomInt(10 ** codeRules.digits)).padStart(codeRules.digits, '0');
  const now = ctx.clock.now();

  await ctx.sql.begin(async (tx) => {
    await lockName(tx, addressHash);
    const sentCodes = await tx<{ at: Date }[]>`
      select created_at as at from codes where address_hash = ${addressHash} order by created_at desc`;
    const retryAfterSeconds = Math.max(
      ...sendLimits.map((limit) => getRetryDelaySeconds(sentCodes, limit, now)),
    );
    if (retryAfterSeconds > 0) throw new Refusal('too_many_codes', { retryAfterSeconds });

    await tx`
      insert into codes (address_hash, created_at, purpose, code_hash)
      values (${addressHash}, ${now}, ${purpose}, ${computeHmac(ctx, 'code', address.value, code)})`;
  });

  try {
    await deliver(code);
  } catch (error) {
    // An undelivered code must not count towards `sendLimits` or invalidate the previous code.
    await ctx.sql`delete from codes where address_hash = ${addressHash} and created_at = ${now}`;
    throw error;
  }
}

/** Marks `code` as used. Throws `wrong_code` or `too_many_tries`. */
export async function redeemCode(
  ctx: Context,
  address: Address,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const addressHash = computeHmac(ctx, 'address', address.value);
  const now = ctx.clock.now();

  const isValid = await ctx.sql.begin(async (tx) => {
    await lockName(tx, addressHash);
    const failedAttempts = await tx<{ at: Date }[]>`
      select tried_at as at from wrong_code_tries where address_hash = ${addressHash} order by tried_at desc`;
    const retryAfterSeconds = getRetryDelaySeconds(failedAttempts, failedAttemptLimit, now);
    if (retryAfterSeconds > 0) throw new Refusal('too_many_tries', { retryAfterSeconds });

    const redeemed = await tx`
      update codes set is_used = true
      where address_hash = ${addressHash} and code_hash = ${computeHmac(ctx, 'code', address.value, code)} and not is_used
        and created_at > ${now}::timestamptz - make_interval(mins => ${codeRules.validMinutes})
        and created_at = (select max(created_at) from codes where address_hash = ${addressHash} and purpose = ${purpose})`;
    if (redeemed.count > 0) return true;

    await tx`insert into wrong_code_tries (address_hash, tried_at) values (${addressHash}, ${now})`;
    return false;
  });
  // Thrown outside the transaction, because a rollback would discard the failed attempt.
  if (!isValid) throw new Refusal('wrong_code');
}
