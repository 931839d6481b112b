import type { SecureStorage } from '../../../app/src/ports/storage';

/** What the panel tells a phone. The second phone has an origin of its own, so they talk by message. */
export type PanelMessage = { type: 'signIn'; session: unknown } | { type: 'networkChanged' };

export function obeyPanel(secureStorage: SecureStorage): void {
  window.addEventListener('message', ({ source, data }: MessageEvent<PanelMessage>) => {
    if (source !== window.parent) return;
    if (data.type === 'signIn') {
      void secureStorage.write(JSON.stringify(data.session)).then(() => window.location.assign('/'));
    } else if (data.type === 'networkChanged') {
      // The event that netinfo's browser build listens for.
      (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
    }
  });
}
