import { randomUUID } from 'node:crypto';
import { chat } from '@expat/contract/chat';
import { meetups } from '@expat/contract/meetups';
import { addHours } from './events.ts';
import { createTestMatch } from './matching.ts';

/** Two new members and their match. The arguments override columns of `users`. */
export async function createTestChat(world, emmaColumns = {}, haoranColumns = {}) {
  const emma = await world.member({ displayName: 'Emma', ...emmaColumns });
  const haoran = await world.member({ displayName: '浩然', locale: 'zh', ...haoranColumns });
  return { emma, haoran, match: await createTestMatch(world, emma, haoran) };
}

export function sendTestMessage(member, match, text = 'Hello there') {
  return member.call(chat.sendText, { id: randomUUID(), matchId: match.id, text });
}

/** Proposes a meet-up in 48 hours. `overrides` are fields of the request. */
export function createTestProposal(world, member, match, venue, overrides = {}) {
  return member.call(meetups.createProposal, {
    id: randomUUID(),
    matchId: match.id,
    venueId: venue.id,
    at: addHours(world.clock.now(), 48).toISOString(),
    ...overrides,
  });
}

export function acceptTestProposal(member, proposal) {
  return member.call(meetups.answerProposal, { proposalId: proposal.id, answer: 'accepted' });
}

/** Pages through a chat and returns its messages, oldest first. */
export async function fetchAllMessages(member, match) {
  const messages = [];
  let cursor;
  do {
    const page = await member.call(chat.listMessages, { matchId: match.id, cursor, limit: 50 });
    messages.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return messages.reverse();
}
