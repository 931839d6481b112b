import type { OtherApps } from '../../../app/src/ports/other-apps';

export const otherApps: OtherApps = {
  open: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
  share: (text) => Promise.resolve(window.alert(text)),
  shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
};
