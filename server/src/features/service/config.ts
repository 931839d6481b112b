import type { ServiceConfig } from '@expat/contract/service';
import type { Context } from '../../platform/context.ts';

export function describeConfig({ settings, sms, payments, push, translator }: Context): ServiceConfig {
  return {
    smsCallingCodes: sms ? settings.SMS_CALLING_CODES : [],
    payments: payments !== undefined,
    push: push !== undefined,
    translation: translator !== undefined,
    tipsOffOn: settings.TIPS_OFF_ON,
    map: { styleUrl: settings.MAP_STYLE_URL ?? null, hasTiles: settings.MAP_TILES_FILE !== undefined },
    legal: {
      termsUrl: settings.TERMS_URL ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
      supportContact: settings.SUPPORT_CONTACT ?? null,
      filingNumber: settings.FILING_NUMBER ?? null,
    },
  };
}
