import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** Every fen received is exactly one ticket, one tip credit or one refund. */
function selectPaymentViolations(sql: Sql): Fragment {
  const isUnacceptedOffer = sql`t.source = 'waitlist' and t.state in ('pending', 'released') and p.id is null`;
  return sql`
    select format('Payment %s is %s with refund state %s, but its %s is %s',
      p.id, p.state, coalesce(r.state, 'none'), p.purpose, coalesce(ticket.state, tip.state, 'missing'))
    from payments p
      left join refunds r on r.payment_id = p.id
      left join tickets ticket on ticket.id = p.id and p.purpose = 'ticket'
      left join tips tip on tip.id = p.id and p.purpose = 'tip'
    where coalesce(ticket.state, tip.state, 'missing') <> all (case
      when p.state <> 'paid' and r.state is null then '{pending,released,failed}'
      when p.state <> 'paid' then '{}'
      when r.state is null then '{paid,checkedIn}'
      when r.state = 'succeeded' then '{refunded}'
      else '{refunding}' end::text[])
    union all
    select format('Tip %s is for %s fen, but its payment is for %s fen', t.id, t.amount_fen, p.amount_fen)
    from tips t join payments p using (id) where t.amount_fen <> p.amount_fen
    union all
    select format('Ticket %s is %s at %s fen, but its payment is for %s fen',
      t.id, t.state, t.price_fen, coalesce(p.amount_fen, 0))
    from tickets t left join payments p on p.id = t.id and p.purpose = 'ticket'
    where t.price_fen <> coalesce(p.amount_fen, 0) and not (${isUnacceptedOffer})`;
}

/** The ledger holds exactly the entries that the tips, withdrawals and account deletions imply. */
function selectEntryViolations(sql: Sql): Fragment {
  return sql`
    select format('The %s entry of %s moves (%s, %s) fen in wallet %s; expected (%s, %s) fen in wallet %s',
      kind, source_id, coalesce(e.available_delta_fen, 0), coalesce(e.reserved_delta_fen, 0), coalesce(e.wallet_id::text, 'none'),
      coalesce(x.available_fen, 0), coalesce(x.reserved_fen, 0), coalesce(x.wallet_id::text, 'none'))
    from (select * from wallet_entries where kind <> 'forfeit') e
      full join (
        select t.id, 'tip', w.id, t.amount_fen, 0 from tips t left join wallets w on w.member_id = t.to_id where t.state = 'paid'
        union all select id, 'reserve', wallet_id, -amount_fen, amount_fen from withdrawals
        union all select id, 'release', wallet_id, amount_fen, -amount_fen from withdrawals where state = 'rejected'
        union all select id, 'payout', wallet_id, 0, -amount_fen from withdrawals where state = 'paid'
      ) x (source_id, kind, wallet_id, available_fen, reserved_fen) using (source_id, kind)
    where (e.available_delta_fen, e.reserved_delta_fen) is distinct from (x.available_fen, x.reserved_fen)
      or e.wallet_id <> x.wallet_id
    union all
    select format('Wallet %s forfeited %s fen, but its member still exists', w.id, -e.available_delta_fen)
    from wallet_entries e join wallets w on w.id = e.wallet_id where e.kind = 'forfeit' and w.member_id is not null`;
}

/** Stored totals equal the sums that they cache. */
function selectTotalViolations(sql: Sql): Fragment {
  return sql`
    select format('Wallet %s holds (%s, %s) fen, but its ledger sums to (%s, %s) fen',
      w.id, w.available_fen, w.reserved_fen, coalesce(e.available_fen, 0), coalesce(e.reserved_fen, 0))
    from wallets w left join (
      select wallet_id, sum(available_delta_fen) as available_fen, sum(reserved_delta_fen) as reserved_fen
      from wallet_entries group by wallet_id) e on e.wallet_id = w.id
    where (w.available_fen, w.reserved_fen) <> (coalesce(e.available_fen, 0), coalesce(e.reserved_fen, 0))
    union all
    select format('Wallet %s has no member, but %s fen is still available', id, available_fen)
    from wallets where member_id is null and available_fen > 0
    union all
    select format('Story %s shows %s fen in %s tips, but received %s fen in %s',
      s.id, s.tip_total_fen, s.tip_count, coalesce(t.total_fen, 0), coalesce(t.tip_count, 0))
    from stories s left join (
      select story_id, sum(amount_fen) as total_fen, count(*) as tip_count
      from tips where state = 'paid' group by story_id) t on t.story_id = s.id
    where (s.tip_total_fen, s.tip_count) <> (coalesce(t.total_fen, 0), coalesce(t.tip_count, 0))`;
}

/** One sentence per breach of a money invariant. A single statement, so it is consistent on a live database. */
export async function findBookViolations(sql: Sql): Promise<string[]> {
  const rows = await sql<{ violation: string }[]>`
    select violation from (
      ${selectPaymentViolations(sql)} union all ${selectEntryViolations(sql)} union all ${selectTotalViolations(sql)}
    ) violations (violation)`;
  return rows.map(({ violation }) => violation);
}
