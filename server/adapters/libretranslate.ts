import type { Locale } from '@expat/contract/core/fields';
import { z } from 'zod';
import type { Translator } from '../src/ports/translator.ts';

export const libreTranslateSettings = z.object({
  LIBRETRANSLATE_URL: z.url({ protocol: /^https?$/ }),
  LIBRETRANSLATE_API_KEY: z.string().optional(),
});

const requestTimeoutMs = 12_000;

// Simplified Chinese is `zh-Hans` in current LibreTranslate releases and `zh` in older ones.
const languageCodes: Record<Locale, string[]> = { en: ['en'], zh: ['zh-Hans', 'zh'] };

const languagesResponse = z.array(z.object({ code: z.string() }));
const translateResponse = z.object({ translatedText: z.string() });

export function createLibreTranslator(settings: z.infer<typeof libreTranslateSettings>): Translator {
  const baseUrl = settings.LIBRETRANSLATE_URL.replace(/\/+$/, '');
  const languageCodeCache: Partial<Record<Locale, string>> = {};

  async function requestJson(path: string, init?: RequestInit): Promise<unknown> {
    const response = await fetch(baseUrl + path, { ...init, signal: AbortSignal.timeout(requestTimeoutMs) });
    if (response.ok) return response.json();
    throw new Error(`LibreTranslate ${path} returned HTTP ${response.status}: ${await response.text()}`);
  }

  async function fetchLanguageCode(locale: Locale): Promise<string> {
    const languages = languagesResponse.parse(await requestJson('/languages'));
    const language = languages.find(({ code }) => languageCodes[locale].includes(code));
    if (!language) throw new Error(`LibreTranslate /languages lists no language for the locale "${locale}"`);
    return language.code;
  }

  return {
    async translateText(text, targetLocale) {
      languageCodeCache[targetLocale] ??= await fetchLanguageCode(targetLocale);
      const body = await requestJson('/translate', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          q: text,
          source: 'auto',
          target: languageCodeCache[targetLocale],
          format: 'text',
          api_key: settings.LIBRETRANSLATE_API_KEY,
        }),
      });
      return translateResponse.parse(body).translatedText;
    },
  };
}
