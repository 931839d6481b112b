import type { Account, accounts } from '@expat/contract/accounts';
import type { OutputOf, ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Context } from '../../platform/context.ts';
import { fetchJson } from '../../platform/db/json.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { selectAccount } from './account.ts';
import { requireAddress } from './address.ts';
import { redeemCode } from './codes.ts';
import { sendCode } from './send-code.ts';
import { startSession } from './sessions.ts';

// Enough for 200 guests on one venue's Wi-Fi to each need five goes.
const codesPerIp: RateRule = { name: 'codes-per-ip', points: 1000, seconds: 3600 };
const triesPerIp: RateRule = { name: 'tries-per-ip', points: 1000, seconds: 3600 };

export async function requestSignInCode(
  ctx: Context,
  input: ParsedInputOf<typeof accounts.requestCode>,
  ip: string,
): Promise<OutputOf<typeof accounts.requestCode>> {
  await ctx.limits.consume(codesPerIp, ip);
  return sendCode(ctx, requireAddress(input.address), 'signIn', input.locale);
}

export async function signIn(
  ctx: Context,
  input: ParsedInputOf<typeof accounts.signIn>,
  ip: string,
): Promise<OutputOf<typeof accounts.signIn>> {
  const { sql } = ctx;
  await ctx.limits.consume(triesPerIp, ip);
  const address = requireAddress(input.address);
  await redeemCode(ctx, address, 'signIn', input.code);

  const now = ctx.clock.now();
  const user = found(
    await sql<{ id: string; suspendedAt: Date | null }[]>`
      insert into users (address, locale, created_at, last_active_at)
      values (${address.value}, ${input.locale}, ${now}, ${now})
      on conflict (address) do update set locale = excluded.locale, last_active_at = excluded.last_active_at
      returning id, suspended_at`,
  );
  if (user.suspendedAt) throw new Refusal('suspended');

  await sql`
    insert into terms_acceptances (user_id, version, accepted_at)
    values (${user.id}, ${ctx.settings.TERMS_VERSION}, ${now})
    on conflict do nothing`;
  return {
    token: await startSession(ctx, user.id),
    account: await fetchJson<Account>(sql, selectAccount(sql, user.id)),
  };
}
