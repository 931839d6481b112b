export { deleteNotificationsBetween } from './inbox.ts';
export { notifyMembers, notifyNewMessage } from './notify.ts';
export { notificationsFeature } from './routes.ts';
