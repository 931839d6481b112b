export { notifyMembers, notifyNewMessage } from './notify.ts';
export { notificationsFeature } from './routes.ts';
