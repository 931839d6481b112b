export { notificationsFeature } from './feature';
export { usePushPermission } from './use-push-permission';
export { useUnreadNotificationCount } from './use-unread-count';
