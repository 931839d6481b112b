import { onlineManager } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { mediaPicker } from './stand-ins/media-picker';
import { createNetwork } from '../../app/adapters/network';
import { videoPlayback } from '../../app/adapters/video-playback';
import { version } from '../../app/package.json';
import { App } from '../../app/src/App';
import type { Device } from '../../app/src/ports/device';
import { openBrowserSqlite } from './browser-sqlite';
import { obeyPanel } from './panel/messages';
import { calendar } from './stand-ins/calendar';
import { DateTimeInput } from './stand-ins/DateTimeInput';
import { openFiles } from './stand-ins/files';
import { simulateFontScale } from './stand-ins/font-scale';
import { location } from './stand-ins/location';
import { maps } from './stand-ins/maps';
import { otherApps } from './stand-ins/other-apps';
import { payments } from './stand-ins/payments';
import { permissions } from './stand-ins/permissions';
import { push } from './stand-ins/push';
import { richText } from './stand-ins/rich-text';
import { scanner } from './stand-ins/scanner';
import { secureStorage } from './stand-ins/secure-storage';

/** Runs the app on the phone's own adapters where their libraries work in a browser, and on stand-ins elsewhere. */
export async function mount(root: HTMLElement): Promise<void> {
  // A font that arrived after the first render would move the layout. The text selects the Latin subset.
  await Promise.all([400, 500, 600, 700].map((weight) => document.fonts.load(`${weight} 1em Roboto`, 'e')));
  const serverUrl = `${window.location.origin}/api`;
  const device: Device = {
    serverUrl,
    appVersion: version,
    platform: 'android',
    systemLocale: navigator.language.startsWith('zh') ? 'zh' : 'en',
    storage: await openBrowserSqlite(),
    secureStorage,
    files: await openFiles(),
    network: createNetwork(serverUrl),
    permissions,
    // The library's browser camera loads its icons from the internet, so a file stands in for a shot.
    mediaPicker: { pick: (request) => mediaPicker.pick({ ...request, source: 'library' }) },
    location,
    otherApps,
    DateTimeInput,
    calendar,
    videoPlayback,
    richText,
    maps,
    scanner,
    payments,
    push,
    errorReporter: { report: console.error },
  };

  // TanStack Query would take the browser's word on being online. On a phone it has only the app's.
  onlineManager.setEventListener(() => () => undefined);
  obeyPanel(secureStorage);
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  if (fontScale !== 1) simulateFontScale(fontScale);
  // Browser tests query the storage, to wait for pending writes before a restart.
  Object.assign(window, { deviceStorage: device.storage });
  createRoot(root).render(<App device={device} />);
}
