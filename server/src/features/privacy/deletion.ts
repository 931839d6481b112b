import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { eventRules } from '@expat/contract/events';
import type { privacy } from '@expat/contract/privacy';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';
import { fetchJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { confirmWithCode } from '../accounts/index.ts';
import { deleteExpertLists } from '../guides/index.ts';
import { deleteMemberMedia } from '../media/index.ts';
import { anonymiseMemberReviews } from '../reviews/index.ts';
import { cancelMemberTickets } from '../tickets/index.ts';
import { closeMemberWallet, selectAvailableFen } from '../wallet/index.ts';

type DeletionInput = ParsedInputOf<typeof privacy.deleteAccount>;
type BalanceChoice = Omit<DeletionInput, 'code'>;

export function selectDeletionPreview({ sql, clock }: Context, _input: unknown, { id }: Viewer): Fragment {
  const now = clock.now();
  const isRefundable = sql`e.starts_at - make_interval(hours => ${eventRules.refundCutoffHours}) >= ${now}`;
  return sql`
    select json_build_object(
      'matchCount', (select count(*) from matches where ${id} in (user_a, user_b) and state = 'active'),
      'postCount', (select count(*) from posts where author_id = ${id}),
      'commentCount', (select count(*) from comments where author_id = ${id}),
      'storyCount', (select count(*) from stories where author_id = ${id}),
      'reviewCount', (select count(*) from reviews where author_id = ${id}),
      'upcomingTicketCount', count(*),
      'refundableFen', coalesce(sum(t.price_fen) filter (where ${isRefundable}), 0),
      'nonRefundableFen', coalesce(sum(t.price_fen) filter (where not ${isRefundable}), 0),
      'availableFen', ${selectAvailableFen(sql, id)},
      'reservedFen', coalesce((select reserved_fen from wallets where member_id = ${id}), 0))
    from tickets t join events e on e.id = t.event_id
    where t.user_id = ${id} and t.state = 'paid' and e.starts_at > ${now}`;
}

async function assertBalanceSettled(sql: Sql, memberId: string, choice: BalanceChoice): Promise<void> {
  const availableFen = await fetchJson<number>(sql, selectAvailableFen(sql, memberId));
  if (!choice.payoutAccount && availableFen > choice.maxForfeitedFen) throw new Refusal('balance_unclaimed');
}

async function publishEndedMatches({ realtime }: Context, tx: Transaction, memberId: string): Promise<void> {
  const matches = await tx<{ id: string; userA: string; userB: string }[]>`
    select id, user_a, user_b from matches where ${memberId} in (user_a, user_b) and state = 'active'`;
  for (const { id, userA, userB } of matches)
    realtime.toMembers([userA, userB], 'matchEnded', { matchId: id });
}

/** Deletes the account without a confirmation code. Throws `balance_unclaimed` unless `choice` covers its balance. */
export async function eraseAccount(ctx: Context, memberId: string, choice: BalanceChoice): Promise<void> {
  await runTransaction(ctx, async (ctx, tx) => {
    // This lock makes every insert that references the member wait, so none can be missed below.
    found(await tx`select from users where id = ${memberId} for update`);
    await assertBalanceSettled(tx, memberId, choice);

    await cancelMemberTickets(ctx, tx, memberId);
    await closeMemberWallet(ctx, tx, memberId, choice.payoutAccount);
    await anonymiseMemberReviews(ctx, tx, memberId);
    await deleteExpertLists(tx, memberId);
    await deleteMemberMedia(ctx, tx, memberId);
    await publishEndedMatches(ctx, tx, memberId);
    // Foreign keys delete or anonymise everything else.
    await tx`delete from users where id = ${memberId}`;
    ctx.realtime.disconnectMember(memberId);
  });
}

export async function deleteAccount(
  ctx: Context,
  input: DeletionInput,
  { id: memberId }: Viewer,
): Promise<void> {
  // Checked before the code is redeemed, so that a refusal does not use it up, and again under the lock.
  await assertBalanceSettled(ctx.sql, memberId, input);
  await confirmWithCode(ctx, memberId, input.code);
  await eraseAccount(ctx, memberId, input);
}
