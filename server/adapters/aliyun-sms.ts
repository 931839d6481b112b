import { z } from 'zod';
import type { SmsSender } from '../src/ports/sms.ts';

export const aliyunSmsSettings = z.object({
  ALIYUN_ACCESS_KEY_ID: z.string(),
  ALIYUN_ACCESS_KEY_SECRET: z.string(),
  ALIYUN_SMS_SIGN_NAME: z.string(),
  ALIYUN_SMS_TEMPLATE_ZH: z.string(),
  ALIYUN_SMS_TEMPLATE_EN: z.string().optional(),
  ALIYUN_SMS_URL: z.url().default('https://dysmsapi.aliyuncs.com'),
});

/** Sends to +86 numbers. Each approved template must have one variable, named `code`. */
export async function createAliyunSmsSender(
  settings: z.infer<typeof aliyunSmsSettings>,
  timeoutMs = 10_000,
): Promise<SmsSender> {
  // Imported on demand, so that a server without this provider does not hold its SDK in memory.
  const { default: sdk } = await import('@alicloud/dysmsapi20170525');
  const { $OpenApiUtil } = await import('@alicloud/openapi-core');
  const { host, protocol } = new URL(settings.ALIYUN_SMS_URL);
  const client = new sdk.default(
    new $OpenApiUtil.Config({
      // With explicit keys the SDK does not query the cloud metadata service for credentials.
      accessKeyId: settings.ALIYUN_ACCESS_KEY_ID,
      accessKeySecret: settings.ALIYUN_ACCESS_KEY_SECRET,
      endpoint: host,
      protocol: protocol.replace(':', ''),
      connectTimeout: timeoutMs,
      readTimeout: timeoutMs,
    }),
  );
  const templateCodes = {
    zh: settings.ALIYUN_SMS_TEMPLATE_ZH,
    en: settings.ALIYUN_SMS_TEMPLATE_EN ?? settings.ALIYUN_SMS_TEMPLATE_ZH,
  };

  return {
    async sendCode({ to, code, locale }) {
      const { body } = await client.sendSms(
        new sdk.SendSmsRequest({
          phoneNumbers: to.replace('+86', ''),
          signName: settings.ALIYUN_SMS_SIGN_NAME,
          templateCode: templateCodes[locale],
          templateParam: JSON.stringify({ code }),
        }),
      );
      // Aliyun reports a rejected message with HTTP 200 and a `Code` other than OK.
      if (body?.code !== 'OK') {
        throw Object.assign(new Error(`Aliyun SendSms returned Code=${body?.code}`), { code: body?.code });
      }
    },
  };
}
