import { accounts } from '@expat/contract/accounts';
import { expect, test } from '../support/phones.ts';

test('a member signs in with a mailed code, after a wrong one, and stays signed in', async ({
  world,
  openPhone,
}) => {
  await world.member({ address: 'emma@test.example' });
  const phone = await openPhone();

  await phone.getByLabel('Email address').fill(' Emma@Test.example');
  await phone.getByRole('button', { name: 'Send code' }).click();
  await expect(phone.getByText('Sent to emma@test.example')).toBeVisible();
  const code = world.lastCode('emma@test.example');

  await phone.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(phone.getByText('Wrong code or password')).toBeVisible();
  await phone.getByLabel('6-digit code').fill(code);
  await expect(phone.getByRole('tab', { name: 'Discover' })).toBeVisible();

  await phone.restartApp();
  await expect(phone.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('signing in by phone in Chinese offers a retry while the server is out of reach', async ({
  world,
  openPhone,
}) => {
  await world.member({ address: '+8613800138000' });
  const phone = await openPhone();
  await phone.getByRole('radio', { name: '中文' }).click();
  await expect(phone.getByRole('radio', { name: '手机号' })).toBeChecked();
  await phone.getByRole('textbox', { name: '手机号' }).fill('138 0013 8000');

  await phone.setOffline(true);
  await phone.getByRole('button', { name: '获取验证码' }).click();
  await expect(phone.getByText('无法连接服务器')).toBeVisible();
  await phone.setOffline(false);
  await phone.getByRole('button', { name: '重试' }).click();

  await expect(phone.getByText('已发送至 +8613800138000')).toBeVisible();
  await phone.getByLabel('6 位验证码').fill(world.lastCode('+8613800138000'));
  await expect(phone.getByRole('tab', { name: '发现' })).toBeVisible();
});

test('a session that ends elsewhere returns to Welcome with an explanation', async ({ world, openPhone }) => {
  const member = await world.member();
  const phone = await openPhone({ member });
  await phone.waitForSocket();
  await expect(phone.getByText('No venues yet in this city')).toBeVisible();

  await member.call(accounts.signOutEverywhere, {});

  await expect(phone.getByLabel('Email address')).toBeVisible();
  await expect.poll(() => phone.toastTexts).toContain('You’ve been signed out. Sign in again.');
});
