import { randomUUID } from 'node:crypto';
import { stories } from '@expat/contract/stories';
import { wallet } from '@expat/contract/wallet';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { setStoryHidden } from '../../../server/src/features/stories/index.ts';
import { closeMemberWallet, findBookViolations } from '../../../server/src/features/wallet/index.ts';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import { getNotificationKinds } from '../../support/events.ts';
import { waitForBlockedQueries } from '../../support/locks.ts';
import { payTestOrder } from '../../support/payments.ts';
import { deleteTestAccount } from '../../support/safety.ts';
import { createTestStory } from '../../support/stories.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestTip, fundTestWallet, getTestWallet } from '../../support/wallet.ts';

const world = useWorld({ settings: { TIPS_OFF_ON: 'ios' } });
let author;
let payer;

beforeEach(async () => {
  [author, payer] = await Promise.all([world.member(), world.member()]);
});
afterEach(async () => expect(await findBookViolations(world.sql)).toEqual([]));

test('a paid tip is credited in full and shown to both members', async () => {
  const { payer, story } = await fundTestWallet(world, author, 1990);
  const entry = { amountFen: 1990, state: 'paid', story: { id: story.id } };
  expect(await getTestWallet(author)).toMatchObject({
    availableFen: 1990,
    items: [{ ...entry, member: { id: payer.id } }],
  });
  expect(await getTestWallet(payer, 'sent')).toMatchObject({
    availableFen: 0,
    items: [{ ...entry, member: { id: author.id } }],
  });
});

test('a paid tip notifies the author', async () => {
  await fundTestWallet(world, author, 200);
  expect(await getNotificationKinds(author)).toEqual(['tipReceived']);
});

test("only the author sees a story's tip total", async () => {
  const { story } = await fundTestWallet(world, author, 200);
  expect(await author.call(stories.getStory, { storyId: story.id })).toMatchObject({
    tipCount: 1,
    tipTotalFen: 200,
  });
  expect(await payer.call(stories.getStory, { storyId: story.id })).toMatchObject({
    tipCount: 1,
    tipTotalFen: null,
  });
});

test('an unpaid tip is not credited', async () => {
  await createTestTip(payer, (await createTestStory(author)).id);
  expect(await getTestWallet(author)).toMatchObject({ availableFen: 0, items: [] });
});

test.each([0, 99, 50_001, 199.5, -500])('a tip of %d fen is refused', async (amountFen) => {
  await expectRefusal(createTestTip(payer, (await createTestStory(author)).id, amountFen), 'invalid_input');
});

test("a tip on one's own story is refused", async () => {
  await expectRefusal(createTestTip(author, (await createTestStory(author)).id), 'self_tip');
});

test('a tip on a draft is refused', async () => {
  await expectRefusal(
    createTestTip(payer, (await createTestStory(author, { publish: false })).id),
    'not_found',
  );
});

test('a tip is refused on a platform where tips are off', async () => {
  const input = {
    id: randomUUID(),
    storyId: (await createTestStory(author)).id,
    amountFen: 200,
    platform: 'ios',
  };
  await expectRefusal(payer.call(wallet.createTip, input), 'tips_off');
});

test('a block refuses new tips and hides the name on earlier ones', async () => {
  const { payer, story } = await fundTestWallet(world, author, 200);
  await world.sql`insert into blocks values (${author.id}, ${payer.id}, now())`;
  await expectRefusal(createTestTip(payer, story.id), 'not_found');
  expect(await getTestWallet(author)).toMatchObject({ availableFen: 200, items: [{ member: null }] });
  expect((await getTestWallet(payer, 'sent')).items).toMatchObject([{ member: null, story: null }]);
});

test.each([
  [
    'its story was hidden',
    (story) => runTransaction(world.ctx, (ctx, tx) => setStoryHidden(ctx, tx, story.id, true)),
  ],
  ['its story was deleted', (story) => author.call(stories.deleteStory, { storyId: story.id })],
  ['its payer deleted their account', () => deleteTestAccount(world, payer)],
])('a tip that settles after %s is credited', async (_name, applyChange) => {
  const story = await createTestStory(author);
  const tipId = await createTestTip(payer, story.id, 500);
  await payTestOrder(world, payer, tipId, { notify: false });
  await applyChange(story);
  await world.standIns.wechatPay.simulator.notifyPayment(tipId);
  expect(await getTestWallet(author)).toMatchObject({ availableFen: 500, items: [{ id: tipId }] });
});

test('a tip paid after its author deleted their account is refunded', async () => {
  const tipId = await createTestTip(payer, (await createTestStory(author)).id);
  await deleteTestAccount(world, author);
  await payTestOrder(world, payer, tipId);
  await world.runJobs();
  expect((await getTestWallet(payer, 'sent')).items).toMatchObject([{ state: 'refunded', member: null }]);
  expect(await getNotificationKinds(payer)).toEqual(['tipRefunded']);
});

test('a tip that settles during the deletion of its author is refunded', async () => {
  const { story } = await fundTestWallet(world, author, 200);
  const tipId = await createTestTip(payer, story.id);
  await payTestOrder(world, payer, tipId, { notify: false });

  const { notification } = await runTransaction(world.ctx, async (ctx, tx) => {
    await closeMemberWallet(ctx, tx, author.id, undefined);
    const notification = world.standIns.wechatPay.simulator.notifyPayment(tipId);
    await waitForBlockedQueries(world);
    await tx`delete from users where id = ${author.id}`;
    return { notification };
  });
  expect((await notification).status).toBe(204);
  await world.runJobs();
  expect((await getTestWallet(payer, 'sent')).items).toMatchObject([{ state: 'refunded' }]);
});

test('simultaneous tips are all credited', async () => {
  await Promise.all(Array.from({ length: 8 }, () => fundTestWallet(world, author, 500)));
  expect((await getTestWallet(author)).availableFen).toBe(4000);
});
