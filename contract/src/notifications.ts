import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { bilingual, id, instant, type Locale } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { notificationCategory, notificationKind, notificationTemplates } from './labels/notifications.ts';
import { reportTargetLabels, reportTargetType } from './labels/reports.ts';
import { memberSummary } from './profiles.ts';

export const deepLinkPrefix = 'expatsocial://';
/** The title of every push except a chat message with its preview. */
export const pushTitle = 'Expat Social';

const pushDevice = z.object({
  provider: z.enum(['apns', 'fcm']),
  /** `sandbox` is an iOS development build. FCM has only `production`. */
  environment: z.enum(['production', 'sandbox']),
  // APNs takes the token in its URL path, so only the characters of real tokens pass.
  token: z.string().regex(/^[\w:-]{16,1024}$/),
});
export type PushDevice = z.infer<typeof pushDevice>;

const notification = z.object({
  id,
  kind: notificationKind,
  actor: memberSummary.nullable(),
  eventTitle: bilingual.nullable(),
  venueName: bilingual.nullable(),
  amountFen: z.int().nullable(),
  targetType: reportTargetType.nullable(),
  /** The deep link's path, such as `chats/<id>`. Null when there is no screen to open. */
  linkPath: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

const notificationSettings = z.object({
  mutedCategories: z.array(notificationCategory).max(notificationCategory.options.length),
  /** Whether a chat push shows its sender and text. */
  showsPreviews: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

const anonymousActor = { en: 'Someone', zh: '有人' };

export function formatNotification(
  { kind, actor, eventTitle, venueName, amountFen, targetType }: Notification,
  locale: Locale,
  formatMoney: (fen: number) => string,
): string {
  const values: Record<string, string | undefined> = {
    name: actor?.displayName ?? anonymousActor[locale],
    event: eventTitle?.[locale],
    place: venueName?.[locale],
    amount: amountFen === null ? undefined : formatMoney(amountFen),
    target: targetType ? reportTargetLabels[targetType][locale] : undefined,
  };
  return notificationTemplates[kind][locale].replace(/{(\w+)}/g, (_, name: string) => values[name] ?? '');
}

export const notifications = {
  listInbox: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox, newest first',
    access: 'member',
    input: z.object(paging),
    output: pageOf(notification),
  }),
  countUnread: endpoint({
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'The number of unread notifications, counted up to 100',
    access: 'member',
    input: noInput,
    output: z.object({ count: z.int() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification up to a time as read',
    access: 'member',
    input: z.object({ until: instant }),
    output: noContent,
  }),
  markMatchRead: endpoint({
    method: 'POST',
    path: '/notifications/matches/:matchId/read',
    summary: 'Mark the notifications of a match and of its accepted proposals as read',
    access: 'member',
    input: z.object({ matchId: id }),
    output: noContent,
  }),
  getSettings: endpoint({
    method: 'GET',
    path: '/notification-settings',
    summary: 'Which pushes the member gets',
    access: 'member',
    input: noInput,
    output: notificationSettings,
  }),
  updateSettings: endpoint({
    method: 'PUT',
    path: '/notification-settings',
    summary: 'Choose which pushes to get. The inbox lists muted categories too',
    access: 'member',
    input: notificationSettings,
    output: noContent,
  }),
  registerDevice: endpoint({
    method: 'PUT',
    path: '/auth/sessions/current/device',
    summary: 'Store the push token of this session, taking it from any other session',
    access: 'member',
    input: pushDevice,
    output: noContent,
  }),
};

export const notificationsContract = {
  endpoints: notifications,
  errors: {},
  events: { inboxChanged: z.object({}) },
} satisfies FeatureContract;
