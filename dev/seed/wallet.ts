import { randomUUID } from 'node:crypto';
import { accounts } from '@expat/contract/accounts';
import { type PayoutAccount, wallet } from '@expat/contract/wallet';
import type { CastName } from './cast.ts';
import { demoStories } from './demo-stories.ts';
import type { Demo } from './demo.ts';
import { payDemoOrder } from './payments.ts';

const demoTips: [payer: CastName, story: keyof typeof demoStories, amountFen: number, hoursAgo: number][] = [
  ['lukas', 'mountain', 5000, 460],
  ['camille', 'mountain', 1000, 430],
  ['priya', 'leaving', 1000, 250],
  ['haoran', 'ordering', 1000, 130],
  ['xiaoyu', 'ordering', 520, 100],
  ['emma', 'ferry', 500, 80],
  ['nora', 'teahouse', 6660, 40],
  ['siyuan', 'teahouse', 1000, 30],
  ['tom', 'breakfast', 5000, 20],
  ['jiaqi', 'breakfast', 1880, 12],
  ['emma', 'breakfast', 500, 6],
  ['kofi', 'ordering', 200, 3],
];

async function requestDemoWithdrawal(
  demo: Demo,
  name: CastName,
  amountFen: number,
  account: PayoutAccount,
): Promise<string> {
  const id = randomUUID();
  const { sentTo } = await demo.members[name].call(accounts.requestConfirmationCode, {});
  const code =
    demo.environment.deliveries.findLast((delivery) => delivery.to === sentTo && delivery.code)?.code ?? '';
  await demo.members[name].call(wallet.requestWithdrawal, { id, amountFen, account, code });
  return id;
}

export async function seedWallet(demo: Demo): Promise<void> {
  for (const [payerName, storyKey, amountFen, hoursAgo] of demoTips) {
    const id = randomUUID();
    const payer = demo.members[payerName];
    demo.goBack({ hours: hoursAgo });
    await payer.call(wallet.createTip, {
      id,
      storyId: demoStories[storyKey].id,
      amountFen,
      platform: 'android',
    });
    await payDemoOrder(demo.environment, payer, id);
  }

  demo.goBack({ days: 15 });
  const withdrawalId = await requestDemoWithdrawal(demo, 'mei', 5000, {
    method: 'alipay',
    accountName: '陈美琳',
    accountNumber: 'meilin@alipay.example',
  });
  demo.goBack({ days: 14 });
  await demo.members.jun.call(wallet.markWithdrawalPaid, { withdrawalId, reference: 'DEMO-100482' });

  demo.goBack({ hours: 9 });
  await requestDemoWithdrawal(demo, 'laotang', 7660, {
    method: 'wechat',
    accountName: '唐建国',
    accountNumber: 'laotang2027',
  });
}
