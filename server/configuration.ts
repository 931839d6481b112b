import { z } from 'zod';
import { aliyunSmsSettings, createAliyunSmsSender } from './adapters/aliyun-sms.ts';
import { apnsPushSettings, createApnsPushSender } from './adapters/apns-push.ts';
import { createFcmPushSender, fcmPushSettings } from './adapters/fcm-push.ts';
import { createLibreTranslator, libreTranslateSettings } from './adapters/libretranslate.ts';
import { routePush, routeSms } from './adapters/routing.ts';
import { createSentryReporter, sentrySettings } from './adapters/sentry.ts';
import { createSmtpSender, smtpSettings } from './adapters/smtp.ts';
import { createTwilioSmsSender, twilioSmsSettings } from './adapters/twilio-sms.ts';
import { createWechatPayProvider, wechatPaySettings } from './adapters/wechat-pay/index.ts';
import { readSettings } from './src/platform/environment.ts';
import type { Ports } from './src/ports/index.ts';
import { serverSettings, type Settings } from './src/settings.ts';

export const requiredSchemas: z.ZodObject[] = [serverSettings, smtpSettings];
export const optionalSchemas: z.ZodObject[] = [
  aliyunSmsSettings,
  twilioSmsSettings,
  apnsPushSettings,
  fcmPushSettings,
  wechatPaySettings,
  libreTranslateSettings,
  sentrySettings,
];

/** Reads the production settings and creates a real adapter for each provider that has any variable set. */
export async function loadConfiguration(
  environment: NodeJS.ProcessEnv,
): Promise<{ settings: Settings; ports: Ports }> {
  function isConfigured(schema: z.ZodObject): boolean {
    return Object.keys(schema.shape).some((name) => environment[name]?.trim());
  }

  function createIfConfigured<Schema extends z.ZodObject, Adapter>(
    schema: Schema,
    createAdapter: (settings: z.output<Schema>) => Adapter,
  ): Adapter | undefined {
    return isConfigured(schema) ? createAdapter(readSettings(schema, environment)) : undefined;
  }

  // Validated as one schema first, so that a single error lists every invalid setting.
  const activeSchemas = [...requiredSchemas, ...optionalSchemas.filter(isConfigured)];
  const activeFields = activeSchemas.flatMap((schema) => Object.entries<z.ZodType>(schema.shape));
  readSettings(z.object(Object.fromEntries(activeFields)), environment);

  return {
    settings: readSettings(serverSettings, environment),
    ports: {
      clock: { now: () => new Date() },
      mail: createSmtpSender(readSettings(smtpSettings, environment)),
      sms: routeSms({
        mainland: await createIfConfigured(aliyunSmsSettings, createAliyunSmsSender),
        international: await createIfConfigured(twilioSmsSettings, createTwilioSmsSender),
      }),
      push: routePush({
        apns: await createIfConfigured(apnsPushSettings, createApnsPushSender),
        fcm: await createIfConfigured(fcmPushSettings, createFcmPushSender),
      }),
      payments: createIfConfigured(wechatPaySettings, createWechatPayProvider),
      translator: createIfConfigured(libreTranslateSettings, createLibreTranslator),
      errorReporter: await createIfConfigured(sentrySettings, createSentryReporter),
    },
  };
}
