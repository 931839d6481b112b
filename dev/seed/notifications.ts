import { notifications } from '@expat/contract/notifications';
import { DateTime } from 'luxon';
import type { Demo } from './demo.ts';

/** Leaves only the last day's notifications unread, as for members who open the app daily. */
export async function seedReadNotifications({ members }: Demo): Promise<void> {
  const until = DateTime.now().minus({ days: 1 }).toJSDate().toISOString();
  await Promise.all(Object.values(members).map((member) => member.call(notifications.markRead, { until })));
}
