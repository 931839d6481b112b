import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { definePemSetting } from '../src/platform/environment.ts';
import type { PushResult, PushSender } from '../src/ports/push.ts';

export const fcmPushSettings = z.object({
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: definePemSetting(createPrivateKey, "the service account's private_key"),
  FCM_URL: z.url().default('https://fcm.googleapis.com'),
  FCM_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
});

const errorResponse = z.object({
  error: z.object({
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string() })).default([]),
      }),
    ),
  }),
});

const minRetryDelaySeconds = 60;

async function classifyFailure(response: Response): Promise<PushResult> {
  // A 502 response can have an HTML body.
  const body = errorResponse.safeParse(await response.json().catch(() => undefined));
  const details = body.data?.error.details ?? [];
  const reason = details.find(({ errorCode }) => errorCode)?.errorCode ?? `status ${response.status}`;
  const invalidFields = details.flatMap(({ fieldViolations }) => fieldViolations.map(({ field }) => field));

  if (reason === 'UNREGISTERED' || invalidFields.includes('message.token')) return { status: 'invalidToken' };
  if (response.status === 429 || response.status >= 500) {
    const retryAfterSeconds = Number(response.headers.get('retry-after')) || 0;
    return { status: 'retry', delaySeconds: Math.max(retryAfterSeconds, minRetryDelaySeconds), reason };
  }
  return { status: 'failed', reason };
}

/** Calls FCM HTTP v1 directly, because firebase-admin adds four retries of its own. */
export async function createFcmPushSender(
  settings: z.infer<typeof fcmPushSettings>,
  timeoutMs = 10_000,
): Promise<PushSender> {
  const { JWT } = await import('google-auth-library');
  const credentials = new JWT({
    email: settings.FCM_CLIENT_EMAIL,
    key: settings.FCM_PRIVATE_KEY,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    transporterOptions: {
      timeout: timeoutMs,
      // The library's token URL is a constant, so the configured one is substituted here.
      fetchImplementation: (_url, request) => fetch(settings.FCM_TOKEN_URL, request),
    },
  });

  return {
    async send(device, { title, body, link, collapseKey, ttlSeconds }) {
      const { token: accessToken } = await credentials.getAccessToken();
      const message = {
        token: device.token,
        notification: { title, body },
        data: { link },
        android: { priority: 'high', ttl: `${ttlSeconds}s`, notification: { tag: collapseKey } },
      };
      const response = await fetch(
        `${settings.FCM_URL}/v1/projects/${settings.FCM_PROJECT_ID}/messages:send`,
        {
          method: 'POST',
          headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
          body: JSON.stringify({ message }),
          signal: AbortSignal.timeout(timeoutMs),
        },
      );
      if (!response.ok) return classifyFailure(response);
      await response.body?.cancel();
      return { status: 'delivered' };
    },
  };
}
