import type { EventFields } from '@expat/contract/events';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { EventRow } from './lock-event.ts';

/**
 * Validates the start and the venue, and maps `fields` to columns of `events`. A start or venue unchanged
 * from `previous` is accepted, so that an event under way can still be edited.
 */
export async function buildEventColumns(
  ctx: Context,
  tx: Transaction,
  fields: EventFields,
  previous?: EventRow,
): Promise<Record<string, string | number | Date | null>> {
  const startsAt = new Date(fields.startsAt);
  if (startsAt <= ctx.clock.now() && startsAt.getTime() !== previous?.startsAt.getTime()) {
    throw new Refusal('event_start_in_past');
  }

  // A concurrent close or merge cannot see an uncommitted event, so a newly chosen venue is locked.
  const isNewVenue = fields.venueId !== previous?.venueId;
  const [venue] = await tx<{ cityId: number; status: string }[]>`
    select city_id, status from venues where id = ${fields.venueId} ${isNewVenue ? tx`for share` : tx``}`;
  if (!venue || (isNewVenue && venue.status !== 'visible')) {
    throw new Refusal('event_venue_unavailable');
  }

  return {
    venueId: fields.venueId,
    cityId: venue.cityId,
    titleEn: fields.title.en,
    titleZh: fields.title.zh,
    descriptionEn: fields.description.en,
    descriptionZh: fields.description.zh,
    coverId: fields.coverId,
    kind: fields.kind,
    startsAt,
    priceFen: fields.priceFen,
    capacity: fields.capacity,
  };
}
