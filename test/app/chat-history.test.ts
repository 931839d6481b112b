import { chat } from '@expat/contract/chat';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCache, createQueryClient } from '../../app/src/data/queries/cache.ts';
import { keyOf } from '../../app/src/data/queries/keys.ts';
import { receiveMessage } from '../../app/src/features/chat/history-cache.ts';
import { buildTimeline } from '../../app/src/features/chat/timeline.ts';

const matchId = 'match';
const flushPromises = () => new Promise(setImmediate);

function createMessage(seq, createdAt = new Date(2027, 0, 8, 12)) {
  return { id: `message-${seq}`, matchId, seq, createdAt: createdAt.toISOString() };
}

/** An open chat. Each history response is a snapshot taken at its request, and arrives only on `respond`. */
function openChat(serverMessages) {
  const queryClient = createQueryClient();
  const services = { queryClient, cache: createCache(queryClient) };
  const pendingResponses = [];
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: keyOf(chat.listMessages, { matchId }),
    getNextPageParam: () => null,
    queryFn() {
      const page = { items: serverMessages.toReversed(), next: null };
      return new Promise((resolve) => pendingResponses.push(() => resolve(page)));
    },
  });
  return {
    close: observer.subscribe(() => undefined),
    receive: (message) => void receiveMessage(services, message),
    respond: () => pendingResponses.splice(0).forEach((sendResponse) => sendResponse()),
    getMessages: () => observer.getCurrentResult().data.pages[0].items,
  };
}

test('the history equals the server’s after any order of dropped, repeated and racing socket events', async () => {
  const stepNames = fc.array(fc.constantFrom('deliver', 'drop', 'repeat', 'respond'), { maxLength: 12 });

  await fc.assert(
    fc.asyncProperty(stepNames, async (names) => {
      const serverMessages = [createMessage(1)];
      const client = openChat(serverMessages);
      const storeMessage = () =>
        serverMessages[serverMessages.push(createMessage(serverMessages.length + 1)) - 1];
      const steps = {
        deliver: () => client.receive(storeMessage()),
        drop: storeMessage,
        repeat: () => client.receive(serverMessages.at(-1)),
        respond: client.respond,
      };

      for (const name of [...names, 'deliver', 'respond']) {
        steps[name]();
        await flushPromises();
      }

      expect(client.getMessages()).toEqual(serverMessages.toReversed());
      client.close();
    }),
    { seed: 2027, numRuns: 200 },
  );
});

test('the timeline has one separator above the first message of each local day', () => {
  const messages = [
    createMessage(3, new Date(2027, 0, 8, 0, 1)),
    createMessage(2, new Date(2027, 0, 7, 23, 59)),
    createMessage(1, new Date(2027, 0, 7, 0, 0)),
  ];

  const types = buildTimeline(messages, []).map(({ type }) => type);
  expect(types).toEqual(['message', 'daySeparator', 'message', 'message', 'daySeparator']);
});

test('the timeline omits a draft whose message has arrived', () => {
  const entries = buildTimeline([createMessage(1)], [{ id: 'message-1' }, { id: 'message-2' }]);

  expect(entries.slice(0, -1)).toMatchObject([
    { key: 'message-2', type: 'unsent' },
    { key: 'message-1', type: 'message' },
  ]);
});
