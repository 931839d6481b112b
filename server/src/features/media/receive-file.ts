import { open } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { Refusal } from '../../platform/refusal.ts';

interface SizeLimit {
  maxBytes: number;
  error: Refusal;
}

/** Frees a written chunk now. V8 would let about 60 MB of them accumulate before collecting any. */
function releaseChunk({ buffer, byteLength }: Buffer<ArrayBuffer>): void {
  const ownsBuffer = byteLength === buffer.byteLength;
  if (ownsBuffer) buffer.transfer(0);
}

/** Streams the request body to `path`. Throws `limit.error` as soon as it is known to exceed `limit.maxBytes`. */
export async function receiveFile(request: IncomingMessage, path: string, limit: SizeLimit): Promise<void> {
  if (Number(request.headers['content-length']) > limit.maxBytes) throw limit.error;

  await using file = await open(path, 'w');
  let byteCount = 0;
  const destination = new Writable({
    write(chunk: Buffer<ArrayBuffer>, _encoding, callback) {
      byteCount += chunk.length;
      if (byteCount > limit.maxBytes) return callback(limit.error);
      file.appendFile(chunk).then(() => {
        releaseChunk(chunk);
        callback();
      }, callback);
    },
  });

  try {
    // Not `pipeline`, which destroys the request on an error and so closes the socket before the response.
    await Promise.all([finished(request), finished(request.pipe(destination))]);
  } catch (error) {
    if (request.readableAborted) throw new Refusal('invalid_input', { reason: 'upload_aborted' });
    // Discards the rest of the body: most clients read the response only after sending all of it.
    request.unpipe(destination).resume();
    throw error;
  }
}
