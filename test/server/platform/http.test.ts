import { accounts } from '@expat/contract/accounts';
import { endpoints } from '@expat/contract/api';
import { transportLimits } from '@expat/contract/core/limits';
import { service } from '@expat/contract/service';
import { expect, test } from 'vitest';
import { features } from '../../../server/src/features.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld({
  ports: { sms: undefined, payments: undefined, push: undefined, translator: undefined },
});

test('each endpoint of the contract has exactly one route, and is described', async () => {
  const served = features.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint));
  const { paths } = await world.guest.call(service.openApi, {});

  expect(served).toHaveLength(endpoints.length);
  for (const { name, endpoint } of endpoints) {
    expect(served.includes(endpoint), name).toBe(true);
    expect(paths[endpoint.path.replace(/:(\w+)/g, '{$1}')][endpoint.method.toLowerCase()].operationId).toBe(
      name,
    );
  }
});

test('with nothing but SMTP the server is ready and offers no other service', async () => {
  expect(await world.guest.call(service.ready, {})).toEqual({ status: 'ok' });
  expect(await world.guest.call(service.config, {})).toMatchObject({
    smsCallingCodes: [],
    payments: false,
    push: false,
    translation: false,
  });
  await expectRefusal(world.guest.call(accounts.requestCode, { address: '13800138000' }), 'sms_unavailable');
});

test('bad input is refused by field', async () => {
  await expect(
    world.guest.call(accounts.signIn, { address: 'a@test.example', code: '12' }),
  ).rejects.toMatchObject({
    code: 'invalid_input',
    details: { fields: [{ path: 'code' }] },
  });
});

test.each([
  ['broken JSON', '{"address":', 'invalid_input'],
  ['a list', '[]', 'invalid_input'],
  ['an oversized body', JSON.stringify({ address: 'a'.repeat(transportLimits.jsonBodyBytes) }), 'too_large'],
])('%s is refused', async (_name, body, code) => {
  const response = await world.guest.send(accounts.requestCode, {}, { body });
  expect((await response.json()).error.code).toBe(code);
});

test('a rate rule lets its unshared and shared points through, then says how long to wait', async () => {
  const rule = { name: 'trial', points: 3, seconds: 600, unsharedPoints: 2 };
  for (let used = 0; used < 5; used++) await world.ctx.limits.consume(rule, 'ann');

  await expect(world.ctx.limits.consume(rule, 'ann')).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: expect.any(Number) },
  });
  await expect(world.ctx.limits.consume(rule, 'bo')).resolves.toBeUndefined();
});

test('a caller whom authorize rejects consumes no shared points', async () => {
  const rule = { name: 'authorized', points: 1, seconds: 600 };
  const rejectCaller = () => Promise.reject(new Error('unauthorized'));
  await expect(world.ctx.limits.consume(rule, 'ann', rejectCaller)).rejects.toThrow('unauthorized');

  await expect(world.ctx.limits.consume(rule, 'ann')).resolves.toBeUndefined();
});

test('responses carry security headers', async () => {
  const { headers } = await world.guest.send(service.health, {});
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('a JSON response forbids caching', async () => {
  const member = await world.member();
  const { headers } = await member.send(accounts.current, {});
  expect(headers.get('cache-control')).toBe('no-store');
});
