import { expect, onTestFinished, test } from 'vitest';
import { startLibreTranslateServer } from '../../../dev/server/libretranslate.ts';
import { createLibreTranslator } from '../../../server/adapters/libretranslate.ts';

async function startServer(options = {}) {
  const server = await startLibreTranslateServer({
    chineseCode: 'zh-Hans',
    sentencePairs: [{ en: 'Hello', zh: '你好' }],
    ...options,
  });
  onTestFinished(() => server.close());
  return server;
}

test.each(['zh-Hans', 'zh'])(
  'the adapter targets Chinese as %s when /languages lists that code',
  async (chineseCode) => {
    const server = await startServer({ chineseCode });
    const translator = createLibreTranslator({ LIBRETRANSLATE_URL: `${server.url}/` });

    expect(await translator.translateText('Hello', 'zh')).toBe('你好');
    expect(server.requests).toEqual([{ q: 'Hello', source: 'auto', target: chineseCode, format: 'text' }]);
  },
);

test('the adapter sends the configured API key', async () => {
  const server = await startServer({ apiKey: 'test-key' });
  const translator = createLibreTranslator({
    LIBRETRANSLATE_URL: server.url,
    LIBRETRANSLATE_API_KEY: 'test-key',
  });

  expect(await translator.translateText('你好', 'en')).toBe('Hello');
});

test('an error response rejects with its HTTP status', async () => {
  const server = await startServer({ apiKey: 'test-key' });
  const translator = createLibreTranslator({ LIBRETRANSLATE_URL: server.url });

  await expect(translator.translateText('你好', 'en')).rejects.toThrow('HTTP 403');
});
