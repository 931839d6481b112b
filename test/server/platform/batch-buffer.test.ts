import { expect, test } from 'vitest';
import { createBatchBuffer } from '../../../server/src/platform/batch-buffer.ts';

function createRecordingBuffer() {
  const batches = [];
  return { batches, buffer: createBatchBuffer(async (items) => void batches.push(items)) };
}

test('items added together are written as one batch without an explicit flush', async () => {
  const { batches, buffer } = createRecordingBuffer();

  buffer.add('first');
  buffer.add('second');

  await expect.poll(() => batches).toEqual([['first', 'second']]);
});

test('a batch holds at most 500 items', async () => {
  const { batches, buffer } = createRecordingBuffer();

  for (let index = 0; index < 1001; index++) buffer.add(index);
  await buffer.flush();

  expect(batches.map((batch) => batch.length)).toEqual([500, 500, 1]);
});
