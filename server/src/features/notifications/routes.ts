import { notifications } from '@expat/contract/notifications';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import {
  inboxCleanupJob,
  markInboxRead,
  markMatchRead,
  selectInboxPage,
  selectUnreadCount,
} from './inbox.ts';
import { messagePushJob, notificationPushJob } from './push-jobs.ts';
import { registerDevice, selectSettings, updateSettings } from './settings.ts';

export const notificationsFeature: Feature = {
  routes: [
    read(notifications.listInbox, selectInboxPage),
    read(notifications.countUnread, selectUnreadCount),
    action(notifications.markRead, markInboxRead),
    action(notifications.markMatchRead, markMatchRead),
    read(notifications.getSettings, selectSettings),
    action(notifications.updateSettings, updateSettings),
    action(notifications.registerDevice, registerDevice),
  ],
  jobs: [notificationPushJob, messagePushJob, inboxCleanupJob],
};
