import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { media } from '@expat/contract/media';
import sharp from 'sharp';

/** The path of a file in test/fixtures/media. */
export function getMediaFixturePath(name) {
  return join(import.meta.dirname, '../fixtures/media', name);
}

export function createTestImage({ width = 64, height = 48, background = '#c8553d' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** A JPEG in the shape that `phone.pickFiles` takes. */
export async function createTestImageFile(options) {
  return { name: `${randomUUID()}.jpg`, mimeType: 'image/jpeg', buffer: await createTestImage(options) };
}

/** Returns the `Photo`. With `matchId` it is a chat photo. */
export async function uploadTestPhoto(member, { id = randomUUID(), matchId, ...imageOptions } = {}) {
  return member.call(media.uploadPhoto, { id, matchId }, await createTestImage(imageOptions));
}

/** Returns the `Video`. */
export async function uploadTestVideo(member, { id = randomUUID(), fixture = 'with-location.mov' } = {}) {
  return member.call(media.uploadVideo, { id }, await readFile(getMediaFixturePath(fixture)));
}
