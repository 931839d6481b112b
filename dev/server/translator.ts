import { createLibreTranslator } from '../../server/adapters/libretranslate.ts';
import { demoChatLines } from '../seed/chat-lines.ts';
import { type LibreTranslateServer, startLibreTranslateServer } from './libretranslate.ts';
import type { StandIn, Surroundings } from './stand-in.ts';

/** The real LibreTranslate adapter, connected to a local server that knows the demo's chat messages. */
export async function startTranslator(
  surroundings: Surroundings,
): Promise<StandIn<'translator'> & Pick<LibreTranslateServer, 'requests'>> {
  void surroundings;
  const server = await startLibreTranslateServer({
    chineseCode: 'zh-Hans',
    sentencePairs: Object.values(demoChatLines),
  });
  return {
    ports: { translator: createLibreTranslator({ LIBRETRANSLATE_URL: server.url }) },
    requests: server.requests,
    close: () => server.close(),
  };
}
