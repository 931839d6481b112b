import type { NotificationSettings, PushDevice } from '@expat/contract/notifications';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { lockName } from '../../platform/db/locks.ts';
import type { Viewer } from '../../platform/http/route.ts';

export function selectSettings({ sql }: Context, _input: unknown, viewer: Viewer): Fragment {
  return sql`
    select json_build_object(
      'mutedCategories', coalesce(ns.muted_categories, '{}'), 'showsPreviews', coalesce(ns.shows_previews, false))
    from users u left join notification_settings ns on ns.member_id = u.id
    where u.id = ${viewer.id}`;
}

export async function updateSettings(
  { sql }: Context,
  { mutedCategories, showsPreviews }: NotificationSettings,
  viewer: Viewer,
): Promise<void> {
  await sql`
    insert into notification_settings (member_id, muted_categories, shows_previews)
    values (${viewer.id}, ${[...new Set(mutedCategories)]}::text[], ${showsPreviews})
    on conflict (member_id) do update
      set muted_categories = excluded.muted_categories, shows_previews = excluded.shows_previews`;
}

/** A device that signed out while offline still has its old session, which must stop receiving pushes. */
export async function registerDevice(
  { sql }: Context,
  { provider, environment, token }: PushDevice,
  viewer: Viewer,
): Promise<void> {
  await sql.begin(async (tx) => {
    await lockName(tx, `device-token:${token}`);
    await tx`delete from device_tokens where token = ${token}`;
    await tx`
      insert into device_tokens (session_id, provider, environment, token)
      select id, ${provider}, ${environment}, ${token} from sessions where id = ${viewer.sessionId} for key share
      on conflict (session_id) do update
        set provider = excluded.provider, environment = excluded.environment, token = excluded.token`;
  });
}
