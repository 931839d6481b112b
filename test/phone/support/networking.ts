import { WebSocket } from 'ws';

/** Stubs React Native's native HTTP and WebSocket modules with Node's clients. */
export function createNetworkingStub(platform, emitEvent) {
  const responseTexts = new Map();
  const sockets = new Map();
  const pendingRequestIds = new Set();
  let lastRequestId = 0;

  async function sendRequest(requestId, method, url, headers, data) {
    pendingRequestIds.add(requestId);
    try {
      const response = await fetch(url, { method, headers, body: data.string });
      const blobId = String(requestId);
      responseTexts.set(blobId, await response.text());
      emitEvent('didReceiveNetworkResponse', [
        requestId,
        response.status,
        Object.fromEntries(response.headers),
        url,
      ]);
      emitEvent('didReceiveNetworkData', [
        requestId,
        { blobId, offset: 0, size: responseTexts.get(blobId).length },
      ]);
      emitEvent('didCompleteNetworkResponse', [requestId, null, false]);
    } catch (error) {
      emitEvent('didCompleteNetworkResponse', [requestId, error.message, false]);
    }
    pendingRequestIds.delete(requestId);
  }

  const sendRequestByPlatform = {
    android: (method, url, requestId, headers, data) => sendRequest(requestId, method, url, headers, data),
    ios({ method, url, headers, data }, onRequestId) {
      onRequestId(++lastRequestId);
      sendRequest(lastRequestId, method, url, headers, data);
    },
  };

  return {
    isIdle: () => pendingRequestIds.size === 0,
    close: () => sockets.forEach((socket) => socket.terminate()),
    modules: {
      Networking: { sendRequest: sendRequestByPlatform[platform] },
      FileReaderModule: { readAsText: async ({ blobId }) => responseTexts.get(blobId) },
      WebSocketModule: {
        connect(url, _protocols, _options, id) {
          const socket = new WebSocket(url);
          sockets.set(id, socket);
          socket.on('open', () => emitEvent('websocketOpen', { id }));
          socket.on('message', (data) =>
            emitEvent('websocketMessage', { id, type: 'text', data: String(data) }),
          );
          socket.on('close', (code) => emitEvent('websocketClosed', { id, code }));
          socket.on('error', ({ message }) => emitEvent('websocketFailed', { id, message }));
        },
        send: (text, id) => sockets.get(id).send(text),
        close: (_code, _reason, id) => sockets.get(id).close(),
      },
    },
  };
}
