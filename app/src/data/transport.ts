import type { HttpRequest } from '@expat/contract/core/request';

export interface Reply {
  status: number;
  text: string;
  header(name: string): string | null;
}

const callTimeoutMs = 20_000;
// An upload may take any time, as long as it keeps moving and the server then answers.
const uploadStallMs = 90_000;

export async function sendJson(serverUrl: string, { path, ...request }: HttpRequest): Promise<Reply> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), callTimeoutMs);
  try {
    const response = await fetch(serverUrl + path, { ...request, signal: controller.signal });
    return {
      status: response.status,
      text: await response.text(),
      header: (name) => response.headers.get(name),
    };
  } finally {
    clearTimeout(timeout);
  }
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export function sendFile(
  serverUrl: string,
  { method, path, headers }: HttpRequest,
  body: object,
  onProgress?: (fraction: number) => void,
): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let stall = setTimeout(() => request.abort(), uploadStallMs);
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stall);
      stall = setTimeout(() => request.abort(), uploadStallMs);
      onProgress?.(total > 0 ? loaded / total : 0);
    };
    request.onloadend = () => {
      clearTimeout(stall);
      const { status } = request;
      if (status === 0) reject(new Error('The upload got no reply.'));
      else
        resolve({
          status,
          text: request.responseText,
          header: (name) => request.getResponseHeader(name) ?? null,
        });
    };

    request.open(method, serverUrl + path);
    for (const [name, value] of Object.entries({ ...headers, 'content-type': 'application/octet-stream' })) {
      request.setRequestHeader(name, value);
    }
    request.send(body);
  });
}
