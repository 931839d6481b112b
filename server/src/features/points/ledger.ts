import { type PointKind, pointValues } from '@expat/contract/points';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';

type LedgerContext = Pick<Context, 'clock'>;

interface PointSource {
  memberId: string;
  kind: PointKind;
  /** The venue id for a review, the event id for a check-in, otherwise the post or story id. */
  sourceId: string;
}

/** `awardPoints` as a statement to nest in a CTE. `sources` selects member id, source id and time, in that order. */
export function buildAwardStatement(sql: Sql, kind: PointKind, sources: Fragment): Fragment {
  return sql`
    insert into point_entries as entry (member_id, source_id, earned_at, kind, points)
    select source.*, ${kind}, ${pointValues[kind]} from (${sources}) source
    on conflict (member_id, kind, source_id) do update set is_active = true where not entry.is_active`;
}

/** Idempotent. A source that was revoked is reactivated in the month in which it was first earned. */
export async function awardPoints(
  { clock }: LedgerContext,
  tx: Transaction,
  { memberId, kind, sourceId }: PointSource,
): Promise<void> {
  await buildAwardStatement(
    tx,
    kind,
    tx`select ${memberId}::uuid, ${sourceId}::uuid, ${clock.now()}::timestamptz`,
  );
}

async function setEntryActive(
  tx: Transaction,
  { memberId, kind, sourceId }: PointSource,
  isActive: boolean,
): Promise<void> {
  await tx`
    update point_entries set is_active = ${isActive}
    where member_id = ${memberId} and kind = ${kind} and source_id = ${sourceId} and is_active <> ${isActive}`;
}

/** Removes the points of a hidden or deleted source. Idempotent. */
export function revokePoints(_ctx: LedgerContext, tx: Transaction, source: PointSource): Promise<void> {
  return setEntryActive(tx, source, false);
}

/** Reverses `revokePoints`. Idempotent, and does nothing for a source that never earned points. */
export function restorePoints(_ctx: LedgerContext, tx: Transaction, source: PointSource): Promise<void> {
  return setEntryActive(tx, source, true);
}

/**
 * Re-keys review entries after a venue merge has moved the reviews. A member who reviewed both venues keeps
 * the earlier entry, which is active if the remaining review is visible.
 */
export async function moveReviewPoints(
  _ctx: LedgerContext,
  tx: Transaction,
  fromVenueId: string,
  toVenueId: string,
): Promise<void> {
  const venueIds = [fromVenueId, toVenueId];
  const isVenueEntry = tx`entry.kind = 'review' and entry.source_id = any(${venueIds}::uuid[])`;
  const isDuplicate = tx`exists (
    select from point_entries earlier
    where earlier.member_id = entry.member_id and earlier.kind = 'review'
      and earlier.source_id = any(${venueIds}::uuid[])
      and (earlier.earned_at, earlier.source_id) < (entry.earned_at, entry.source_id))`;

  // The totals follow is_active, so a duplicate is deactivated before it is deleted.
  await tx`
    update point_entries entry
    set is_active = not ${isDuplicate} and exists (
      select from reviews where author_id = entry.member_id and venue_id = ${toVenueId} and status = 'visible')
    where ${isVenueEntry}`;
  await tx`delete from point_entries entry where ${isVenueEntry} and ${isDuplicate}`;
  await tx`update point_entries set source_id = ${toVenueId} where kind = 'review' and source_id = ${fromVenueId}`;
}
