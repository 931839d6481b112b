import { randomUUID } from 'node:crypto';
import { mkdir, readdir, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { toRequest } from '@expat/contract/core/request';
import { media } from '@expat/contract/media';
import { expect, test } from 'vitest';
import { deleteUnattachedMediaJob } from '../../../server/src/features/media/deletion.ts';
import { attachMedia, deleteMemberMedia } from '../../../server/src/features/media/index.ts';
import { createTestEvent } from '../../support/events.ts';
import { createTestMatch } from '../../support/matching.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();

const runCleanUp = () => deleteUnattachedMediaJob.run(world.ctx, {});
const listTemporaryDirectories = () => readdir(join(world.mediaDir, 'temporary')).catch(() => []);

async function hasFiles({ id }) {
  return (await readdir(world.mediaDir, { recursive: true })).some((path) => path.includes(id));
}

function attachPhotos(owner, holderId, photos) {
  const photoIds = photos.map(({ id }) => id);
  return world.sql.begin((tx) => attachMedia(tx, { ownerId: owner.id, holderId, photoIds }));
}

test('an unattached upload is deleted after a week, and an attached one is kept', async () => {
  const member = await world.member();
  const [attached, unattached] = [await uploadTestPhoto(member), await uploadTestPhoto(member)];
  await attachPhotos(member, member.id, [attached]);

  world.clock.advance({ days: 6 });
  await runCleanUp();
  expect(await hasFiles(unattached)).toBe(true);

  world.clock.advance({ days: 2 });
  await runCleanUp();
  expect([await hasFiles(attached), await hasFiles(unattached)]).toEqual([true, false]);
});

test('renewing postpones the deletion of the caller’s own uploads only', async () => {
  const member = await world.member();
  const [own, foreign] = [await uploadTestPhoto(member), await uploadTestPhoto(await world.member())];
  world.clock.advance({ days: 6 });

  const { storedIds } = await member.call(media.renewUploads, { ids: [own.id, foreign.id, randomUUID()] });
  world.clock.advance({ days: 6 });
  await runCleanUp();

  expect(storedIds).toEqual([own.id]);
  expect([await hasFiles(own), await hasFiles(foreign)]).toEqual([true, false]);
});

test('a deleted upload can be uploaded again under the same id', async () => {
  const member = await world.member();
  const photo = await uploadTestPhoto(member);
  world.clock.advance({ days: 8 });
  await runCleanUp();

  await uploadTestPhoto(member, { id: photo.id });

  expect(await hasFiles(photo)).toBe(true);
});

test('a photo removed from its holder is deleted by the next clean-up', async () => {
  const member = await world.member();
  const photo = await uploadTestPhoto(member);
  await attachPhotos(member, member.id, [photo]);

  await attachPhotos(member, member.id, []);
  await runCleanUp();

  expect(await hasFiles(photo)).toBe(false);
});

test('deleteMemberMedia deletes own and received photos, and keeps an event’s cover', async () => {
  const [member, other] = [await world.editor(), await world.member()];
  const { id: matchId } = await createTestMatch(world, member, other);
  const [portrait, cover] = [await uploadTestPhoto(member), await uploadTestPhoto(member)];
  const received = await uploadTestPhoto(other, { matchId });
  await attachPhotos(member, member.id, [portrait]);
  await attachPhotos(member, (await createTestEvent(world)).id, [cover]);

  await world.sql.begin((tx) => deleteMemberMedia(world.ctx, tx, member.id));
  await world.ctx.jobs.drain();

  expect(await Promise.all([portrait, received, cover].map(hasFiles))).toEqual([false, false, true]);
});

test('an aborted upload leaves no temporary file', async () => {
  const member = await world.member();
  const { path, ...options } = toRequest(media.uploadVideo, { id: randomUUID() }, member.token);
  const upload = request(world.url + path, options).on('error', () => {});
  upload.write(Buffer.alloc(1000));
  await expect.poll(listTemporaryDirectories, { timeout: 10_000 }).toHaveLength(1);

  upload.destroy();

  await expect.poll(listTemporaryDirectories, { timeout: 10_000 }).toEqual([]);
});

test('the clean-up removes only stale temporary directories', async () => {
  for (const name of ['stale', 'recent'])
    await mkdir(join(world.mediaDir, 'temporary', name), { recursive: true });
  await utimes(join(world.mediaDir, 'temporary', 'stale'), 0, 0);

  await runCleanUp();

  expect(await listTemporaryDirectories()).toEqual(['recent']);
});
