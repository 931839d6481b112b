import { randomUUID } from 'node:crypto';
import { accounts } from '@expat/contract/accounts';
import { wallet } from '@expat/contract/wallet';
import { payTestOrder } from './payments.ts';
import { createTestStory } from './stories.ts';

export const testPayoutAccount = {
  method: 'alipay',
  accountName: '林小测',
  accountNumber: 'payee@alipay.example',
};

export const getTestWallet = (member, view) => member.call(wallet.getWallet, { view });

/** Starts a tip without paying it, and returns its id. */
export async function createTestTip(payer, storyId, amountFen = 500) {
  const id = randomUUID();
  await payer.call(wallet.createTip, { id, storyId, amountFen, platform: 'android' });
  return id;
}

/** Credits `author` through a paid tip from a new member on a new story. */
export async function fundTestWallet(world, author, amountFen) {
  const [payer, story] = await Promise.all([world.member(), createTestStory(author)]);
  const tipId = await createTestTip(payer, story.id, amountFen);
  await payTestOrder(world, payer, tipId);
  return { payer, story, tipId };
}

export async function requestTestCode(world, member) {
  await member.call(accounts.requestConfirmationCode, {});
  return world.lastCode(member.address);
}

/** Requests a withdrawal with a fresh code, and returns its input. */
export async function requestTestWithdrawal(world, member, amountFen = 5000) {
  const input = {
    id: randomUUID(),
    amountFen,
    account: testPayoutAccount,
    code: await requestTestCode(world, member),
  };
  await member.call(wallet.requestWithdrawal, input);
  return input;
}
