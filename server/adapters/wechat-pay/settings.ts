import { createPrivateKey, createPublicKey, X509Certificate } from 'node:crypto';
import { payments } from '@expat/contract/payments';
import { z } from 'zod';
import { definePemSetting } from '../../src/platform/environment.ts';

const notificationPath = payments.receiveNotification.path;

export const wechatPaySettings = z.object({
  WECHAT_PAY_APP_ID: z.string().trim().max(32),
  WECHAT_PAY_MERCHANT_ID: z.string().trim().max(32),
  WECHAT_PAY_MERCHANT_SERIAL: z.string().trim(),
  WECHAT_PAY_MERCHANT_PRIVATE_KEY: definePemSetting(createPrivateKey, 'apiclient_key.pem'),
  WECHAT_PAY_API_V3_KEY: z
    .string()
    .trim()
    .regex(/^[!-~]{32}$/, 'must be exactly 32 ASCII characters'),
  WECHAT_PAY_PUBLIC_KEY_ID: z.string().trim().startsWith('PUB_KEY_ID_'),
  WECHAT_PAY_PUBLIC_KEY: definePemSetting(createPublicKey, 'pub_key.pem'),
  /** Needed only while the merchant switches from certificate mode, when either key may sign. */
  WECHAT_PAY_PLATFORM_CERTIFICATE: definePemSetting(
    (pem) => new X509Certificate(pem),
    'the platform certificate',
  ).optional(),
  WECHAT_PAY_NOTIFY_URL: z
    .url({ protocol: /^https$/, error: 'must be an https URL' })
    .max(255)
    .refine(
      (url) => url.endsWith(notificationPath) && !url.includes('?'),
      `must end in ${notificationPath} and have no query`,
    ),
  WECHAT_PAY_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://api.mch.weixin.qq.com'),
  WECHAT_PAY_TIMEOUT_MS: z.coerce.number().int().min(100).max(60_000).default(5000),
});

export type WechatPaySettings = z.infer<typeof wechatPaySettings>;
