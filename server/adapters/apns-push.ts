import { createPrivateKey } from 'node:crypto';
import type { ProviderOptions, ResponseFailure } from '@parse/node-apn';
import { z } from 'zod';
import { definePemSetting } from '../src/platform/environment.ts';
import type { PushResult, PushSender } from '../src/ports/push.ts';

export const apnsPushSettings = z.object({
  APNS_PRIVATE_KEY: definePemSetting(createPrivateKey, 'the .p8 key'),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
});

const retryDelaySeconds = 60;
// Apple asks for 15 minutes after a 5xx response.
const serverErrorDelaySeconds = 15 * 60;

function classifyFailure(failure: ResponseFailure): PushResult {
  const httpStatus = Number(failure.status);
  const reason = failure.response?.reason ?? `status ${failure.status ?? 'missing'}`;
  if (httpStatus === 410) return { status: 'invalidToken' };
  if (httpStatus >= 500) return { status: 'retry', delaySeconds: serverErrorDelaySeconds, reason };
  // `error` is set for timeouts, connection errors and ExpiredProviderToken, after which the library renews its JWT.
  if (httpStatus === 429 || failure.error)
    return { status: 'retry', delaySeconds: retryDelaySeconds, reason };
  return { status: 'failed', reason };
}

/** `connectionOptions` overrides Apple's hosts, the trusted certificates and the request timeout. */
export async function createApnsPushSender(
  settings: z.infer<typeof apnsPushSettings>,
  connectionOptions: Pick<ProviderOptions, 'address' | 'port' | 'ca' | 'requestTimeout'> = {},
): Promise<PushSender> {
  const { default: apn } = await import('@parse/node-apn');
  const options: ProviderOptions = {
    token: {
      key: Buffer.from(settings.APNS_PRIVATE_KEY),
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
    },
    // The caller limits retries to three, so the library must add none.
    connectionRetryLimit: 0,
    ...connectionOptions,
  };
  const providers = {
    production: new apn.Provider({ ...options, production: true }),
    sandbox: new apn.Provider({ ...options, production: false }),
  };

  return {
    async send(device, { title, body, link, collapseKey, ttlSeconds }) {
      const notification = new apn.Notification({
        topic: settings.APNS_BUNDLE_ID,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        payload: { link },
        collapseId: collapseKey,
        expiry: Math.floor(Date.now() / 1000) + ttlSeconds,
      });
      const { failed } = await providers[device.environment].send(notification, device.token);
      return failed[0] ? classifyFailure(failed[0]) : { status: 'delivered' };
    },
  };
}
