import type { Endpoint, InputOf, OutputOf } from '@expat/contract/core/endpoint';
import { serverTimeHeader, toRequest } from '@expat/contract/core/request';
import type { Device } from '../ports/device';
import { ApiError, type Failure } from './api-error';
import type { Connection } from './connection';
import { type Reply, sendFile, sendJson } from './transport';

export interface Api {
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<OutputOf<E>>;
  /** Sends one of the app's kept files as the body. `onProgress` runs from 0 to 1. */
  upload<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    file: string,
    onProgress?: (fraction: number) => void,
  ): Promise<OutputOf<E>>;
  /** Fetches a file that needs the member's token. */
  download<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<Blob>;
  /** The address of a public file. */
  urlOf<E extends Endpoint>(endpoint: E, input: InputOf<E>): string;
}

interface ApiOptions {
  device: Pick<Device, 'serverUrl' | 'files'>;
  connection: Connection;
  token: string | undefined;
  onSignedOut: () => void;
}

// A call this slow may be a hanging network, which a probe finds out sooner than the call's own time-out.
const suspiciousMs = 3000;

export function createApi({ device, connection, token, onSignedOut }: ApiOptions): Api {
  const urlOf: Api['urlOf'] = (endpoint, input) => device.serverUrl + toRequest(endpoint, input).path;

  async function readReply<Output>(sending: Promise<Reply>): Promise<Output> {
    const suspicion = setTimeout(() => connection.probe(), suspiciousMs);
    const reply = await sending.catch(() => undefined);
    clearTimeout(suspicion);
    if (!reply || !connection.noteReply(reply.header(serverTimeHeader))) {
      connection.probe();
      throw new ApiError({ code: 'offline' });
    }

    const body: unknown = reply.text ? JSON.parse(reply.text) : undefined;
    if (reply.status < 400) return body as Output;
    const { error } = body as { error: Failure };
    if (error.code === 'signed_out') onSignedOut();
    throw new ApiError(error);
  }

  return {
    urlOf,
    call: (endpoint, input) => readReply(sendJson(device.serverUrl, toRequest(endpoint, input, token))),
    async upload(endpoint, input, file, onProgress) {
      const body = await device.files.asRequestBody(file).catch(() => {
        throw new ApiError({ code: 'file_missing' });
      });
      return readReply(sendFile(device.serverUrl, toRequest(endpoint, input, token), body, onProgress));
    },
    async download(endpoint, input) {
      const response = await fetch(urlOf(endpoint, input), {
        headers: toRequest(endpoint, input, token).headers,
      });
      if (!response.ok) throw new ApiError({ code: response.status < 500 ? 'not_found' : 'internal' });
      return response.blob();
    },
  };
}
