import type { Transaction } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';

interface Attachment {
  ownerId: string;
  /** The id of the profile, review, post, message, story, event or guide that shows the media. */
  holderId: string;
  photoIds: string[];
  videoIds?: string[];
}

/** Makes these uploads the holder's media, and lets go of any it held before. Each must be the owner's own. */
export async function attachMedia(
  tx: Transaction,
  { ownerId, holderId, photoIds, videoIds = [] }: Attachment,
): Promise<void> {
  const ids = [...new Set([...photoIds, ...videoIds])];
  const attached = await tx`
    update media set holder_id = ${holderId}
    where id = any(${ids}::uuid[]) and (kind = 'photo') = (id = any(${photoIds}::uuid[]))
      and (holder_id = ${holderId} or holder_id is null and owner_id = ${ownerId})`;
  if (attached.count !== ids.length) throw new Refusal('not_found');
  await tx`update media set holder_id = null where holder_id = ${holderId} and id <> all(${ids}::uuid[])`;
}
