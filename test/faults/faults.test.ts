import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { databaseName, siblingUrl } from '../../server/src/platform/db/address.ts';
import { withDatabase } from '../../server/src/platform/db/connection.ts';
import { fetchAllMessages } from '../support/chat.ts';
import { startCluster } from './cluster.ts';
import { startMixedLoad, tipAmountFen } from './mixed-load.ts';

const killCount = 20;
const runProgram = promisify(execFile);
let cluster, acknowledged;

beforeAll(async () => {
  cluster = await startCluster();
  const { simulator } = cluster.standIns.wechatPay;
  const load = await startMixedLoad(cluster);

  for (let round = 0; round < killCount; round++) {
    const isProviderStalled = round >= 8 && round < 12;
    simulator.setBehaviour(isProviderStalled ? { api: 'stall' } : {});
    await sleep(500);
    if (round % 4 === 1) await cluster.terminateDatabaseConnections();
    await sleep(1000);
    await cluster.killAndRestartProcess(round % 2);
  }

  acknowledged = await load.stop();
  console.table({
    messages: acknowledged.senders.flatMap(({ messageIds }) => messageIds).length,
    posts: acknowledged.postIds.length,
    'paid tickets': acknowledged.paidTicketIds.length,
    'paid tips': acknowledged.paidTipIds.length,
  });
});

afterAll(() => cluster.close());

async function countRows(table, ids, condition = cluster.sql`true`) {
  const { sql } = cluster;
  return (await sql`select from ${sql(table)} where id = any(${ids}::uuid[]) and ${condition}`).length;
}

async function runCheckBooks(databaseUrl) {
  const { stdout } = await runProgram(process.execPath, ['server/admin.ts', 'check-books'], {
    env: { DATABASE_URL: databaseUrl },
  });
  return stdout.trim();
}

test('no process crashed by itself', () => {
  expect(cluster.getLogLines().filter((line) => line.includes('uncaught exception'))).toEqual([]);
});

test('requests failed only with the errors that a full event, a rate limit or a stalled provider causes', () => {
  const expectedCodes = ['event_full', 'rate_limited', 'payment_unavailable', 'ticket_exists'];

  expect(acknowledged.errorCodes.filter((code) => !expectedCodes.includes(code))).toEqual([]);
});

test.each([
  ['posts', 'postIds'],
  ['tickets', 'ticketIds'],
  ['tips', 'tipIds'],
])('the table %s holds exactly the acknowledged rows', async (table, idsKey) => {
  const rows = await cluster.sql`select id from ${cluster.sql(table)}`;

  expect(rows).not.toHaveLength(0);
  expect(rows.map(({ id }) => id).sort()).toEqual(acknowledged[idsKey].toSorted());
});

test("every chat holds each sender's acknowledged messages once, in order", async () => {
  for (const { member, match, messageIds } of acknowledged.senders) {
    const messages = await fetchAllMessages(member, match);

    expect(messages.filter(({ senderId }) => senderId === member.id).map(({ id }) => id)).toEqual(messageIds);
  }
});

test('the sequence numbers of every chat have no gaps', async () => {
  const chatsWithGaps =
    await cluster.sql`select match_id from messages group by match_id having max(seq) <> count(*)`;

  expect(chatsWithGaps).toHaveLength(0);
});

test('every ticket paid at the provider becomes paid, even if its notification was lost', async () => {
  const { paidTicketIds } = acknowledged;

  await expect
    .poll(() => countRows('tickets', paidTicketIds, cluster.sql`state = 'paid'`))
    .toBe(paidTicketIds.length);
});

test('every tip paid at the provider is credited once', async () => {
  const getTipTotal = async () => (await cluster.sql`select tip_total_fen from stories`)[0].tipTotalFen;

  await expect.poll(getTipTotal).toBe(acknowledged.paidTipIds.length * tipAmountFen);
});

test('check-books passes', async () => {
  expect(await runCheckBooks(cluster.databaseUrl)).toBe('The books balance.');
});

test('a backup restored into an empty database is complete and passes check-books', async () => {
  const { sql, databaseUrl } = cluster;
  const restoredName = `${databaseName(databaseUrl)}_restored`;
  const restoredUrl = siblingUrl(databaseUrl, restoredName);
  const backupDirectory = await mkdtemp(join(tmpdir(), 'expat-social-backup-'));
  const backupFile = join(backupDirectory, 'backup.dump');
  await sql`create database ${sql(restoredName)} encoding 'UTF8' template template0`;
  onTestFinished(() =>
    Promise.all([sql`drop database ${sql(restoredName)}`, rm(backupDirectory, { recursive: true })]),
  );

  await runProgram('pg_dump', ['--format=custom', `--file=${backupFile}`, databaseUrl]);
  await runProgram('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`, backupFile]);

  const restoredPosts = await withDatabase(restoredUrl, (restored) => restored`select from posts`);
  expect(restoredPosts).toHaveLength(acknowledged.postIds.length);
  expect(await runCheckBooks(restoredUrl)).toBe('The books balance.');
});
