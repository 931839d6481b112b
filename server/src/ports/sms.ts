import type { Locale } from '@expat/contract/core/fields';

export interface SmsCode {
  /** In E.164. */
  to: string;
  code: string;
  locale: Locale;
}

/** Takes a code instead of text, because mainland carriers deliver only approved templates. */
export interface SmsSender {
  sendCode(sms: SmsCode): Promise<void>;
}
