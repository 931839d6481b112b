import { randomUUID } from 'node:crypto';
import { chat } from '@expat/contract/chat';
import { beforeAll, expect, test } from 'vitest';
import { endMatchBetween } from '../../../server/src/features/matching/index.ts';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import { createTestChat, fetchAllMessages, sendTestMessage } from '../../support/chat.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();
let serverUrls;

beforeAll(async () => {
  serverUrls = [world.url, await world.startAnotherServer()];
});

function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function getReceivedMessages(socket) {
  return socket.events.filter(({ type }) => type === 'messageCreated').map(({ data }) => data);
}

function sortBySeq(messages) {
  return messages.toSorted((first, second) => first.seq - second.seq);
}

/** Sends one message to both servers at once, as a client does when it retries a slow request. */
async function sendToBothServers(sender, match) {
  const input = { id: randomUUID(), matchId: match.id, text: randomUUID() };
  const [first, second] = await Promise.all(
    serverUrls.map((url) => sender.via(url).call(chat.sendText, input)),
  );
  expect(second).toEqual(first);
  return first;
}

function sendConcurrently({ emma, haoran, match }, messageCount) {
  return Promise.all(
    createRange(1, messageCount).map((index) => sendToBothServers(index % 2 ? emma : haoran, match)),
  );
}

test('concurrent and retried sends on two servers are stored once each, without gaps', async () => {
  const testChat = await createTestChat(world);
  const sentMessages = await sendConcurrently(testChat, 120);

  const history = await fetchAllMessages(testChat.emma, testChat.match);
  expect(history.map(({ seq }) => seq)).toEqual(createRange(1, 120));
  expect(history).toEqual(sortBySeq(sentMessages));
});

test('a socket on each server receives every message exactly once', async () => {
  const testChat = await createTestChat(world);
  const sockets = await Promise.all(serverUrls.map((url) => testChat.haoran.via(url).openSocket()));

  const sentMessages = sortBySeq(await sendConcurrently(testChat, 40));

  for (const socket of sockets)
    await expect.poll(() => sortBySeq(getReceivedMessages(socket))).toEqual(sentMessages);
});

test('no message is lost or doubled when a client reconnects to another server during a burst', async () => {
  const testChat = await createTestChat(world);
  const firstSocket = await testChat.haoran.openSocket();
  const firstBurst = sendConcurrently(testChat, 60);
  await firstSocket.next('messageCreated');
  firstSocket.raw.terminate();
  await firstBurst;

  const secondBurst = sendConcurrently(testChat, 60);
  const reconnectedClient = testChat.haoran.via(serverUrls[1]);
  const secondSocket = await reconnectedClient.openSocket();
  const catchUpMessages = await fetchAllMessages(reconnectedClient, testChat.match);
  const sentMessages = sortBySeq([...(await firstBurst), ...(await secondBurst)]);

  const getLiveMessages = () =>
    getReceivedMessages(secondSocket).filter(({ seq }) => seq > catchUpMessages.at(-1).seq);
  await expect.poll(() => [...catchUpMessages, ...sortBySeq(getLiveMessages())]).toEqual(sentMessages);
});

test('paging back while new messages arrive neither skips nor repeats', async () => {
  const testChat = await createTestChat(world);
  const input = { matchId: testChat.match.id, limit: 3 };
  await sendConcurrently(testChat, 6);

  const firstPage = await testChat.emma.call(chat.listMessages, input);
  await sendConcurrently(testChat, 2);
  const secondPage = await testChat.emma.call(chat.listMessages, { ...input, cursor: firstPage.next });

  expect([...firstPage.items, ...secondPage.items].map(({ seq }) => seq)).toEqual([6, 5, 4, 3, 2, 1]);
  expect(secondPage.next).toBeNull();
});

test('a send that overlaps an unmatch waits for it and is rejected', async () => {
  const { emma, haoran, match } = await createTestChat(world);
  const selectBlockedQueries = () => world.sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;
  let rejection;

  await runTransaction(world.ctx, async (ctx, tx) => {
    await endMatchBetween(ctx, tx, emma.id, haoran.id);
    rejection = expectRefusal(sendTestMessage(haoran, match), 'not_found');
    await expect.poll(selectBlockedQueries).not.toHaveLength(0);
  });

  await rejection;
});
