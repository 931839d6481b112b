import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { curation } from '@expat/contract/curation';
import type { PartnerLink } from '@expat/contract/partner-links';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import type { Actor } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import { moveEventsToVenue } from '../events/index.ts';
import { movePostsToVenue } from '../feed/index.ts';
import { moveGuideEntriesToVenue } from '../guides/index.ts';
import { moveProposalsToVenue } from '../meetups/index.ts';
import { moveReviewsToVenue } from '../reviews/index.ts';
import { moveStoriesToVenue } from '../stories/index.ts';
import {
  buildPartnerColumns,
  buildPartnerLinksJson,
  buildVenueRow,
  type FieldColumns,
  moveSavesToVenue,
  type VenueNames,
} from '../venues/index.ts';
import { assertNoUpcomingEvents } from './edit-venue.ts';

interface LockedVenue extends VenueNames, FieldColumns {
  id: string;
  cityId: number;
  status: string;
  mergedInto: string | null;
  links: PartnerLink[];
}

const referenceMovers = [
  moveSavesToVenue,
  moveGuideEntriesToVenue,
  moveEventsToVenue,
  moveProposalsToVenue,
  movePostsToVenue,
  moveStoriesToVenue,
];

/** Copies to `target` whatever only `source` has. */
async function fillMissingFields(tx: Transaction, source: LockedVenue, target: LockedVenue): Promise<void> {
  const missingLinks = source.links.filter(({ kind }) => !target.links.some((link) => link.kind === kind));
  const row = buildVenueRow({
    nameEn: target.nameEn ?? source.nameEn,
    nameZh: target.nameZh ?? source.nameZh,
    nameLocal: target.nameLocal ?? source.nameLocal,
    cityId: target.cityId,
    category: target.category === 'other' ? source.category : target.category,
    cuisines: target.cuisines.length > 0 ? target.cuisines : source.cuisines,
    priceLevel: target.priceLevel ?? source.priceLevel,
    addressEn: target.addressEn ?? source.addressEn,
    addressLocal: target.addressLocal ?? source.addressLocal,
    phone: target.phone ?? source.phone,
    hours: target.hours ?? source.hours,
    ...buildPartnerColumns(tx, [...target.links, ...missingLinks]),
  });
  await tx`update venues set ${tx(row)} where id = ${target.id}`;
}

export async function mergeVenue(
  outerCtx: Context,
  { venueId: sourceId, targetVenueId: targetId }: ParsedInputOf<typeof curation.mergeVenue>,
  editor: Actor,
): Promise<void> {
  await runTransaction(outerCtx, async (ctx, tx) => {
    // Locked in ID order, so that two opposite merges neither deadlock nor form a cycle.
    const rows = await tx<LockedVenue[]>`
      select v.*, ${buildPartnerLinksJson(tx, 'v')} as links from venues v
      where id in (${sourceId}, ${targetId}) order by id for no key update`;
    const source = found(rows.filter(({ id }) => id === sourceId));
    const target = found(rows.filter(({ id }) => id === targetId));
    if (source.mergedInto === targetId) return;
    if (source.status === 'merged') throw new Refusal('not_found');
    if (sourceId === targetId || !['visible', 'closed'].includes(target.status))
      throw new Refusal('invalid_merge_target');
    if (target.status === 'closed') await assertNoUpcomingEvents(ctx, tx, sourceId);

    // The text of a hidden venue was removed by moderation, and must not reappear.
    if (source.status !== 'hidden') await fillMissingFields(tx, source, target);
    await tx`update venues set verified_at = ${ctx.clock.now()} where id in (${sourceId}, ${targetId})`;
    // Earlier duplicates are redirected too, so that `merged_into` is never more than one step.
    await tx`
      update venues set status = 'merged', merged_into = ${targetId} where id = ${sourceId} or merged_into = ${sourceId}`;

    await moveReviewsToVenue(ctx, tx, sourceId, targetId);
    for (const moveRows of referenceMovers) await moveRows(tx, sourceId, targetId);
    await logEditorAction(ctx, tx, { editorId: editor.id, action: 'venue.merge', targetId: sourceId });
  });
}
