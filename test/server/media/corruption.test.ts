import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { media } from '@expat/contract/media';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestImage, getMediaFixturePath } from '../../support/media.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();

test.each([
  ['JPEG', media.uploadPhoto, () => createTestImage()],
  ['HEIC', media.uploadPhoto, () => readFile(getMediaFixturePath('with-location.heic'))],
  ['MOV', media.uploadVideo, () => readFile(getMediaFixturePath('with-location.mov'))],
])('a corrupted %s is stored or rejected with a media error', async (_format, endpoint, readOriginal) => {
  const original = await readOriginal();
  // In a video only the index is parsed, so corruption starts there.
  const offset = fc.integer({ min: Math.max(0, original.indexOf('moov')), max: original.length - 1 });
  const edits = fc.array(fc.tuple(fc.noBias(offset), fc.nat(255)), { minLength: 1, maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(edits, async (byteEdits) => {
      const bytes = Buffer.from(original);
      for (const [index, value] of byteEdits) bytes[index] = value;
      const outcome = await (await world.member()).call(endpoint, { id: randomUUID() }, bytes).then(
        () => 'stored',
        (error) => error.code,
      );
      expect(outcome).toMatch(/^(stored|photo_|video_)/);
    }),
    { seed: 5, numRuns: 15 },
  );
});
