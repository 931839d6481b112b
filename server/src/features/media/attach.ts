import type { Transaction } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';

interface Attachment {
  ownerId: string;
  /** The id of the profile, review, post, message, story, event or guide that displays the media. */
  holderId: string;
  photoIds: string[];
  videoIds?: string[];
  /** Set for a message. Chat photos attach only within their match, and public uploads never do. */
  matchId?: string;
}

/**
 * Replaces the holder's media. Throws `not_found` unless each id is already the holder's or an unattached
 * upload of `ownerId`. Media that is no longer listed is deleted by the next clean-up.
 */
export async function attachMedia(
  tx: Transaction,
  { ownerId, holderId, photoIds, videoIds = [], matchId }: Attachment,
): Promise<void> {
  const ids = [...new Set(photoIds), ...new Set(videoIds)];
  const attached = await tx`
    update media set holder_id = ${holderId}, retain_until = null
    where id = any(${ids}::uuid[]) and (kind = 'photo') = (id = any(${photoIds}::uuid[]))
      and match_id is not distinct from ${matchId ?? null}::uuid
      and (holder_id = ${holderId} or holder_id is null and owner_id = ${ownerId})`;
  if (attached.count !== ids.length) throw new Refusal('not_found');
  await tx`update media set holder_id = null where holder_id = ${holderId} and id <> all(${ids}::uuid[])`;
}
