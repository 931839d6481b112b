import { type AppFeature, screen } from '../../navigation';
import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Settings: undefined;
    About: undefined;
  }
}

export const settingsFeature: AppFeature = {
  screens: [screen('Settings', SettingsScreen, 'settings'), screen('About', AboutScreen, 'settings/about')],
};
