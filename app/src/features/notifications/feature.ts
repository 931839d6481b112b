import { type AppFeature, screen } from '../../navigation';
import { InboxScreen } from './InboxScreen';
import { NotificationListener } from './NotificationListener';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Inbox: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsFeature: AppFeature = {
  screens: [
    screen('Inbox', InboxScreen, 'inbox'),
    screen('NotificationSettings', NotificationSettingsScreen, 'settings/notifications'),
  ],
  Companion: NotificationListener,
};
