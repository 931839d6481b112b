import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { media } from '@expat/contract/media';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { beforeAll, expect, test } from 'vitest';
import { createTestImage, getMediaFixturePath, uploadTestVideo } from '../../support/media.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();
let member, video, servedBytes;

const requestVideo = (headers) => world.guest.send(media.videoFile, { videoId: video.id }, { headers });

beforeAll(async () => {
  member = await world.member();
  video = await uploadTestVideo(member);
  servedBytes = Buffer.from(await (await requestVideo()).arrayBuffer());
});

test('a MOV is served as an MP4 with its picture and sound', async () => {
  const tracks = await new Input({ source: new BufferSource(servedBytes), formats: [MP4] }).getTracks();

  expect(video).toMatchObject({ width: 160, height: 90, seconds: 2 });
  expect(tracks.map(({ type }) => type)).toEqual(['video', 'audio']);
});

test('the location is removed', async () => {
  expect((await readFile(getMediaFixturePath('with-location.mov'))).includes('+31.2304')).toBe(true);
  expect(servedBytes.includes('+31.2304')).toBe(false);
});

test('the index precedes the samples, so playback can start before the download ends', () => {
  expect(servedBytes.indexOf('moov')).toBeLessThan(servedBytes.indexOf('mdat'));
});

test.each([
  [0, 1],
  [100, 199],
])('the byte range %i-%i is served exactly', async (start, end) => {
  const response = await requestVideo({ range: `bytes=${start}-${end}` });

  expect(response.status).toBe(206);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'accept-ranges': 'bytes',
    'content-range': `bytes ${start}-${end}/${servedBytes.length}`,
    'content-type': 'video/mp4',
  });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(servedBytes.subarray(start, end + 1));
});

test('a range past the end is a client error', async () => {
  const { status } = await requestVideo({ range: 'bytes=99999999-' });

  expect(Math.floor(status / 100)).toBe(4);
});

test('180 seconds is accepted and 181 is rejected', async () => {
  expect(await uploadTestVideo(member, { fixture: '180-seconds.mp4' })).toMatchObject({ seconds: 180 });
  await expectRefusal(uploadTestVideo(member, { fixture: '181-seconds.mp4' }), 'video_too_long');
});

test.each([
  ['an HTML page', async () => Buffer.from('<!doctype html><h1>Hello</h1>')],
  ['a photo', () => createTestImage()],
  ['an MP4 truncated after its index', async () => servedBytes.subarray(0, -2000)],
])('%s is rejected', async (_name, createBytes) => {
  await expectRefusal(
    member.call(media.uploadVideo, { id: randomUUID() }, await createBytes()),
    'video_unreadable',
  );
});

test('a video whose header declares an impossible size is rejected', async () => {
  const bytes = await readFile(getMediaFixturePath('with-location.mov'));
  // The horizontal spacing of the pixel aspect ratio box.
  bytes.writeUInt32BE(2 ** 31, bytes.indexOf('pasp') + 4);

  await expectRefusal(member.call(media.uploadVideo, { id: randomUUID() }, bytes), 'video_unreadable');
});
