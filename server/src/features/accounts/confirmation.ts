import type { Locale } from '@expat/contract/core/fields';
import type { Context } from '../../platform/context.ts';
import { found } from '../../platform/refusal.ts';
import { type Address, requireAddress } from './address.ts';
import { redeemCode } from './codes.ts';
import { sendCode } from './send-code.ts';

async function getContact({ sql }: Context, memberId: string): Promise<{ address: Address; locale: Locale }> {
  const { address, locale } = found(
    await sql<
      { address: string; locale: Locale }[]
    >`select address, locale from users where id = ${memberId}`,
  );
  return { address: requireAddress(address), locale };
}

export async function requestConfirmationCode(ctx: Context, memberId: string): Promise<{ sentTo: string }> {
  const { address, locale } = await getContact(ctx, memberId);
  return sendCode(ctx, address, 'confirm', locale);
}

/** Proves that the caller still holds the account's address. Call it outside any transaction. */
export async function confirmWithCode(ctx: Context, memberId: string, code: string): Promise<void> {
  const { address } = await getContact(ctx, memberId);
  await redeemCode(ctx, address, 'confirm', code);
}
