import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { Refusal } from '../../platform/refusal.ts';

interface SizeLimit {
  maxBytes: number;
  error: Refusal;
}

async function* readChunks(request: IncomingMessage, { maxBytes, error }: SizeLimit): AsyncGenerator<Buffer> {
  let byteCount = 0;
  // Destroying the request would close the socket before the error response is written.
  for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw error;
    yield chunk;
  }
}

/** Streams the request body to `path`. Throws `limit.error` as soon as it is known to exceed `limit.maxBytes`. */
export async function receiveFile(request: IncomingMessage, path: string, limit: SizeLimit): Promise<void> {
  if (Number(request.headers['content-length']) > limit.maxBytes) throw limit.error;
  try {
    await writeFile(path, readChunks(request, limit));
  } catch (error) {
    if (request.readableAborted) throw new Refusal('invalid_input', { reason: 'upload_aborted' });
    // Discards the rest of the body: most clients read the response only after sending all of it.
    request.resume();
    throw error;
  }
}
