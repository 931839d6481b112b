import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { wallet } from '@expat/contract/wallet';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { visibleTo } from '../visibility/index.ts';

/** A scalar expression for the member's available balance. */
export function selectAvailableFen(sql: Sql, memberId: string): Fragment {
  return sql`coalesce((select available_fen from wallets where member_id = ${memberId}), 0)`;
}

function buildWithdrawalFields(sql: Sql): Fragment {
  return sql`
    'kind', 'withdrawal', 'id', w.id, 'amountFen', w.amount_fen, 'state', w.state, 'account', w.account,
    'reference', w.reference, 'rejectionReason', w.rejection_reason, 'decidedAt', w.decided_at, 'createdAt', w.created_at`;
}

function selectWithdrawalRows(sql: Sql, viewerId: string, cursor: string | undefined): Fragment {
  const keyset = byTime(sql, ['w.created_at', 'w.id'], cursor);
  return sql`
    select json_build_object(${buildWithdrawalFields(sql)}) as item, ${keyset.cursor} as cursor
    from withdrawals w
    where w.wallet_id = (select id from wallets where member_id = ${viewerId}) and ${keyset.isPastCursor}
    order by ${keyset.order}`;
}

function selectTipRows(
  sql: Sql,
  viewerId: string,
  kind: 'received' | 'sent',
  cursor: string | undefined,
): Fragment {
  const [ownColumn, otherColumn] = kind === 'received' ? ['t.to_id', 't.from_id'] : ['t.from_id', 't.to_id'];
  const keyset = byTime(sql, ['t.paid_at', 't.id'], cursor);
  return sql`
    select ${keyset.cursor} as cursor, json_build_object(
      'kind', ${kind}::text, 'id', t.id, 'amountFen', t.amount_fen, 'state', t.state, 'paidAt', t.paid_at,
      'member', case when ${visibleTo(sql, viewerId, { member: otherColumn })} then ${memberSummaryJson(sql, otherColumn)} end,
      'story', (
        select json_build_object('id', s.id, 'title', s.title) from stories s
        where s.id = t.story_id and ${visibleTo(sql, viewerId, { member: 's.author_id', status: 's.state' })})) as item
    from tips t
    where ${sql(ownColumn)} = ${viewerId} and t.paid_at is not null and ${keyset.isPastCursor}
    order by ${keyset.order}`;
}

export function selectWallet(
  { sql }: Context,
  { view, cursor, limit }: ParsedInputOf<typeof wallet.getWallet>,
  viewer: Viewer,
): Fragment {
  const rows =
    view === 'withdrawals'
      ? selectWithdrawalRows(sql, viewer.id, cursor)
      : selectTipRows(sql, viewer.id, view, cursor);
  return sql`
    with page (body) as materialized (${pageJson(sql, limit, rows)})
    select json_build_object(
      'items', page.body -> 'items', 'next', page.body -> 'next',
      'availableFen', coalesce(wallets.available_fen, 0), 'reservedFen', coalesce(wallets.reserved_fen, 0),
      'lastAccount', (select account from withdrawals where wallet_id = wallets.id order by created_at desc limit 1))
    from page left join wallets on wallets.member_id = ${viewer.id}`;
}

/** A condition on `withdrawals w`. */
export function isAwaitingPayout(sql: Sql): Fragment {
  return sql`w.decided_at is null`;
}

export function selectPayouts(
  { sql }: Context,
  { view, cursor, limit }: ParsedInputOf<typeof wallet.listPayouts>,
): Fragment {
  const [keyset, isInView] =
    view === 'waiting'
      ? [byTime(sql, ['w.created_at', 'w.id'], cursor, 'oldestFirst'), isAwaitingPayout(sql)]
      : [byTime(sql, ['w.decided_at', 'w.id'], cursor), sql`w.decided_at is not null`];
  return pageJson(
    sql,
    limit,
    sql`
      select ${keyset.cursor} as cursor,
        json_build_object(${buildWithdrawalFields(sql)}, 'member', ${memberSummaryJson(sql, 'wallets.member_id')}) as item
      from withdrawals w join wallets on wallets.id = w.wallet_id
      where ${isInView} and ${keyset.isPastCursor} order by ${keyset.order}`,
  );
}
