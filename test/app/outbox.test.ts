import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ApiError } from '../../app/src/data/api-error.ts';
import { draftsAtom, sweepAttachments } from '../../app/src/data/outbox/draft-store.ts';
import { createOutbox } from '../../app/src/data/outbox/outbox.ts';
import { createDevice } from '../support/app-device.ts';

beforeEach(() => onlineManager.setOnline(true));

const note = (id, { slot = 'new', photos = [] } = {}) => ({ id, kind: 'note', slot, content: { photos } });
const photo = (id) => ({ id, kind: 'photo', file: `${id}.jpg` });

async function start(device, accountId = 'ann') {
  const sent = [];
  const send = vi.fn(async (_api, { id }) => void sent.push(id));
  const storedIds = [];
  const api = {
    call: async () => ({ storedIds }),
    upload: vi.fn(async (_endpoint, { id }) => void storedIds.push(id)),
  };
  const store = createStore();
  const kinds = [{ name: 'note', attachments: ({ photos }) => photos, send, refreshes: [] }];
  const outbox = createOutbox({ device, store, api, cache: { refresh: vi.fn() }, kinds, accountId });
  onTestFinished(outbox.close);
  await outbox.open();
  return { outbox, api, storedIds, send, sent, drafts: () => store.get(draftsAtom) };
}

test('after a restart, submitted items go in order and an unsubmitted draft stays', async () => {
  const device = await createDevice();
  const before = await start(device);
  onlineManager.setOnline(false);
  await before.outbox.save(note('unfinished'));
  expect(await before.outbox.submit(note('first'))).toBe('waiting');
  await before.outbox.submit(note('second'));
  before.outbox.close();

  onlineManager.setOnline(true);
  const after = await start(device);

  await expect.poll(() => after.drafts().map(({ id }) => id)).toEqual(['unfinished']);
  expect([...before.sent, ...after.sent]).toEqual(['first', 'second']);
});

test('another account neither sees nor sends what waits', async () => {
  const device = await createDevice();
  const ann = await start(device);
  onlineManager.setOnline(false);
  await ann.outbox.submit(note('hers'));
  ann.outbox.close();

  onlineManager.setOnline(true);
  const bo = await start(device, 'bo');
  await bo.outbox.submit(note('his'));

  expect(bo.sent).toEqual(['his']);
  expect(bo.drafts()).toEqual([]);
});

test('a refused item becomes editable, with its reason, and holds nothing up', async () => {
  const { outbox, send, drafts } = await start(await createDevice());
  send.mockRejectedValueOnce(new ApiError({ code: 'too_large' }));

  expect(await outbox.submit(note('huge'))).toBe('refused');
  expect(await outbox.submit(note('fine'))).toBe('sent');
  expect(drafts()).toMatchObject([{ id: 'huge', state: 'editing', failure: { code: 'too_large' } }]);
});

test('a passing failure is retried under the same id, without uploading again', async () => {
  const device = await createDevice();
  device.keptFiles.add('a.jpg');
  const { outbox, api, send, sent } = await start(device);
  send.mockRejectedValueOnce(new ApiError({ code: 'unavailable' }));

  expect(await outbox.submit(note('post', { photos: [photo('a')] }))).toBe('waiting');

  await expect.poll(() => device.keptFiles.size, { timeout: 20_000 }).toBe(0);
  expect(sent).toEqual(['post']);
  expect(api.upload).toHaveBeenCalledOnce();
});

test('a failing item holds up its own slot only', async () => {
  const { outbox, send, sent } = await start(await createDevice());
  send.mockImplementation(async (_api, { id }) => {
    if (id === 'stuck') throw new ApiError({ code: 'internal' });
    sent.push(id);
  });

  await outbox.submit(note('stuck', { slot: 'cafe' }));
  await outbox.submit(note('its edit', { slot: 'cafe' }));
  await outbox.submit(note('unrelated', { slot: 'bar' }));

  expect(sent).toEqual(['unrelated']);
});

test('sweeping keeps the files that any account’s draft needs', async () => {
  const device = await createDevice();
  device.keptFiles.add('needed.jpg').add('left-over.jpg');
  await (await start(device)).outbox.save(note('draft', { photos: [photo('needed')] }));

  await sweepAttachments(device);

  expect([...device.keptFiles]).toEqual(['needed.jpg']);
});

test('an attachment that the server deleted while the draft waited is uploaded again', async () => {
  const { outbox, api, storedIds, send, sent } = await start(await createDevice());
  send.mockImplementationOnce(async () => {
    storedIds.length = 0;
    throw new ApiError({ code: 'offline' });
  });
  await outbox.submit(note('post', { photos: [photo('a')] }));

  outbox.sendWaiting();

  await expect.poll(() => sent).toEqual(['post']);
  expect(api.upload).toHaveBeenCalledTimes(2);
});

test('an unfinished upload does not delay another slot', async () => {
  const { outbox, api } = await start(await createDevice());
  api.upload.mockReturnValue(new Promise(() => {}));
  void outbox.submit(note('video', { photos: [photo('a')] }));

  expect(await outbox.submit(note('message', { slot: 'chat' }))).toBe('sent');
});

test('a submit behind an unfinished upload of the same slot resolves as waiting', async () => {
  const { outbox, api } = await start(await createDevice());
  api.upload.mockReturnValue(new Promise(() => {}));
  void outbox.submit(note('video', { photos: [photo('a')] }));

  expect(await outbox.submit(note('text'))).toBe('waiting');
});

test('a submit whose request hangs resolves as waiting once the connection is marked offline', async () => {
  const { outbox, send } = await start(await createDevice());
  send.mockReturnValue(new Promise(() => {}));
  const outcome = outbox.submit(note('post'));
  await expect.poll(() => send.mock.calls).toHaveLength(1);

  onlineManager.setOnline(false);

  expect(await outcome).toBe('waiting');
});

test('a draft discarded during its upload is not sent', async () => {
  const { outbox, api, sent } = await start(await createDevice());
  api.upload.mockImplementation(() => outbox.discard('post'));

  expect(await outbox.submit(note('post', { photos: [photo('a'), photo('b')] }))).toBe('discarded');
  expect(api.upload).toHaveBeenCalledOnce();
  expect(sent).toEqual([]);
});

describe('onRetrySettled', () => {
  async function startWithListener() {
    const started = await start(await createDevice());
    const outcomes = [];
    started.outbox.onRetrySettled(({ id }, outcome) => outcomes.push([id, outcome]));
    return { ...started, outcomes };
  }

  async function submitOfflineAndReconnect(outbox, input) {
    onlineManager.setOnline(false);
    await outbox.submit(input);
    onlineManager.setOnline(true);
    outbox.sendWaiting();
  }

  test('reports a successful retry', async () => {
    const { outbox, outcomes } = await startWithListener();
    await submitOfflineAndReconnect(outbox, note('delayed'));
    await expect.poll(() => outcomes).toEqual([['delayed', 'sent']]);
  });

  test('reports a refused retry', async () => {
    const { outbox, send, outcomes } = await startWithListener();
    send.mockRejectedValueOnce(new ApiError({ code: 'not_found' }));
    await submitOfflineAndReconnect(outbox, note('delayed'));
    await expect.poll(() => outcomes).toEqual([['delayed', 'refused']]);
  });

  test('does not report a retry that fails temporarily', async () => {
    const { outbox, send, drafts, outcomes } = await startWithListener();
    send.mockRejectedValue(new ApiError({ code: 'unavailable' }));
    await submitOfflineAndReconnect(outbox, note('delayed'));
    await expect.poll(drafts).toMatchObject([{ state: 'waiting', failure: { code: 'unavailable' } }]);
    expect(outcomes).toEqual([]);
  });

  test('does not report a discarded draft', async () => {
    const { outbox, outcomes } = await startWithListener();
    onlineManager.setOnline(false);
    await outbox.submit(note('discarded'));
    await outbox.discard('discarded');
    await submitOfflineAndReconnect(outbox, note('delayed'));
    await expect.poll(() => outcomes).toEqual([['delayed', 'sent']]);
  });

  test('does not report a first attempt', async () => {
    const { outbox, send, outcomes } = await startWithListener();
    send.mockRejectedValueOnce(new ApiError({ code: 'not_found' }));
    expect(await outbox.submit(note('invalid'))).toBe('refused');
    expect(await outbox.submit(note('valid'))).toBe('sent');
    expect(outcomes).toEqual([]);
  });
});
