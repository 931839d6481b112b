import { createStore } from 'jotai';
import { expect, test, vi } from 'vitest';
import { captureDeepLinks, subscribeToDeepLinks } from '../../app/src/shell/deep-links.ts';

const Linking = vi.hoisted(() => ({ addEventListener: vi.fn(), getInitialURL: vi.fn() }));
vi.mock('react-native', () => ({ Linking }));

const url = 'expatsocial://events';

async function launchApp(initialUrl) {
  const store = createStore();
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  await captureDeepLinks(store);
  return { store, emitUrlEvent: Linking.addEventListener.mock.lastCall[1] };
}

test('a link that arrives before sign-in is delivered after it', async () => {
  const { store, emitUrlEvent } = await launchApp(null);
  const listener = vi.fn();

  emitUrlEvent({ url });
  subscribeToDeepLinks(store, listener);

  expect(listener).toHaveBeenCalledExactlyOnceWith(url);
});

test('the launch link is not replayed for the next account', async () => {
  const { store } = await launchApp(url);
  const nextListener = vi.fn();

  const unsubscribe = subscribeToDeepLinks(store, vi.fn());
  unsubscribe();
  subscribeToDeepLinks(store, nextListener);

  expect(nextListener).not.toHaveBeenCalled();
});

test('the same link is delivered each time it arrives', async () => {
  const { store, emitUrlEvent } = await launchApp(null);
  const listener = vi.fn();
  subscribeToDeepLinks(store, listener);

  emitUrlEvent({ url });
  emitUrlEvent({ url });

  expect(listener).toHaveBeenCalledTimes(2);
});
