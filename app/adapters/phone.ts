import { Platform } from 'react-native';
import Config from 'react-native-config';
import { getLocales } from 'react-native-localize';
import { version } from '../package.json';
import type { Device } from '../src/ports/device';
import { calendar } from './calendar';
import { DateTimeInput } from './DateTimeInput';
import { createErrorReporter } from './error-reporter';
import { files } from './files';
import { keychain } from './keychain';
import { location } from './location';
import { maps } from './maps';
import { mediaPicker } from './media-picker';
import { createNetwork } from './network';
import { otherApps } from './other-apps';
import { payments } from './payments';
import { permissions } from './permissions';
import { createPush } from './push';
import { richText } from './rich-text';
import { scanner } from './scanner';
import { openSqlite } from './sqlite';
import { videoPlayback } from './video-playback';

const serverUrl = Config.SERVER_URL?.replace(/\/$/, '');
if (!serverUrl) throw new Error('Set SERVER_URL in app/.env before building the app.');

const errorReporter = createErrorReporter(Config.SENTRY_DSN);

export const phone: Device = {
  serverUrl,
  appVersion: version,
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  systemLocale: getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en',
  storage: openSqlite(),
  secureStorage: keychain,
  files,
  network: createNetwork(serverUrl),
  permissions,
  mediaPicker,
  location,
  otherApps,
  DateTimeInput,
  calendar,
  videoPlayback,
  richText,
  maps,
  scanner,
  payments,
  push: createPush((error) => errorReporter.report(error)),
  errorReporter,
};
