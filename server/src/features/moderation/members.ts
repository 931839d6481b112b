import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { moderation } from '@expat/contract/moderation';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { endAllSessions, parseAddress } from '../accounts/index.ts';
import { logEditorAction } from '../audit/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { cancelMemberTickets } from '../tickets/index.ts';

interface MemberFlags {
  isEditor: boolean;
  isExpert: boolean;
  isSuspended: boolean;
}

/** As in the SQL function `list_name_suffixes`. */
const indexedSuffixLength = 16;

/** The `MemberRecord` of a row of `users u`. */
export function buildMemberRecordJson(sql: Sql): Fragment {
  return sql`json_build_object(
    'id', u.id, 'displayName', u.display_name, 'photo', u.summary_json -> 'photo', 'isExpert', u.is_expert,
    'isEditor', u.role = 'editor', 'isSuspended', u.suspended_at is not null, 'createdAt', u.created_at,
    'hiddenCaseCount', (
      select count(*) from moderation_cases earlier where earlier.author_id = u.id and earlier.state = 'hidden'))`;
}

function selectMatchingUsers(sql: Sql, query: string): Fragment {
  if (!query) return sql`select * from users`;
  const address = parseAddress(query);
  if (address) return sql`select * from users where address = ${address.value}`;
  const lexeme = [...query].slice(0, indexedSuffixLength).join('').replace(/['\\]/g, '\\$&');
  // OFFSET 0 keeps the planner from walking the created_at index instead, which reads a page per member.
  return sql`
    select * from users
    where list_name_suffixes(display_name) @@ lower(${`'${lexeme}':*`})::tsquery
      and strpos(lower(display_name), lower(${query})) > 0
    offset 0`;
}

export function selectMemberPage(
  { sql }: Context,
  { query, filter, cursor, limit }: ParsedInputOf<typeof moderation.searchMembers>,
): Fragment {
  const keyset = byTime(sql, ['u.created_at', 'u.id'], cursor);
  const filterConditions = {
    all: sql`true`,
    experts: sql`u.is_expert`,
    suspended: sql`u.suspended_at is not null`,
  };
  return pageJson(
    sql,
    limit,
    sql`
      select ${buildMemberRecordJson(sql)} as item, ${keyset.cursor} as cursor
      from (${selectMatchingUsers(sql, query)}) u
      where u.display_name is not null and ${filterConditions[filter]} and ${keyset.isPastCursor}
      order by ${keyset.order}`,
  );
}

async function lockMember(tx: Transaction, memberId: string): Promise<MemberFlags> {
  return found(
    await tx<MemberFlags[]>`
      select role = 'editor' as is_editor, is_expert, suspended_at is not null as is_suspended
      from users where id = ${memberId} for no key update`,
  );
}

export function setSuspension(
  ctx: Context,
  { memberId, isSuspended }: ParsedInputOf<typeof moderation.setSuspension>,
  editor: Viewer,
): Promise<void> {
  return runTransaction(ctx, async (ctx, tx) => {
    const member = await lockMember(tx, memberId);
    if (member.isSuspended === isSuspended) return;
    if (member.isEditor && isSuspended) throw new Refusal('cannot_suspend_editor');

    await tx`update users set suspended_at = ${isSuspended ? ctx.clock.now() : null} where id = ${memberId}`;
    const action = isSuspended ? 'member.suspend' : 'member.liftSuspension';
    await logEditorAction(ctx, tx, { editorId: editor.id, action, targetId: memberId });
    if (!isSuspended) return;

    await endAllSessions(ctx, tx, memberId);
    // A suspended member cannot sign in to accept a waitlist offer or request a refund.
    await cancelMemberTickets(ctx, tx, memberId);
  });
}

export function setExpertBadge(
  ctx: Context,
  { memberId, isExpert }: ParsedInputOf<typeof moderation.setExpertBadge>,
  editor: Viewer,
): Promise<void> {
  return runTransaction(ctx, async (ctx, tx) => {
    const member = await lockMember(tx, memberId);
    if (member.isExpert === isExpert) return;

    await tx`update users set is_expert = ${isExpert} where id = ${memberId}`;
    const action = isExpert ? 'member.grantExpert' : 'member.removeExpert';
    await logEditorAction(ctx, tx, { editorId: editor.id, action, targetId: memberId });
    await notifyMembers(ctx, tx, [memberId], { kind: isExpert ? 'expertGranted' : 'expertRemoved' });
  });
}
