import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { venueLimits, type venues, type VenueWithCity } from '@expat/contract/venues';
import type { Context } from '../../platform/context.ts';
import { fetchJson } from '../../platform/db/json.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Actor } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { Refusal } from '../../platform/refusal.ts';
import { logEditorAction } from '../audit/index.ts';
import { buildFieldColumns, requireCityAt } from './field-columns.ts';
import { selectVenue } from './get-venue.ts';
import { assignNames } from './split-names.ts';
import { buildVenueRow } from './venue-row.ts';

const additionRule: RateRule = {
  name: 'venue additions',
  points: venueLimits.additionsPerDay,
  seconds: 86_400,
};

export async function createVenue(
  ctx: Context,
  input: ParsedInputOf<typeof venues.createVenue>,
  actor: Actor,
): Promise<VenueWithCity> {
  const city = await requireCityAt(ctx.sql, input.position);
  const now = ctx.clock.now();
  const row = buildVenueRow({
    id: input.id,
    ...assignNames([input.name, input.otherName], city.regionCode),
    ...buildFieldColumns(input),
    cityId: city.id,
    source: actor.isEditor ? 'editor' : 'member',
    addedBy: actor.id,
    verifiedAt: actor.isEditor ? now : null,
    createdAt: now,
  });

  await ctx.sql.begin(async (tx) => {
    if (!(await isFirstSubmission(tx, input.id, actor.id))) return;
    if (!actor.isEditor) await ctx.limits.consume(additionRule, actor.id);
    const inserted = await tx`insert into venues ${tx(row)} on conflict (id) do nothing`;
    if (inserted.count === 0) throw new Refusal('id_taken');
    if (actor.isEditor)
      await logEditorAction(ctx, tx, { editorId: actor.id, action: 'venue.create', targetId: input.id });
  });
  return fetchJson(ctx.sql, selectVenue(ctx.sql, input.id, actor.id));
}
