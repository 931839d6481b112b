import { Linking, Share } from 'react-native';
import type { OtherApps } from '../src/ports/other-apps';

export const otherApps: OtherApps = {
  async open(url) {
    await Linking.openURL(url);
  },
  async share(message) {
    await Share.share({ message });
  },
};
