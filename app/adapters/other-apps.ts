import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { Linking, Share } from 'react-native';
import FileShare from 'react-native-share';
import type { OtherApps } from '../src/ports/other-apps';

export const otherApps: OtherApps = {
  async open(url) {
    await Linking.openURL(url);
  },
  async share(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, text }) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, text, 'utf8');
    await FileShare.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
