import { randomUUID } from 'node:crypto';
import { accounts } from '@expat/contract/accounts';
import { expect, test, vi } from 'vitest';
import { confirmWithCode } from '../../../server/src/features/accounts/index.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld({ settings: { SMS_DAILY_CEILING: '2' } });

const newAddress = () => `${randomUUID()}@test.example`;
const signIn = (address, code) => world.guest.call(accounts.signIn, { address, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode(address, locale) {
  const { sentTo } = await world.guest.call(accounts.requestCode, { address, locale });
  return world.lastCode(sentTo);
}

test('a mailed code makes an account, and works once', async () => {
  const code = await requestCode(' New@Test.example ');
  const { token, account } = await signIn('new@test.EXAMPLE', code);

  expect(account).toMatchObject({ address: 'new@test.example', role: 'member', hasProfile: false });
  expect(await world.caller(token).call(accounts.current, {})).toEqual(account);
  expect(await world.sql`select version from terms_acceptances where user_id = ${account.id}`).toEqual([
    { version: '1' },
  ]);
  await expectRefusal(signIn('new@test.example', code), 'wrong_code');
});

test('the mail is in the chosen language, and neither code nor address is stored in clear', async () => {
  const address = newAddress();
  const code = await requestCode(address, 'zh');

  expect(world.deliveries.at(-1).text).toContain(`验证码是 ${code}`);
  const stored = JSON.stringify(await world.sql`select * from codes`);
  expect(stored).not.toContain(code);
  expect(stored).not.toContain(address);
});

test('SMS goes to allowed countries only, up to the daily ceiling', async () => {
  await expectRefusal(requestCode('+44 7400 123456'), 'sms_unavailable');
  const { account } = await signIn('+86 138-0013-8000', await requestCode('13800138000'));
  expect(account.address).toBe('+8613800138000');

  await requestCode('13800138001');
  await expectRefusal(requestCode('13800138002'), 'sms_unavailable');
});

test('a code lapses after ten minutes, or when a newer one is sent', async () => {
  const address = newAddress();
  const first = await requestCode(address);
  world.clock.advance({ minutes: 1 });
  const second = await requestCode(address);
  await expectRefusal(signIn(address, first), 'wrong_code');

  world.clock.advance({ minutes: 10 });
  await expectRefusal(signIn(address, second), 'wrong_code');
});

test('of thirty guesses at once five are heard, and a resend does not reset them', async () => {
  const address = newAddress();
  const wrong = otherThan(await requestCode(address));
  const refusals = await Promise.all(
    Array.from({ length: 30 }, () => signIn(address, wrong).catch(({ code }) => code)),
  );
  expect(refusals.filter((code) => code === 'wrong_code')).toHaveLength(5);

  world.clock.advance({ minutes: 10 });
  const code = await requestCode(address);
  await expectRefusal(signIn(address, code), 'too_many_tries');

  world.clock.advance({ minutes: 5 });
  expect((await signIn(address, code)).account.address).toBe(address);
});

test('an address gets one code a minute, five an hour and ten a day', async () => {
  const address = newAddress();
  for (let hour = 0; hour < 2; hour++) {
    for (let sent = 0; sent < 5; sent++) {
      await requestCode(address);
      await expectRefusal(requestCode(address), 'too_many_codes');
      world.clock.advance({ minutes: 1 });
    }
    await expectRefusal(requestCode(address), 'too_many_codes');
    world.clock.advance({ hours: 1 });
  }
  await expectRefusal(requestCode(address), 'too_many_codes');

  world.clock.advance({ hours: 22 });
  expect(await requestCode(address)).toMatch(/^\d{6}$/);
});

test('a code that could not be sent can be asked for again at once', async () => {
  const address = newAddress();
  vi.spyOn(world.ctx.mail, 'send').mockRejectedValueOnce(new Error('The mail server is away'));
  await expectRefusal(requestCode(address), 'code_not_sent');
  expect(await requestCode(address)).toMatch(/^\d{6}$/);
});

test('sign-in and confirmation codes cannot stand in for each other', async () => {
  const member = await world.member();
  const signInCode = await requestCode(member.address);
  world.clock.advance({ minutes: 1 });
  await member.call(accounts.requestConfirmationCode, {});
  const confirmationCode = world.lastCode(member.address);

  await expectRefusal(confirmWithCode(world.ctx, member.id, signInCode), 'wrong_code');
  await expectRefusal(signIn(member.address, confirmationCode), 'wrong_code');
  await expect(confirmWithCode(world.ctx, member.id, confirmationCode)).resolves.toBeUndefined();
});

test('a suspended member is told only after giving the right code', async () => {
  const { address } = await world.member({ suspendedAt: world.clock.now() });
  const code = await requestCode(address);
  await expectRefusal(signIn(address, otherThan(code)), 'wrong_code');
  await expectRefusal(signIn(address, code), 'suspended');
});

test('day-old codes are cleaned up', async () => {
  await requestCode(newAddress());
  world.clock.advance({ hours: 25 });
  await world.runJobs();
  expect(await world.sql`select from codes`).toHaveLength(0);
});
