import type { Locale } from '@expat/contract/core/fields';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Address } from './address.ts';
import { codeMail } from './code-mail.ts';
import { type CodePurpose, issueCode } from './codes.ts';

async function consumeSmsQuota({ limits, settings }: Context): Promise<void> {
  try {
    await limits.consume({ name: 'sms', points: settings.SMS_DAILY_CEILING, seconds: 86_400 }, 'all');
  } catch (error) {
    throw error instanceof Refusal ? new Refusal('sms_unavailable') : error;
  }
}

export async function sendCode(
  ctx: Context,
  address: Address,
  purpose: CodePurpose,
  locale: Locale,
): Promise<{ sentTo: string }> {
  const to = address.value;

  function refuseUndelivered(error: unknown): never {
    ctx.log.warn({ err: error, channel: address.kind }, 'code not sent');
    throw new Refusal('code_not_sent');
  }

  await issueCode(ctx, address, purpose, async (code) => {
    if (address.kind === 'email') {
      return ctx.mail.send({ to, ...codeMail[purpose][locale](code) }).catch(refuseUndelivered);
    }
    if (!ctx.sms || !ctx.settings.SMS_CALLING_CODES.includes(address.callingCode))
      throw new Refusal('sms_unavailable');
    await consumeSmsQuota(ctx);
    return ctx.sms.sendCode({ to, code, locale }).catch(refuseUndelivered);
  });
  return { sentTo: to };
}
