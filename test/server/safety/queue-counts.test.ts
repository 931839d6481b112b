import { moderation } from '@expat/contract/moderation';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createTestPost } from '../../support/feed.ts';
import { decideTestCase, reportByNewMembers } from '../../support/safety.ts';
import { useWorld } from '../../support/use-world.ts';
import { addTestVenue } from '../../support/venues.ts';
import { fundTestWallet, requestTestWithdrawal } from '../../support/wallet.ts';

const world = useWorld();
let editor;
let initialCounts;

const getCounts = () => editor.call(moderation.countQueues, {});

beforeAll(async () => {
  editor = await world.editor();
});

beforeEach(async () => {
  initialCounts = await getCounts();
});

async function createReportedPost(author, reporterCount) {
  const post = await createTestPost(author);
  await reportByNewMembers(world, 'post', post.id, reporterCount);
  return post;
}

test('a case counts once, however many reports it has', async () => {
  await createReportedPost(await world.member(), 2);
  expect(await getCounts()).toEqual({ ...initialCounts, openCases: initialCounts.openCases + 1 });
});

test('a decided case does not count', async () => {
  const post = await createReportedPost(await world.member(), 1);
  await decideTestCase(world, editor, post.id, 'hide');
  expect(await getCounts()).toEqual(initialCounts);
});

test('a case about the editor’s own post does not count for them', async () => {
  await createReportedPost(editor, 1);
  expect(await getCounts()).toEqual(initialCounts);
});

test('a venue counts if a member added it, and not if an editor did', async () => {
  await addTestVenue(await world.member());
  await addTestVenue(editor);
  expect(await getCounts()).toEqual({
    ...initialCounts,
    unverifiedVenues: initialCounts.unverifiedVenues + 1,
  });
});

test('a withdrawal request counts as a waiting payout', async () => {
  const author = await world.member();
  await fundTestWallet(world, author, 5000);
  await requestTestWithdrawal(world, author);
  expect(await getCounts()).toEqual({ ...initialCounts, waitingPayouts: initialCounts.waitingPayouts + 1 });
});
