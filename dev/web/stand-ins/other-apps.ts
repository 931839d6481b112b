import type { OtherApps } from '../../../app/src/ports/other-apps';

export const otherApps: OtherApps = {
  open: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
  share: (text) => Promise.resolve(window.alert(text)),
};
