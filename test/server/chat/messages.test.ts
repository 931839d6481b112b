import { randomUUID } from 'node:crypto';
import { chat, maxMessageLength } from '@expat/contract/chat';
import { matching } from '@expat/contract/matching';
import { describe, expect, test } from 'vitest';
import { setMessageHidden } from '../../../server/src/features/chat/index.ts';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import { createTestChat, fetchAllMessages, sendTestMessage } from '../../support/chat.ts';
import { createTestMatch } from '../../support/matching.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();

function hideMessage(message, isHidden = true) {
  return runTransaction(world.ctx, (ctx, tx) => setMessageHidden(ctx, tx, message.id, isHidden));
}

function sendImage(member, match, photo) {
  return member.call(chat.sendImage, { id: randomUUID(), matchId: match.id, photoId: photo.id });
}

async function fetchUnreadCount(member) {
  return (await member.call(chat.listChats, {})).unreadCount;
}

describe('sending', () => {
  test('the response, the socket event and the history hold the same message', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    const socket = await haoran.openSocket();

    const message = await sendTestMessage(emma, match, ' 你好 <b>🥟</b>\r\n');

    expect(message).toMatchObject({ seq: 1, senderId: emma.id, content: { text: '你好 <b>🥟</b>' } });
    expect(await socket.next('messageCreated')).toEqual(message);
    expect(await fetchAllMessages(haoran, match)).toEqual([message]);
  });

  test('a stock phrase is stored by id', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    await emma.call(chat.sendPhrase, { id: randomUUID(), matchId: match.id, phraseId: 'split_bill' });

    const [message] = await fetchAllMessages(haoran, match);
    expect(message.content).toEqual({ kind: 'phrase', phraseId: 'split_bill' });
  });

  test('a photo uploaded for the match is sent', async () => {
    const { emma, match } = await createTestChat(world);
    const photo = await uploadTestPhoto(emma, { matchId: match.id });

    expect((await sendImage(emma, match, photo)).content).toEqual({ kind: 'image', photo });
  });

  test('a public photo is rejected without using up a sequence number', async () => {
    const { emma, match } = await createTestChat(world);

    await expectRefusal(sendImage(emma, match, await uploadTestPhoto(emma)), 'not_found');
    expect((await sendTestMessage(emma, match)).seq).toBe(1);
  });

  test('the length limit counts an emoji as one character', async () => {
    const { emma, match } = await createTestChat(world);

    await sendTestMessage(emma, match, '👩‍👩‍👧'.repeat(maxMessageLength));
    await expectRefusal(sendTestMessage(emma, match, 'x'.repeat(maxMessageLength + 1)), 'invalid_input');
  });

  test('a blank message is rejected', async () => {
    const { emma, match } = await createTestChat(world);
    await expectRefusal(sendTestMessage(emma, match, ' \u200b\n'), 'invalid_input');
  });

  test("another member's message id is rejected", async () => {
    const { emma, haoran, match } = await createTestChat(world);
    const { id } = await sendTestMessage(emma, match);

    await expectRefusal(haoran.call(chat.sendText, { id, matchId: match.id, text: 'Mine' }), 'id_taken');
  });
});

describe('access', () => {
  async function expectNoAccess(member, match) {
    await expectRefusal(sendTestMessage(member, match), 'not_found');
    await expectRefusal(member.call(chat.listMessages, { matchId: match.id }), 'not_found');
    await expectRefusal(member.call(chat.markRead, { matchId: match.id, seq: 1 }), 'not_found');
    expect(await member.call(chat.listChats, {})).toEqual({ items: [], next: null, unreadCount: 0 });
  }

  test('a third member has none', async () => {
    const { match } = await createTestChat(world);
    await expectNoAccess(await world.member(), match);
  });

  test('an unmatch removes it for both members', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    await sendTestMessage(emma, match);
    await emma.call(matching.endMatch, { matchId: match.id });

    await expectNoAccess(emma, match);
    await expectNoAccess(haoran, match);
  });

  test('a suspension of the other member removes it', async () => {
    const { emma, match } = await createTestChat(world);
    await world.sql`
      update users set suspended_at = now() from matches m
      where m.id = ${match.id} and users.id in (m.user_a, m.user_b) and users.id <> ${emma.id}`;

    await expectNoAccess(emma, match);
  });
});

describe('the chat list', () => {
  test('is paged by latest activity, with no last message for a new match', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    const newMatch = await createTestMatch(world, emma, await world.member());
    world.clock.advance({ minutes: 1 });
    await sendTestMessage(haoran, match, '在吗？');

    const firstPage = await emma.call(chat.listChats, { limit: 1 });
    const secondPage = await emma.call(chat.listChats, { limit: 1, cursor: firstPage.next });

    expect(firstPage.items).toMatchObject([
      { member: { id: haoran.id }, lastMessage: { excerpt: '在吗？' } },
    ]);
    expect(secondPage).toMatchObject({ items: [{ matchId: newMatch.id, lastMessage: null }], next: null });
  });

  test("counts only the other member's messages after the read position as unread", async () => {
    const { emma, haoran, match } = await createTestChat(world);
    for (const sender of [haoran, haoran, emma, haoran]) await sendTestMessage(sender, match);
    await emma.call(chat.markRead, { matchId: match.id, seq: 1 });

    expect(await emma.call(chat.listChats, {})).toMatchObject({
      unreadCount: 2,
      items: [{ unreadCount: 2 }],
    });
  });

  test('ignores a read position that moves backwards', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    await sendTestMessage(haoran, match);
    await sendTestMessage(haoran, match);
    await emma.call(chat.markRead, { matchId: match.id, seq: 2 });
    await emma.call(chat.markRead, { matchId: match.id, seq: 1 });

    expect(await fetchUnreadCount(emma)).toBe(0);
  });

  test('does not let a read position cover future messages', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    await emma.call(chat.markRead, { matchId: match.id, seq: 1000 });
    await sendTestMessage(haoran, match);

    expect(await fetchUnreadCount(emma)).toBe(1);
  });
});

describe('a hidden message', () => {
  test('loses its content in the history and the chat list', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    await hideMessage(await sendTestMessage(emma, match, 'Offensive'));

    const [message] = await fetchAllMessages(haoran, match);
    expect(message.content).toEqual({ kind: 'hidden' });
    expect(await haoran.call(chat.listChats, {})).toMatchObject({
      unreadCount: 0,
      items: [{ lastMessage: { kind: 'hidden', excerpt: null } }],
    });
  });

  test('is unchanged after a restore', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    const message = await sendTestMessage(emma, match);
    await hideMessage(message);
    await hideMessage(message, false);

    expect(await fetchAllMessages(haoran, match)).toEqual([message]);
  });
});
