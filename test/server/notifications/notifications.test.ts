import { randomUUID } from 'node:crypto';
import { accounts } from '@expat/contract/accounts';
import { chat } from '@expat/contract/chat';
import { notificationTemplates } from '@expat/contract/labels/notifications';
import { phraseLabels } from '@expat/contract/labels/phrases';
import { notifications } from '@expat/contract/notifications';
import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { notifyMembers } from '../../../server/src/features/notifications/index.ts';
import { messagePushJob } from '../../../server/src/features/notifications/push-jobs.ts';
import { truncateToBytes } from '../../../server/src/features/notifications/truncate.ts';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import { createTestChat, sendTestMessage } from '../../support/chat.ts';
import { createTestEvent, createTestTicket } from '../../support/events.ts';
import { blockTestMember, listTestInbox, registerTestDevice } from '../../support/safety.ts';
import { useWorld } from '../../support/use-world.ts';

const attempts = [];
const respondersByToken = new Map();
const push = {
  async send({ token }, message) {
    attempts.push({ token, ...message });
    return respondersByToken.get(token)?.() ?? { status: 'delivered' };
  },
};
const world = useWorld({ ports: { push } });

const payout = { kind: 'withdrawalPaid', amountFen: 1990 };
const retryResult = { status: 'retry', delaySeconds: 0, reason: 'TooManyRequests' };

function notify(member, notification = payout) {
  return notifyMembers(world.ctx, world.sql, [member.id], notification);
}

async function listAttempts(token) {
  await world.ctx.jobs.drain();
  return attempts.filter((attempt) => attempt.token === token);
}

async function countUnread(member) {
  return (await member.call(notifications.countUnread, {})).count;
}

async function createMemberWithDevice(respond, columns) {
  const member = await world.member(columns);
  const token = await registerTestDevice(member);
  respondersByToken.set(token, respond);
  return { member, token };
}

describe('inbox', () => {
  test('a notification is announced on the socket and listed as unread', async () => {
    const member = await world.member();
    const socket = await member.openSocket();
    await notify(member);

    await socket.next('inboxChanged');
    expect(await listTestInbox(member)).toMatchObject([{ ...payout, linkPath: 'wallet', isRead: false }]);
  });

  test('marking read leaves later notifications unread', async () => {
    const member = await world.member();
    await notify(member);
    const [{ createdAt }] = await listTestInbox(member);
    world.clock.advance({ seconds: 1 });
    await notify(member);

    await member.call(notifications.markRead, { until: createdAt });
    expect(await countUnread(member)).toBe(1);
  });

  test('an idempotency key notifies a recipient once', async () => {
    const member = await world.member();
    await Promise.all([1, 2, 3].map(() => notify(member, { ...payout, idempotencyKey: 'key' })));
    expect(await countUnread(member)).toBe(1);
  });

  test('a rolled-back transaction leaves no notification and no push', async () => {
    const { member, token } = await createMemberWithDevice();
    const transaction = runTransaction(world.ctx, async (ctx, tx) => {
      await notifyMembers(ctx, tx, [member.id], payout);
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    expect([await listTestInbox(member), await listAttempts(token)]).toEqual([[], []]);
  });

  test('notifications older than 90 days are deleted', async () => {
    const member = await world.member();
    await notify(member);
    await world.sql`
      update notifications set created_at = created_at - interval '91 days' where recipient_id = ${member.id}`;
    await notify(member, { kind: 'expertGranted' });

    await world.runJobs();
    expect(await listTestInbox(member)).toMatchObject([{ kind: 'expertGranted' }]);
  });

  test('each template has the same placeholders in both languages', () => {
    const listPlaceholders = (text) => text.match(/{\w+}/g)?.sort();
    for (const { en, zh } of Object.values(notificationTemplates)) {
      expect(listPlaceholders(zh), en).toEqual(listPlaceholders(en));
    }
  });
});

describe('push content', () => {
  test.each([
    ['en', 'Your withdrawal of ¥19.90 was paid.'],
    ['zh', '你的 ¥19.90 提现已打款。'],
  ])('a recipient with locale %s gets that language', async (locale, body) => {
    const { member, token } = await createMemberWithDevice(undefined, { locale });
    await notify(member);
    expect(await listAttempts(token)).toMatchObject([{ body, link: 'expatsocial://wallet' }]);
  });

  test('an event reminder opens the recipient’s own ticket', async () => {
    const { member, token } = await createMemberWithDevice();
    const event = await createTestEvent(world);
    await createTestTicket(world, event, await world.member());
    const ticket = await createTestTicket(world, event, member);

    await notify(member, { kind: 'eventReminder', eventId: event.id });
    expect(await listAttempts(token)).toMatchObject([{ link: `expatsocial://tickets/${ticket.id}` }]);
  });

  test('a muted category reaches the inbox without a push', async () => {
    const { member, token } = await createMemberWithDevice();
    await member.call(notifications.updateSettings, { mutedCategories: ['payments'], showsPreviews: false });
    await notify(member);
    await notify(member, { kind: 'expertGranted' });

    expect(await listAttempts(token)).toMatchObject([{ link: 'expatsocial://me' }]);
    expect(await countUnread(member)).toBe(2);
  });

  test('a message push hides its sender and text by default', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    const token = await registerTestDevice(haoran);
    await sendTestMessage(emma, match, 'Dinner at eight?');

    expect(await listAttempts(token)).toMatchObject([
      { title: 'Expat Social', body: '你收到一条新消息。', link: `expatsocial://chats/${match.id}` },
    ]);
  });

  test.each([
    [chat.sendText, { text: 'Dinner at eight?' }, 'Dinner at eight?'],
    [chat.sendText, { text: '好'.repeat(4000) }, `${'好'.repeat(199)}…`],
    [chat.sendPhrase, { phraseId: 'hello' }, phraseLabels.hello.zh],
  ])('with previews on, a message push shows its sender and text (%#)', async (endpoint, fields, body) => {
    const { emma, haoran, match } = await createTestChat(world);
    const token = await registerTestDevice(haoran);
    await haoran.call(notifications.updateSettings, { mutedCategories: [], showsPreviews: true });
    await emma.call(endpoint, { id: randomUUID(), matchId: match.id, ...fields });

    expect(await listAttempts(token)).toMatchObject([{ title: 'Emma', body }]);
  });

  test('a message that its recipient has already read is not pushed', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    const { id } = await sendTestMessage(emma, match);
    await haoran.call(chat.markRead, { matchId: match.id, seq: 1 });
    const token = await registerTestDevice(haoran);

    await messagePushJob.run(world.ctx, { items: [id] });
    expect(await listAttempts(token)).toEqual([]);
  });

  test('truncateToBytes returns a well-formed prefix within the limit', async () => {
    const property = fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.integer({ min: 3, max: 40 }),
      (text, maxBytes) => {
        const result = truncateToBytes(text, maxBytes);
        return (
          Buffer.byteLength(result) <= maxBytes &&
          result.isWellFormed() &&
          text.startsWith(result.replace(/…$/, ''))
        );
      },
    );
    await fc.assert(property, { seed: 7 });
  });
});

describe('push delivery', () => {
  test('a failing push is retried three times, and each failure is logged', async () => {
    const warn = vi.spyOn(world.ctx.log, 'warn');
    const { member, token } = await createMemberWithDevice(() => retryResult);
    await notify(member);

    expect(await listAttempts(token)).toHaveLength(4);
    expect(warn.mock.calls.map(([fields]) => fields.reason)).toEqual(Array(4).fill('TooManyRequests'));
    warn.mockRestore();
  });

  test('a retry goes only to the device that failed', async () => {
    const failing = await createMemberWithDevice(vi.fn().mockReturnValueOnce(retryResult));
    const working = await createMemberWithDevice();
    await notifyMembers(world.ctx, world.sql, [failing.member.id, working.member.id], payout);

    expect(await listAttempts(failing.token)).toHaveLength(2);
    expect(await listAttempts(working.token)).toHaveLength(1);
  });

  test('a rejected send is retried after 60 seconds', async () => {
    const { member, token } = await createMemberWithDevice(() => Promise.reject(new Error('timeout')));
    await notify(member);

    expect(await listAttempts(token)).toHaveLength(1);
    const jobs = await world.sql`
      select round(extract(epoch from start_after - created_on))::int as delay_seconds
      from pgboss.job where name = 'notifications.push' and state = 'created'`;
    expect([...jobs]).toEqual([{ delaySeconds: 60 }]);
  });

  test('a permanent failure is not retried', async () => {
    const { member, token } = await createMemberWithDevice(() => ({
      status: 'failed',
      reason: 'BadDeviceToken',
    }));
    await notify(member);
    expect(await listAttempts(token)).toHaveLength(1);
  });

  test('an invalid token is deleted', async () => {
    const { member, token } = await createMemberWithDevice(() => ({ status: 'invalidToken' }));
    await notify(member);
    await world.ctx.jobs.drain();
    expect(await world.sql`select from device_tokens where token = ${token}`).toHaveLength(0);
  });

  test('a block stops a push that is waiting for its retry', async () => {
    const actor = await world.member();
    const { member, token } = await createMemberWithDevice(async () => {
      await blockTestMember(member, actor);
      return retryResult;
    });
    await notify(member, { kind: 'newFollower', actorId: actor.id });
    expect(await listAttempts(token)).toHaveLength(1);
  });

  test('signing out stops pushes', async () => {
    const { member, token } = await createMemberWithDevice();
    await member.call(accounts.signOut, {});
    await notify(member);
    expect(await listAttempts(token)).toEqual([]);
  });

  test('a token registered by the next account gets nothing of the previous one', async () => {
    const { member, token } = await createMemberWithDevice();
    await registerTestDevice(await world.member(), token);
    await notify(member);
    expect(await listAttempts(token)).toEqual([]);
  });
});

describe('marking a match as read', () => {
  test.each([
    ['match', true],
    ['proposalAccepted', true],
    ['proposalCancelled', false],
  ])('its notification of kind %s then has isRead %s', async (kind, isRead) => {
    const { emma, haoran, match } = await createTestChat(world);
    await notify(emma, { kind, actorId: haoran.id, matchId: match.id, venueId: randomUUID() });
    await emma.call(notifications.markMatchRead, { matchId: match.id });
    expect(await listTestInbox(emma)).toContainEqual(expect.objectContaining({ kind, isRead }));
  });

  test('the notification of another match stays unread', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    await notify(emma, { kind: 'match', actorId: haoran.id, matchId: randomUUID() });
    await emma.call(notifications.markMatchRead, { matchId: match.id });
    expect(await countUnread(emma)).toBe(1);
  });
});
