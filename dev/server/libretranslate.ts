import type { Bilingual, Locale } from '@expat/contract/core/fields';
import Fastify from 'fastify';

interface LibreTranslateOptions {
  apiKey?: string;
  chineseCode: 'zh-Hans' | 'zh';
  /** The only sentences that it can translate. It runs no model. */
  sentencePairs: Bilingual[];
}

type TranslateRequest = Partial<Record<'q' | 'source' | 'target' | 'format' | 'api_key', string>>;

export interface LibreTranslateServer {
  url: string;
  /** The bodies of the `/translate` requests received, oldest first. */
  requests: TranslateRequest[];
  close(): Promise<void>;
}

const unknownSentencePrefix: Bilingual = { en: '[Demo, not translated] ', zh: '【演示，未翻译】' };

/** Serves LibreTranslate's `/languages` and `/translate` on loopback. */
export async function startLibreTranslateServer({
  apiKey,
  chineseCode,
  sentencePairs,
}: LibreTranslateOptions): Promise<LibreTranslateServer> {
  const localesByCode: Record<string, Locale> = { en: 'en', [chineseCode]: 'zh' };
  const targets = Object.keys(localesByCode);
  const requests: TranslateRequest[] = [];
  const http = Fastify();

  http.get('/languages', () => [
    { code: 'en', name: 'English', targets },
    { code: chineseCode, name: 'Chinese', targets },
  ]);

  http.post<{ Body: TranslateRequest }>('/translate', ({ body }, reply) => {
    requests.push(body);
    const { q: text, source, target } = body;
    if (body.api_key !== apiKey) return reply.status(403).send({ error: 'Invalid API key' });
    if (!text || !source || !target) {
      return reply.status(400).send({ error: 'Invalid request: missing q, source or target parameter' });
    }
    const targetLocale = localesByCode[target];
    if (!targetLocale) return reply.status(400).send({ error: `${target} is not supported` });

    const pair = sentencePairs.find(({ en, zh }) => text === en || text === zh);
    const detectedLanguage = { confidence: 90, language: /\p{Script=Han}/u.test(text) ? chineseCode : 'en' };
    return {
      translatedText: pair?.[targetLocale] ?? unknownSentencePrefix[targetLocale] + text,
      ...(source === 'auto' && { detectedLanguage }),
    };
  });

  return { url: await http.listen({ host: '127.0.0.1', port: 0 }), requests, close: () => http.close() };
}
