import { createHmac, randomInt } from 'node:crypto';
import { codeRules } from '@expat/contract/accounts';
import type { Context } from '../../platform/context.ts';
import { lockName } from '../../platform/db/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Address } from './address.ts';

export type CodePurpose = 'signIn' | 'confirm';

interface Allowance {
  most: number;
  seconds: number;
}

const sendAllowances: Allowance[] = [
  { most: 1, seconds: codeRules.resendSeconds },
  { most: 5, seconds: 3600 },
  { most: 10, seconds: 86_400 },
];
const wrongTryAllowance: Allowance = { most: 5, seconds: 15 * 60 };

/** Keyed, so that a copy of the database gives away neither codes nor the addresses that asked for them. */
function digest({ settings }: Context, ...parts: string[]): string {
  return createHmac('sha256', settings.TOKEN_SECRET).update(parts.join('\n')).digest('base64url');
}

/** How long until one more fits the allowance. `times` are newest first. */
function secondsToWait(times: readonly { at: Date }[], { most, seconds }: Allowance, now: Date): number {
  const oldestCounted = times[most - 1];
  return oldestCounted ? Math.ceil((oldestCounted.at.getTime() - now.getTime()) / 1000 + seconds) : 0;
}

/** Makes a code and hands it to `deliver`. Only the newest code for an address and purpose is good. */
export async function issueCode(
  ctx: Context,
  address: Address,
  purpose: CodePurpose,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const addressHash = digest(ctx, 'address', address.value);
  const code = String(randomInt(10 ** codeRules.digits)).padStart(codeRules.digits, '0');
  const now = ctx.clock.now();

  await ctx.sql.begin(async (tx) => {
    await lockName(tx, addressHash);
    const sent = await tx<{ at: Date }[]>`
      select created_at as at from codes where address_hash = ${addressHash} order by created_at desc`;
    const retryAfterSeconds = Math.max(
      ...sendAllowances.map((allowance) => secondsToWait(sent, allowance, now)),
    );
    if (retryAfterSeconds > 0) throw new Refusal('too_many_codes', { retryAfterSeconds });

    await tx`
      insert into codes (address_hash, created_at, purpose, code_hash)
      values (${addressHash}, ${now}, ${purpose}, ${digest(ctx, 'code', address.value, code)})`;
  });

  try {
    await deliver(code);
  } catch (error) {
    // A code that never left uses up no allowance and replaces no earlier one.
    await ctx.sql`delete from codes where address_hash = ${addressHash} and created_at = ${now}`;
    throw error;
  }
}

/** Uses a code up, or refuses. */
export async function redeemCode(
  ctx: Context,
  address: Address,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const addressHash = digest(ctx, 'address', address.value);
  const now = ctx.clock.now();

  const isRight = await ctx.sql.begin(async (tx) => {
    await lockName(tx, addressHash);
    const wrongTries = await tx<{ at: Date }[]>`
      select tried_at as at from wrong_code_tries where address_hash = ${addressHash} order by tried_at desc`;
    const retryAfterSeconds = secondsToWait(wrongTries, wrongTryAllowance, now);
    if (retryAfterSeconds > 0) throw new Refusal('too_many_tries', { retryAfterSeconds });

    const redeemed = await tx`
      update codes set is_used = true
      where address_hash = ${addressHash} and code_hash = ${digest(ctx, 'code', address.value, code)} and not is_used
        and created_at > ${now}::timestamptz - make_interval(mins => ${codeRules.validMinutes})
        and created_at = (select max(created_at) from codes where address_hash = ${addressHash} and purpose = ${purpose})`;
    if (redeemed.count > 0) return true;

    await tx`insert into wrong_code_tries (address_hash, tried_at) values (${addressHash}, ${now})`;
    return false;
  });
  // Thrown out here, or the rollback would forget the wrong try.
  if (!isRight) throw new Refusal('wrong_code');
}
