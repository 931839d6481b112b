import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { curation } from '@expat/contract/curation';
import type { EditorAction } from '@expat/contract/labels/editor-actions';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import type { Actor } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { logEditorAction } from '../audit/index.ts';
import { buildFieldColumns, buildPartnerColumns, buildVenueRow, requireCityAt } from '../venues/index.ts';
import { updateCityReferences } from './city-references.ts';

interface CurationEntry {
  venueId: string;
  editorId: string;
  action: EditorAction;
}

/** Locks the venue, marks it verified, which protects it from later imports, and logs `action`. */
async function recordCuration(
  ctx: Context,
  tx: Transaction,
  { venueId, editorId, action }: CurationEntry,
): Promise<void> {
  found(
    await tx`
      update venues set verified_at = ${ctx.clock.now()} where id = ${venueId} and status <> 'merged' returning id`,
  );
  await logEditorAction(ctx, tx, { editorId, action, targetId: venueId });
}

export async function verifyVenue(
  ctx: Context,
  { venueId }: { venueId: string },
  editor: Actor,
): Promise<void> {
  await ctx.sql.begin((tx) =>
    recordCuration(ctx, tx, { venueId, editorId: editor.id, action: 'venue.verify' }),
  );
}

export async function updateVenue(
  ctx: Context,
  { venueId, ...fields }: ParsedInputOf<typeof curation.updateVenue>,
  editor: Actor,
): Promise<void> {
  const city = await requireCityAt(ctx.sql, fields.position);
  const row = buildVenueRow({
    nameEn: fields.nameEn || null,
    nameZh: fields.nameZh || null,
    nameLocal: fields.nameLocal || null,
    ...buildFieldColumns(fields),
    ...buildPartnerColumns(ctx.sql, fields.partnerLinks),
    cityId: city.id,
  });

  await ctx.sql.begin(async (tx) => {
    await recordCuration(ctx, tx, { venueId, editorId: editor.id, action: 'venue.update' });
    await tx`update venues set ${tx(row)} where id = ${venueId}`;
    await updateCityReferences(tx, venueId);
  });
}

export async function assertNoUpcomingEvents(ctx: Context, tx: Transaction, venueId: string): Promise<void> {
  const upcomingEvents = await tx`
    select from events where venue_id = ${venueId} and cancelled_at is null and starts_at > ${ctx.clock.now()}`;
  if (upcomingEvents.length > 0) throw new Refusal('venue_has_upcoming_events');
}

export async function setVenueClosed(
  ctx: Context,
  { venueId, isClosed }: ParsedInputOf<typeof curation.setVenueClosed>,
  editor: Actor,
): Promise<void> {
  await ctx.sql.begin(async (tx) => {
    await recordCuration(ctx, tx, {
      venueId,
      editorId: editor.id,
      action: isClosed ? 'venue.close' : 'venue.reopen',
    });
    if (isClosed) await assertNoUpcomingEvents(ctx, tx, venueId);
    // Only moderation restores a hidden venue.
    found(
      await tx`
        update venues set status = ${isClosed ? 'closed' : 'visible'}
        where id = ${venueId} and status <> 'hidden' returning id`,
    );
  });
}
