import { closeCodes } from '@expat/contract/core/socket';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();

const nonStringValue = fc.jsonValue({ maxDepth: 2 }).filter((value) => typeof value !== 'string');
const malformedFrame = fc.oneof(
  fc.uint8Array(),
  fc.json(),
  fc
    .record({
      type: fc.constantFrom('authenticate', 'subscribe', 'unsubscribe'),
      token: nonStringValue,
      topic: nonStringValue,
    })
    .map((frame) => JSON.stringify(frame)),
);

test('a malformed frame closes the socket with the badFrame code', async () => {
  const member = await world.member();

  await fc.assert(
    fc.asyncProperty(malformedFrame, async (frame) => {
      const socket = await member.openSocket();
      socket.raw.send(frame);
      expect(await socket.closed).toBe(closeCodes.badFrame);
    }),
    { seed: 20270108, numRuns: 60 },
  );
});

test('a socket that stops reading is disconnected instead of buffered without limit', async () => {
  const member = await world.member();
  const socket = await member.openSocket();
  const { clients } = world.server.http.websocketServer;
  socket.raw.pause();

  function sendEventsAndCountSockets() {
    for (let index = 0; index < 20; index++) {
      world.ctx.realtime.toMembers([member.id], 'subscribed', { topic: 'x'.repeat(50_000) });
    }
    return clients.size;
  }

  await expect.poll(sendEventsAndCountSockets).toBe(0);
  socket.raw.removeAllListeners('message').terminate();
});
