import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accounts } from '@expat/contract/accounts';
import { endpoints } from '@expat/contract/api';
import { closeCodes } from '@expat/contract/core/socket';
import { privacy } from '@expat/contract/privacy';
import { reviews } from '@expat/contract/reviews';
import { venues } from '@expat/contract/venues';
import { wallet } from '@expat/contract/wallet';
import { beforeAll, describe, expect, test } from 'vitest';
import { parseStrictly } from '../../../dev/client.ts';
import { exportSections } from '../../../server/src/features/privacy/export-sections.ts';
import { findSeatViolations } from '../../../server/src/features/tickets/index.ts';
import { findBookViolations } from '../../../server/src/features/wallet/index.ts';
import { createApiFixture } from '../../support/api-fixture.ts';
import { findRowsContaining } from '../../support/database-dump.ts';
import { addHours, buyTestTicket, createTestEvent } from '../../support/events.ts';
import { createTestReport, decideTestCase, deleteTestAccount } from '../../support/safety.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { walkEndpoints } from '../../support/valid-input.ts';
import { fundTestWallet, requestTestCode } from '../../support/wallet.ts';

const world = useWorld();
let fixture;
let alice;
let lateTicket;
beforeAll(async () => {
  fixture = await createApiFixture(world);
  alice = fixture.alice;
  const imminentEvent = await createTestEvent(world, {
    priceFen: 8800,
    startsAt: addHours(world.clock.now(), 5),
  });
  lateTicket = await buyTestTicket(world, alice, imminentEvent);
});

describe('data export', () => {
  test('contains what the member wrote, and nothing that others wrote', async () => {
    const text = JSON.stringify(await alice.call(privacy.exportData, {}));
    const kinds = [
      'name',
      'bio',
      'post',
      'comment',
      'review',
      'story',
      'list',
      'private-message',
      'private-draft',
      'private-payee',
    ];
    for (const kind of kinds) expect(text).toContain(`alice-${kind}`);
    expect(text).not.toMatch(/bobby-|carol-/);
  });

  test('gives a working path for every photo and video', async () => {
    const { sections } = await alice.call(privacy.exportData, {});
    const headers = { authorization: `Bearer ${alice.token}` };
    const responses = await Promise.all(
      sections.media.map(({ path }) => fetch(world.url + path, { headers })),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  });

  test('covers every column that references a member, apart from derived data and other members’ actions', async () => {
    const references = await world.sql`
      select conrelid::regclass || '.' || attname as name
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confrelid = 'users'::regclass`;
    const exportedColumns = Object.values(exportSections).flatMap(({ table, ownerColumns }) =>
      ownerColumns.map((column) => `${table}.${column}`),
    );

    expect(
      references
        .map(({ name }) => name)
        .filter((name) => !exportedColumns.includes(name))
        .sort(),
    ).toEqual([
      'blocks.blocked_id',
      'chat_read_positions.member_id',
      'editor_actions.editor_id',
      'follower_counts.member_id',
      'follows.followee_id',
      'hidden_review_tombstones.author_id',
      'hidden_texts.author_id',
      'likes.to_id',
      'moderation_cases.author_id',
      'monthly_points.member_id',
      'monthly_winners.member_id',
      'notifications.actor_id',
      'submissions.member_id',
    ]);
  });
});

test('every foreign key that a deletion follows is indexed', async () => {
  const unindexedKeys = await world.sql`
    with recursive deleted (table_id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join deleted on confrelid = table_id where confdeltype = 'c')
    select conname from pg_constraint join deleted on confrelid = table_id
    where not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`;
  expect([...unindexedKeys]).toEqual([]);
});

describe('before deletion', () => {
  test('the preview counts what is removed, kept and refunded', async () => {
    expect(await alice.call(privacy.previewDeletion, {})).toEqual({
      matchCount: 1,
      postCount: 2,
      commentCount: 3,
      storyCount: 2,
      reviewCount: 1,
      upcomingTicketCount: 2,
      refundableFen: 100,
      nonRefundableFen: 8800,
      availableFen: 2000,
      reservedFen: 5000,
    });
  });

  test('a sign-in code cannot confirm a deletion', async () => {
    const member = await world.member();
    await world.guest.call(accounts.requestCode, { address: member.address });
    await expectRefusal(
      member.call(privacy.deleteAccount, { code: world.lastCode(member.address) }),
      'wrong_code',
    );
  });

  test('a balance above the amount given up is refused without using up the code', async () => {
    const member = await world.member();
    await fundTestWallet(world, member, 1200);
    const code = await requestTestCode(world, member);

    await expectRefusal(
      member.call(privacy.deleteAccount, { code, maxForfeitedFen: 1000 }),
      'balance_unclaimed',
    );
    await member.call(privacy.deleteAccount, { code, maxForfeitedFen: 1200 });
  });
});

describe('after deletion', () => {
  let aliceSocket;
  let bobSocket;
  let mediaIds;

  /** The tables that hold Alice's address, name, media, device token or any text of hers but the review. */
  async function findTablesWithPersonalData() {
    const textKinds = ['name', 'bio', 'post', 'video-post', 'comment', 'story', 'list', 'private'];
    const searchTerms = [...textKinds.map((kind) => `alice-${kind}`), ...mediaIds, alice.deviceToken];
    return [...new Set((await findRowsContaining(world.sql, searchTerms)).map(({ table }) => table))].sort();
  }

  async function findFilesWithPersonalData() {
    const entries = await readdir(world.mediaDir, { recursive: true, withFileTypes: true });
    const paths = entries
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
    const contents = await Promise.all(paths.map((path) => readFile(path)));
    return paths.filter(
      (path, index) => mediaIds.some((id) => path.includes(id)) || contents[index].includes('alice-'),
    );
  }

  beforeAll(async () => {
    mediaIds = (await world.sql`select id from media where owner_id = ${alice.id}`).map(({ id }) => id);
    await createTestReport(fixture.bob, 'profile', alice.id, {
      includesChat: true,
      note: 'alice-name was rude',
    });
    expect(await findTablesWithPersonalData()).toEqual(
      expect.arrayContaining(['device_tokens', 'media', 'messages', 'users']),
    );
    expect(await findFilesWithPersonalData()).not.toEqual([]);

    [aliceSocket, bobSocket] = [await alice.openSocket(), await fixture.bob.openSocket()];
    const payoutAccount = {
      method: 'wechat',
      accountName: 'alice-private-payee',
      accountNumber: 'alice-private-account',
    };
    await deleteTestAccount(world, alice, { payoutAccount });
    await world.runJobs();
  });

  test('personal data remains only in an open report and pending payouts, and goes when they close', async () => {
    expect(await findTablesWithPersonalData()).toEqual(['case_photos', 'reports', 'withdrawals']);

    const { editor } = fixture;
    const payouts = (await editor.call(wallet.listPayouts, {})).items.filter(({ member }) => member === null);
    expect(payouts.map(({ amountFen }) => amountFen)).toEqual([5000, 2000]);
    await editor.call(wallet.markWithdrawalPaid, { withdrawalId: payouts[0].id, reference: 'TRANSFER-1' });
    await editor.call(wallet.rejectWithdrawal, {
      withdrawalId: payouts[1].id,
      reason: 'alice-private-account is closed',
    });
    await decideTestCase(world, editor, alice.id, 'hide');
    expect(await findTablesWithPersonalData()).toEqual([]);
  });

  test('no file of the member remains', async () => {
    expect(await findFilesWithPersonalData()).toEqual([]);
  });

  test('the review remains without author or photos, and still counts', async () => {
    const { bob, venue } = fixture;
    const { items } = await bob.call(reviews.listByVenue, { venueId: venue.id });
    expect(items.find(({ id }) => id === alice.ids.reviewId)).toMatchObject({ author: null, photos: [] });
    expect(await bob.call(venues.get, { venueId: venue.id })).toMatchObject({ reviewCount: 3 });
  });

  test('a future ticket is refunded only before its deadline', async () => {
    const refunds =
      await world.sql`select payment_id from refunds where payment_id in (${alice.ids.ticketId}, ${lateTicket.id})`;
    expect([...refunds]).toEqual([{ paymentId: alice.ids.ticketId }]);
  });

  test('the books balance', async () => {
    expect(await findBookViolations(world.sql)).toEqual([]);
    expect(await findSeatViolations(world.sql, world.clock.now())).toEqual([]);
  });

  test('the old token and socket are dead', async () => {
    expect(await aliceSocket.closed).toBe(closeCodes.signedOut);
    await expectRefusal(alice.call(accounts.current, {}), 'signed_out');
    await expectRefusal(alice.openSocket(), closeCodes.signedOut);
  });

  test('the other member of a match is told that it ended', async () => {
    expect(await bobSocket.next('matchEnded')).toEqual({ matchId: alice.ids.matchId });
  });

  test('every response that others can still read conforms to the contract', async () => {
    const { bob, editor, getIds } = fixture;
    const reads = endpoints.filter(
      ({ endpoint }) => endpoint.method === 'GET' && endpoint.access !== 'public' && !endpoint.sendsFile,
    );
    for (const entry of reads) {
      const caller = entry.endpoint.access === 'editor' ? editor : bob;
      for (const { status, text } of await walkEndpoints(world, caller, [entry], getIds(bob))) {
        expect(status, entry.name).toBeLessThan(500);
        if (status === 200) parseStrictly(entry.endpoint.output, JSON.parse(text), entry.name);
      }
    }
  });

  test('the same address starts from nothing', async () => {
    world.clock.advance({ minutes: 2 });
    await world.guest.call(accounts.requestCode, { address: alice.address });
    const { account } = await world.guest.call(accounts.signIn, {
      address: alice.address,
      code: world.lastCode(alice.address),
    });
    expect(account).toMatchObject({ hasProfile: false, isExpert: false });
    expect(account.id).not.toBe(alice.id);
  });
});
