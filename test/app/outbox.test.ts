import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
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
  const api = { upload: vi.fn(async () => undefined) };
  const store = createStore();
  const kinds = [{ name: 'note', attachments: ({ photos }) => photos, send, refreshes: [] }];
  const outbox = createOutbox({ device, store, api, cache: { refresh: vi.fn() }, kinds, accountId });
  onTestFinished(outbox.close);
  await outbox.open();
  return { outbox, api, send, sent, drafts: () => store.get(draftsAtom) };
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
