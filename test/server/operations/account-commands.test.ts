import { accounts } from '@expat/contract/accounts';
import { media } from '@expat/contract/media';
import { wallet } from '@expat/contract/wallet';
import { expect, test } from 'vitest';
import { runAdminCommand } from '../../support/admin.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { useWorld } from '../../support/use-world.ts';
import { fundTestWallet } from '../../support/wallet.ts';

const world = useWorld();

async function suspendMember({ id }) {
  await world.sql`update users set suspended_at = ${world.clock.now()} where id = ${id}`;
}

test('remove-editor takes the role away from an open session', async () => {
  const editor = await world.editor();

  await runAdminCommand(world, 'remove-editor', editor.address);

  expect(await editor.call(accounts.current, {})).toMatchObject({ role: 'member' });
});

test('request-payout queues a suspended member’s balance, even under ¥50', async () => {
  const member = await world.member();
  await fundTestWallet(world, member, 730);
  await suspendMember(member);

  const options = ['--method=wechat', '--account-name=林小测', '--account-number=lin_xiaoce'];
  await runAdminCommand(world, 'request-payout', member.address, ...options);

  const { items } = await (await world.editor()).call(wallet.listPayouts, {});
  expect(items).toMatchObject([{ amountFen: 730, account: { accountNumber: 'lin_xiaoce' } }]);
});

test('delete-account removes a suspended member and their files', async () => {
  const member = await world.member();
  const photo = await uploadTestPhoto(member);
  await suspendMember(member);

  await runAdminCommand(world, 'delete-account', member.address);
  await world.ctx.jobs.drain();

  expect(await world.sql`select from users where id = ${member.id}`).toHaveLength(0);
  expect((await world.guest.send(media.photoFile, { photoId: photo.id, size: 'card' })).status).toBe(404);
});

test('delete-account refuses a member who is not suspended', async () => {
  const { address } = await world.member();

  await expect(runAdminCommand(world, 'delete-account', address)).rejects.toThrow('No suspended account');
});

test('delete-account refuses to forfeit a balance unasked', async () => {
  const member = await world.member();
  await fundTestWallet(world, member, 200);
  await suspendMember(member);

  await expect(runAdminCommand(world, 'delete-account', member.address)).rejects.toThrow('has a balance');
});
