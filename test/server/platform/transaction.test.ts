import { expect, test, vi } from 'vitest';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();

function createContextWithSpy() {
  const toTopic = vi.fn();
  return { toTopic, ctx: { ...world.ctx, realtime: { ...world.ctx.realtime, toTopic } } };
}

test('a socket event is published only after the commit', async () => {
  const { ctx, toTopic } = createContextWithSpy();

  await runTransaction(ctx, async ({ realtime }) => {
    realtime.toTopic('topic', 'heartbeat', {});
    expect(toTopic).not.toHaveBeenCalled();
  });

  expect(toTopic).toHaveBeenCalledExactlyOnceWith('topic', 'heartbeat', {});
});

test('a socket event is discarded on rollback', async () => {
  const { ctx, toTopic } = createContextWithSpy();

  const transaction = runTransaction(ctx, async ({ realtime }, tx) => {
    realtime.toTopic('topic', 'heartbeat', {});
    await tx`select 1 / 0`;
  });

  await expect(transaction).rejects.toThrow('division by zero');
  expect(toTopic).not.toHaveBeenCalled();
});
