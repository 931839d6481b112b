import type { Locale } from '@expat/contract/core/fields';

export interface Translator {
  /** Translates plain text. The service detects the source language. */
  translateText(text: string, targetLocale: Locale): Promise<string>;
}
