import { readFile } from 'node:fs/promises';
import { notifications } from '@expat/contract/notifications';
import { wallet } from '@expat/contract/wallet';
import { createTestChat, sendTestMessage } from '../support/chat.ts';
import { createTestFollow, createTestPost } from '../support/feed.ts';
import { expect, test } from '../support/phones.ts';
import { fundTestWallet } from '../support/wallet.ts';

test('a member exports their data, claims a small balance and deletes the account', async ({
  world,
  openPhone,
}) => {
  const member = await world.member();
  const post = await createTestPost(member);
  await fundTestWallet(world, member, 1200);
  const phone = await openPhone({ member, path: '/settings' });

  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: 'Export my data' }).click();
  const { sections } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(sections.posts).toMatchObject([{ text: post.text }]);

  await phone.getByRole('button', { name: 'Delete account' }).click();
  await expect(phone.getByRole('heading', { name: 'What is deleted' })).toBeVisible();
  await phone.getByRole('button', { name: 'Next' }).click();
  await expect(phone.getByRole('heading', { name: 'Your balance of ¥12' })).toBeVisible();
  await phone.getByLabel('Name on the account').fill('Emma Clarke');
  await phone.getByLabel('WeChat ID or phone number').fill('emma_in_shanghai');
  await phone.getByRole('button', { name: 'Send me a code' }).click();
  await expect(phone.getByLabel('6-digit code')).toBeVisible();
  await phone.getByLabel('6-digit code').fill(world.lastCode(member.address));
  await phone.getByRole('button', { name: 'Delete my account' }).click();

  await expect(phone.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect.poll(() => phone.toastTexts).toContain('Your account has been deleted.');
  const { items } = await (await world.editor()).call(wallet.listPayouts, {});
  expect(items).toMatchObject([{ amountFen: 1200, member: null }]);
});

test('a push shows a preview only once that is turned on, and opens its chat', async ({
  world,
  openPhone,
}) => {
  const { emma, haoran, match } = await createTestChat(world);
  const phone = await openPhone({
    member: haoran,
    language: 'zh',
    path: '/settings/notifications',
    permissions: { notifications: 'undetermined' },
  });
  await phone.getByRole('button', { name: '去开启' }).click();
  await expect.poll(async () => (await world.sql`select from device_tokens`).length).toBe(1);

  await sendTestMessage(emma, match, 'Are you free?');
  await world.ctx.jobs.drain();
  await expect.poll(() => phone.toastTexts).toContain('你收到一条新消息。');

  await phone.getByRole('switch', { name: '显示消息内容' }).click();
  await expect.poll(() => haoran.call(notifications.getSettings, {})).toMatchObject({ showsPreviews: true });
  // The stand-in shows a system notification while the page is hidden.
  await phone.evaluate(() => void Object.defineProperty(globalThis.document, 'hidden', { value: true }));
  await sendTestMessage(emma, match, 'Dinner at eight?');
  await world.ctx.jobs.drain();
  await phone.getByRole('button', { name: 'Emma: Dinner at eight?' }).click();
  await expect(phone.getByText('Are you free?')).toBeVisible();
});

test('a notification raises the badge, opens its screen from the inbox and is then read', async ({
  world,
  openPhone,
}) => {
  const [member, follower] = [
    await world.member(),
    await world.member({ displayName: 'Kofi', bio: 'Jollof evangelist' }),
  ];
  const phone = await openPhone({ member, path: '/me' });
  const inboxButton = phone.getByRole('button', { name: /^Notifications/ });
  await expect(inboxButton).toBeVisible();

  await createTestFollow(follower, member);
  await expect(inboxButton).toContainText('1');
  await inboxButton.click();
  await phone.getByRole('button', { name: /Kofi started following you.*Unread/ }).click();
  await expect(phone.getByText('Jollof evangelist')).toBeVisible();

  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(phone.getByText('Jollof evangelist')).toBeHidden();
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(inboxButton).toHaveText('Notifications');
});

test('an account without a profile is deleted from the setup screen', async ({ world, openPhone }) => {
  const account = await world.member({ displayName: null });
  const phone = await openPhone({ member: account });

  await phone.getByRole('button', { name: 'Delete account' }).click();
  await phone.getByRole('button', { name: 'Send me a code' }).click();
  await expect(phone.getByLabel('6-digit code')).toBeVisible();
  await phone.getByLabel('6-digit code').fill(world.lastCode(account.address));
  await phone.getByRole('button', { name: 'Delete my account' }).click();

  await expect(phone.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await world.sql`select from users where address = ${account.address}`).toHaveLength(0);
});
