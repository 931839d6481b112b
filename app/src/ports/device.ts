import type { Locale, Platform } from '@expat/contract/core/fields';
import { createContext } from 'react';
import { useProvided } from '../data/use-provided';
import type { Calendar } from './calendar';
import type { DateTimeInput } from './date-time-input';
import type { ErrorReporter } from './error-reporter';
import type { Files } from './files';
import type { Location } from './location';
import type { Maps } from './maps';
import type { MediaPicker } from './media-picker';
import type { Network } from './network';
import type { OtherApps } from './other-apps';
import type { Payments } from './payments';
import type { Permissions } from './permissions';
import type { Push } from './push';
import type { RichText } from './rich-text';
import type { Scanner } from './scanner';
import type { SecureStorage, Storage } from './storage';
import type { VideoPlayback } from './video-playback';

/** Everything that the app needs from the phone, handed in by an entry point. */
export interface Device {
  serverUrl: string;
  appVersion: string;
  platform: Platform;
  systemLocale: Locale;
  storage: Storage;
  secureStorage: SecureStorage;
  files: Files;
  network: Network;
  permissions: Permissions;
  mediaPicker: MediaPicker;
  location: Location;
  otherApps: OtherApps;
  DateTimeInput: DateTimeInput;
  calendar: Calendar;
  videoPlayback: VideoPlayback;
  richText: RichText;
  maps: Maps;
  scanner: Scanner;
  payments: Payments;
  push: Push;
  errorReporter: ErrorReporter;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useProvided(DeviceContext);
}
