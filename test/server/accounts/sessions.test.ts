import { accounts } from '@expat/contract/accounts';
import { closeCodes } from '@expat/contract/core/socket';
import { expect, test } from 'vitest';
import { startSession } from '../../../server/src/features/accounts/index.ts';
import { createTokens } from '../../../server/src/platform/auth/tokens.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();

test('signing out ends that session on every server and socket, and no other', async () => {
  const member = await world.member();
  const otherPhone = world.caller(await startSession(world.ctx, member.id));
  const elsewhere = member.via(await world.startAnotherServer());
  const socket = await elsewhere.openSocket();

  await member.call(accounts.signOut, {});

  await expectRefusal(elsewhere.call(accounts.current, {}), 'signed_out');
  expect(await socket.closed).toBe(closeCodes.signedOut);
  await expectRefusal(elsewhere.openSocket(), closeCodes.signedOut);
  expect((await otherPhone.call(accounts.current, {})).id).toBe(member.id);
});

test('signing out everywhere ends them all', async () => {
  const member = await world.member();
  const otherPhone = world.caller(await startSession(world.ctx, member.id));
  const socket = await otherPhone.openSocket();

  await member.call(accounts.signOutEverywhere, {});

  await expectRefusal(otherPhone.call(accounts.current, {}), 'signed_out');
  expect(await socket.closed).toBe(closeCodes.signedOut);
});

test('a session lapses after 90 idle days, counted from its last use', async () => {
  const member = await world.member();
  for (let visit = 0; visit < 2; visit++) {
    world.clock.advance({ days: 89 });
    expect((await member.call(accounts.current, {})).id).toBe(member.id);
  }
  world.clock.advance({ days: 90 });
  await expectRefusal(member.call(accounts.current, {}), 'signed_out');
});

test('a token signed with another secret is refused', async () => {
  const { token } = await world.member();
  const foreign = createTokens('the-secret-of-some-other-server-0123').sign(world.ctx.tokens.verify(token));
  await expectRefusal(world.caller(foreign).call(accounts.current, {}), 'signed_out');
});
