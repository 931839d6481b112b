import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  announceDeferredSends,
  countRejectedRetries,
  subscribeToDeferredSends,
} from '../../app/src/features/drafts/deferred-sends.ts';

const submitted = { id: 'draft-1', state: 'waiting', failure: null };
const awaitingRetry = { ...submitted, failure: { code: 'offline' } };
const rejected = { ...submitted, state: 'editing', failure: { code: 'not_found' } };

describe('announceDeferredSends', () => {
  const sentText = { en: 'Sent', zh: '已发送' };

  function createKind(send) {
    const listener = vi.fn();
    onTestFinished(subscribeToDeferredSends(listener));
    return { listener, kind: announceDeferredSends(sentText, { send }) };
  }

  test('a successful retry is announced', async () => {
    const { kind, listener } = createKind(() => Promise.resolve());
    await kind.send(null, awaitingRetry, null);
    expect(listener).toHaveBeenCalledExactlyOnceWith(sentText);
  });

  test('a successful first attempt is not announced', async () => {
    const { kind, listener } = createKind(() => Promise.resolve());
    await kind.send(null, submitted, null);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a failed retry is not announced', async () => {
    const { kind, listener } = createKind(() => Promise.reject(new Error('Request failed')));
    await expect(kind.send(null, awaitingRetry, null)).rejects.toThrow('Request failed');
    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([
  ['a rejected retry', 1, [awaitingRetry], [rejected]],
  ['a rejected first attempt', 0, [submitted], [rejected]],
  ['an earlier rejection', 0, [rejected], [rejected]],
  ['a discarded draft', 0, [awaitingRetry], []],
])('countRejectedRetries counts %s as %i', (_name, expectedCount, previous, current) => {
  expect(countRejectedRetries(previous, current)).toBe(expectedCount);
});
