import { codeRules } from '@expat/contract/accounts';
import { z } from 'zod';
import type { SmsCode, SmsSender } from '../src/ports/sms.ts';

export const twilioSmsSettings = z.object({
  TWILIO_ACCOUNT_SID: z.string().startsWith('AC'),
  TWILIO_AUTH_TOKEN: z.string(),
  TWILIO_FROM: z.string(),
  TWILIO_URL: z.url().default('https://api.twilio.com'),
});

function formatMessageBody({ code, locale }: SmsCode): string {
  return locale === 'zh'
    ? `你的 Expat Social 验证码是 ${code}，${codeRules.validMinutes} 分钟内有效，请勿告诉他人。`
    : `${code} is your Expat Social code. It expires in ${codeRules.validMinutes} minutes. Never share it.`;
}

export async function createTwilioSmsSender(
  settings: z.infer<typeof twilioSmsSettings>,
  timeoutMs = 10_000,
): Promise<SmsSender> {
  // Imported on demand, so that a server without this provider does not hold its SDK in memory.
  const { default: createClient } = await import('twilio');
  const client = createClient(settings.TWILIO_ACCOUNT_SID, settings.TWILIO_AUTH_TOKEN, {
    timeout: timeoutMs,
  });
  client.api.baseUrl = settings.TWILIO_URL;

  return {
    async sendCode(sms) {
      await client.messages.create({
        to: sms.to,
        from: settings.TWILIO_FROM,
        body: formatMessageBody(sms),
        // Twilio's default keeps a message queued for ten hours, long after the code has expired.
        validityPeriod: codeRules.validMinutes * 60,
      });
    },
  };
}
