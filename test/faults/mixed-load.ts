import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { errorStatuses } from '@expat/contract/api';
import { chat } from '@expat/contract/chat';
import { createTestEvent, joinTestEvent } from '../support/events.ts';
import { createTestPost } from '../support/feed.ts';
import { createTestMatch } from '../support/matching.ts';
import { payTestOrder } from '../support/payments.ts';
import { createTestStory } from '../support/stories.ts';
import { createTestTip } from '../support/wallet.ts';
import { pickRandom } from './cluster.ts';

const chatCount = 6;
const eventCount = 40;
const operationIntervalMs = 60;
export const tipAmountFen = 500;

/** Sends messages, joins events, tips and posts until `stop` is called. `stop` returns the acknowledged writes. */
export async function startMixedLoad(cluster) {
  const { members } = cluster;
  const story = await createTestStory(members[0]);
  const events = await Promise.all(
    Array.from({ length: eventCount }, () => createTestEvent(cluster, { priceFen: 100, capacity: 15 })),
  );
  const acknowledged = {
    senders: [],
    postIds: [],
    ticketIds: [],
    tipIds: [],
    paidTicketIds: [],
    paidTipIds: [],
  };
  const errorCodes = new Set();
  let isRunning = true;

  async function sendMessage({ member, match, messageIds }) {
    const id = randomUUID();
    await member.call(chat.sendText, { id, matchId: match.id, text: `Message ${messageIds.length}` });
    messageIds.push(id);
  }

  async function createPost() {
    acknowledged.postIds.push((await createTestPost(pickRandom(members))).id);
  }

  async function buyTicket() {
    const member = pickRandom(members);
    const ticket = await joinTestEvent(member, pickRandom(events));
    if (acknowledged.ticketIds.includes(ticket.id)) return;
    acknowledged.ticketIds.push(ticket.id);
    await payTestOrder(cluster, member, ticket.id);
    acknowledged.paidTicketIds.push(ticket.id);
  }

  async function sendTip() {
    const member = pickRandom(members.slice(1));
    const tipId = await createTestTip(member, story.id, tipAmountFen);
    acknowledged.tipIds.push(tipId);
    await payTestOrder(cluster, member, tipId);
    acknowledged.paidTipIds.push(tipId);
  }

  async function repeatUntilStopped(operation) {
    while (isRunning) {
      await operation().catch((error) =>
        errorCodes.add(error.code in errorStatuses ? error.code : error.message),
      );
      await sleep(operationIntervalMs);
    }
  }

  for (let index = 0; index < chatCount; index++) {
    const pair = members.slice(index * 2, index * 2 + 2);
    const match = await createTestMatch(cluster, ...pair);
    acknowledged.senders.push(...pair.map((member) => ({ member, match, messageIds: [] })));
  }
  const operations = [
    createPost,
    buyTicket,
    sendTip,
    ...acknowledged.senders.map((sender) => () => sendMessage(sender)),
  ];
  const workers = operations.map(repeatUntilStopped);

  return {
    async stop() {
      isRunning = false;
      await Promise.all(workers);
      return { ...acknowledged, errorCodes: [...errorCodes] };
    },
  };
}
