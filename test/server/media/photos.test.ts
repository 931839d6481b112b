import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { media, photoSize, uploadSizeLimits } from '@expat/contract/media';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, test } from 'vitest';
import { createTestPost } from '../../support/feed.ts';
import { createTestMatch } from '../../support/matching.ts';
import { createTestImage, getMediaFixturePath, uploadTestPhoto } from '../../support/media.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();

const uploadBytes = async (bytes) =>
  (await world.member()).call(media.uploadPhoto, { id: randomUUID() }, bytes);
const readHeicFixture = () => readFile(getMediaFixturePath('with-location.heic'));

async function downloadPhoto(photo, size = 'full') {
  const response = await world.guest.send(media.photoFile, { photoId: photo.id, size });
  return sharp(await response.arrayBuffer());
}

/** The index, in reading order, of the brightest quadrant. */
async function findBrightestQuadrant(image) {
  const pixels = [...(await image.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer())];
  return pixels.indexOf(Math.max(...pixels));
}

test.each([
  [1, 0],
  [2, 1],
  [3, 3],
  [4, 2],
  [5, 0],
  [6, 1],
  [7, 3],
  [8, 2],
])(
  'EXIF orientation %i moves the stored top-left corner to quadrant %i',
  async (orientation, expectedQuadrant) => {
    const corner = await createTestImage({ width: 40, height: 20, background: 'white' });
    const source = sharp(corner).extend({ right: 40, bottom: 20, background: 'black' });

    const photo = await uploadBytes(await source.withMetadata({ orientation }).jpeg().toBuffer());

    expect(photo).toMatchObject(orientation <= 4 ? { width: 80, height: 40 } : { width: 40, height: 80 });
    expect(await findBrightestQuadrant(await downloadPhoto(photo))).toBe(expectedQuadrant);
  },
);

test.each(['jpeg', 'png', 'webp', 'heic'])('no size of a %s with a location has metadata', async (format) => {
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: '31/1 13/1 49/1' };
  const bytes =
    format === 'heic'
      ? await readHeicFixture()
      : await sharp(await createTestImage())
          .withExif({ IFD3: gps })
          .toFormat(format)
          .toBuffer();
  expect((await sharp(bytes).metadata()).exif).toBeDefined();

  const photo = await uploadBytes(bytes);

  for (const size of photoSize.options) {
    const { exif, xmp, iptc } = await (await downloadPhoto(photo, size)).metadata();
    expect({ exif, xmp, iptc }).toEqual({});
  }
});

test('a large photo is stored in three sizes', async () => {
  const photo = await uploadBytes(await createTestImage({ width: 2400, height: 1800 }));

  const getWidth = async (size) => (await (await downloadPhoto(photo, size)).metadata()).width;

  expect(await Promise.all(['thumb', 'card', 'full'].map(getWidth))).toEqual([480, 1200, 2048]);
});

test('a photo one pixel high is accepted', async () => {
  expect(await uploadBytes(await createTestImage({ width: 9000, height: 1 }))).toMatchObject({ height: 1 });
});

test('the placeholder has the photo’s average colour', async () => {
  const photo = await uploadBytes(await createTestImage({ background: '#ff0000' }));

  const { r, g } = thumbHashToAverageRGBA(Buffer.from(photo.placeholder, 'base64'));

  expect([r, g]).toEqual([expect.closeTo(1, 1), expect.closeTo(0, 1)]);
});

test.each([
  ['an HTML page', async () => Buffer.from('<!doctype html><h1>Hello</h1>')],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['an empty body', async () => Buffer.alloc(0)],
  ['a truncated JPEG', async () => (await createTestImage({ width: 800, height: 800 })).subarray(0, 2000)],
  ['a truncated HEIC', async () => (await readHeicFixture()).subarray(0, -10)],
])('%s is rejected and leaves no file', async (_name, createBytes) => {
  await expectRefusal(uploadBytes(await createBytes()), 'photo_unreadable');

  expect(await readdir(join(world.mediaDir, 'temporary'))).toEqual([]);
});

test('a photo over 120 megapixels is rejected from its header', async () => {
  const png = await sharp(await createTestImage())
    .png()
    .toBuffer();
  // The width, height and checksum of the IHDR chunk.
  png.writeUInt32BE(11_000, 16);
  png.writeUInt32BE(11_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

  await expectRefusal(uploadBytes(png), 'photo_too_large');
});

test.each([
  ['declared', (blob) => blob],
  ['chunked', (blob) => blob.stream()],
])('a %s body over 30 MB is rejected', async (_name, toBody) => {
  const body = toBody(new Blob([new Uint8Array(uploadSizeLimits.photo.maxBytes + 1)]));

  const response = await (
    await world.member()
  ).send(media.uploadPhoto, { id: randomUUID() }, { body, duplex: 'half' });

  expect(await response.json()).toMatchObject({ error: { code: 'photo_too_large' } });
});

test('concurrent and later uploads of one id return the same photo', async () => {
  const member = await world.member();
  const id = randomUUID();

  const photos = await Promise.all([30, 40].map((width) => uploadTestPhoto(member, { id, width })));
  photos.push(await uploadTestPhoto(member, { id, width: 50 }));

  expect(photos).toEqual(Array(3).fill(photos[0]));
  expect((await (await downloadPhoto(photos[0])).metadata()).width).toBe(photos[0].width);
});

test('another member cannot overwrite a photo', async () => {
  const { id } = await uploadTestPhoto(await world.member());

  await expectRefusal(uploadTestPhoto(await world.member(), { id }), 'id_taken');
});

test('uploads past the hourly limit are rejected', async () => {
  const member = await world.member();
  await uploadTestPhoto(member);
  await world.sql`update rate_limits set points = 600 where key = ${`photo-uploads:${member.id}`}`;

  await expectRefusal(uploadTestPhoto(member), 'rate_limited');
});

describe('a chat photo', () => {
  async function createChatPhoto() {
    const [sender, recipient] = [await world.member(), await world.member()];
    const { id: matchId } = await createTestMatch(world, sender, recipient);
    const { id: photoId } = await uploadTestPhoto(sender, { matchId });
    const getStatuses = (caller, endpoint = media.chatPhotoFile) =>
      Promise.all(
        photoSize.options.map(
          async (size) => (await caller.send(endpoint, { matchId, photoId, size })).status,
        ),
      );
    return { sender, recipient, matchId, photoId, getStatuses };
  }

  test('is served in every size only to the two members of the match', async () => {
    const { sender, recipient, getStatuses } = await createChatPhoto();

    expect(await getStatuses(sender)).toEqual([200, 200, 200]);
    expect(await getStatuses(recipient)).toEqual([200, 200, 200]);
    expect(await getStatuses(await world.editor())).toEqual([404, 404, 404]);
    expect(await getStatuses(world.guest)).toEqual([401, 401, 401]);
    expect(await getStatuses(sender, media.photoFile)).toEqual([404, 404, 404]);
  });

  test('is not served after an unmatch', async () => {
    const { sender, matchId, getStatuses } = await createChatPhoto();

    await world.sql`update matches set state = 'unmatched' where id = ${matchId}`;

    expect(await getStatuses(sender)).toEqual([404, 404, 404]);
  });

  test('cannot be uploaded to another pair’s match', async () => {
    const { matchId } = await createChatPhoto();

    await expectRefusal(uploadTestPhoto(await world.member(), { matchId }), 'not_found');
  });

  test('cannot be attached to a post', async () => {
    const { sender, photoId } = await createChatPhoto();

    await expectRefusal(createTestPost(sender, { photoIds: [photoId] }), 'not_found');
  });
});
