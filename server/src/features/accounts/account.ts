import type { accounts } from '@expat/contract/accounts';
import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { Address } from './address.ts';

export function selectAccount(sql: Sql, memberId: string): Fragment {
  return sql`
    select json_build_object(
      'id', id, 'address', address, 'role', role, 'isExpert', is_expert, 'locale', locale,
      'hasProfile', display_name is not null)
    from users where id = ${memberId}`;
}

export async function setLocale(
  { sql }: Context,
  { locale }: ParsedInputOf<typeof accounts.setLocale>,
  viewer: Viewer,
): Promise<void> {
  await sql`update users set locale = ${locale} where id = ${viewer.id}`;
}

export async function makeEditor(sql: Sql, address: Address, now: Date): Promise<void> {
  await sql`
    insert into users (address, role, created_at, last_active_at) values (${address.value}, 'editor', ${now}, ${now})
    on conflict (address) do update set role = 'editor'`;
}
