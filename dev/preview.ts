import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import {
  build,
  createServer,
  type InlineConfig,
  preview,
  type PreviewServer,
  type ProxyOptions,
  type ViteDevServer,
} from 'vite';
import { cacheAssets, disableCompression, offlineSwitch, secondOrigin } from './preview-plugins.ts';

export interface Preview {
  url: string;
  close(): Promise<void>;
}

export interface BuiltPreview extends Preview {
  setServerUrl(serverUrl: string): void;
}

// Libraries ship their own browser builds under these endings. The project's code has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

function viteConfig(isDevelopment: boolean): InlineConfig {
  const define = { __DEV__: String(isDevelopment), global: 'globalThis' };
  return {
    configFile: false,
    root: join(import.meta.dirname, 'web'),
    cacheDir: join(import.meta.dirname, '../build/vite'),
    logLevel: 'error',
    define,
    // The only mapping: it picks the renderer. Stand-ins are handed to <App> by the entry point.
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      // These find their worker and WebAssembly files relative to themselves.
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    worker: { format: 'es', rolldownOptions: { external: [/opsqlite-web-wasm-asset/] } },
    build: {
      outDir: join(import.meta.dirname, '../build/preview'),
      emptyOutDir: true,
      rolldownOptions: { moduleTypes },
    },
  };
}

/** The app reaches the server under `/api`, so the server needs no CORS for the preview's sake. */
function hostOptions(proxyOptions: ProxyOptions, port: number): InlineConfig['preview'] {
  const api = { ...proxyOptions, ws: true, rewrite: (path: string) => path.slice('/api'.length) };
  return { host: '127.0.0.1', port, strictPort: true, proxy: { '/api/': api } };
}

function toPreview(host: ViteDevServer | PreviewServer): Preview {
  return { url: new URL(host.resolvedUrls?.local[0] ?? '').origin, close: () => host.close() };
}

/** Serves the preview from source, reloading as it changes. */
export async function startPreview(serverUrl: string, port: number): Promise<Preview> {
  const host = await createServer({
    ...viteConfig(true),
    plugins: [react(), offlineSwitch(), secondOrigin()],
    server: hostOptions({ target: serverUrl }, port),
  });
  // Outside its root Vite watches single files, and loses one that git replaces.
  host.watcher.add(
    ['app/src', 'app/adapters', 'contract/src'].map((path) => join(import.meta.dirname, '..', path)),
  );
  return toPreview(await host.listen());
}

export async function buildPreview(): Promise<void> {
  await build({ ...viteConfig(false), plugins: [react()] });
}

/** Serves what `buildPreview` made, on a free port. */
export async function serveBuiltPreview(serverUrl: string): Promise<BuiltPreview> {
  // Vite copies its configuration. `configure` receives the copy, which the proxy reads for each request.
  let activeProxyOptions: ProxyOptions;
  const configure: ProxyOptions['configure'] = (_proxy, options) => void (activeProxyOptions = options);
  const host = await preview({
    ...viteConfig(false),
    logLevel: 'silent',
    plugins: [offlineSwitch(), cacheAssets(), disableCompression()],
    preview: hostOptions({ target: serverUrl, configure }, 0),
  });
  return { ...toPreview(host), setServerUrl: (url) => void (activeProxyOptions.target = url) };
}
