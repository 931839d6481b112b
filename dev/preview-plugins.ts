import { type AddressInfo, createServer } from 'node:net';
import type { Duplex } from 'node:stream';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';

/** Cuts the phones off from the server, sockets included, as a lost network would. */
export function offlineSwitch(): Plugin {
  let isOffline = false;
  const sockets = new Set<Duplex>();
  const isFromApp = (url = ''): boolean => url.startsWith('/api/') && !url.startsWith('/api/dev/');

  function attach({ middlewares, httpServer }: ViteDevServer | PreviewServer): void {
    httpServer?.prependListener('upgrade', ({ url }: { url?: string }, socket: Duplex) => {
      if (!isFromApp(url)) return;
      if (isOffline) socket.destroy();
      sockets.add(socket.once('close', () => sockets.delete(socket)));
    });
    middlewares.use('/dev/offline', (request, response) => {
      if (request.method !== 'GET') isOffline = request.method === 'PUT';
      if (isOffline) sockets.forEach((socket) => socket.destroy());
      response.end(JSON.stringify(isOffline));
    });
    middlewares.use((request, _response, next) =>
      isOffline && isFromApp(request.url) ? request.destroy() : next(),
    );
  }
  return { name: 'offline-switch', configureServer: attach, configurePreviewServer: attach };
}

/**
 * Serves the preview on a second port too, reached through `/dev/second-phone`. Two phones need an origin
 * each for their storage, and browsers may deny storage to a frame from another host name.
 */
export function secondOrigin(): Plugin {
  return {
    name: 'second-origin',
    configureServer({ middlewares, httpServer }) {
      const door = createServer((socket) => httpServer?.emit('connection', socket))
        .listen(0, '127.0.0.1')
        .unref();
      middlewares.use('/dev/second-phone', (request, response) => {
        const location = new URL(`http://${request.headers.host}`);
        location.port = String((door.address() as AddressInfo).port);
        response.writeHead(307, { location: location.href }).end();
      });
    },
  };
}

/** On loopback, compressing the bundle for each page load costs far more time than it saves. */
export function disableCompression(): Plugin {
  return {
    name: 'disable-compression',
    configurePreviewServer({ middlewares }) {
      middlewares.use(({ headers }, _response, next) => {
        delete headers['accept-encoding'];
        next();
      });
    },
  };
}

/** Built assets have their hash in their name. Chromium reuses the compiled code only of a cached script. */
export function cacheAssets(): Plugin {
  return {
    name: 'cache-assets',
    configurePreviewServer({ middlewares }) {
      middlewares.use('/assets', (_request, response, next) => {
        response.setHeader('cache-control', 'max-age=86400, immutable');
        next();
      });
    },
  };
}
