import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Transaction } from '../../platform/db/connection.ts';
import type { Job } from '../../platform/jobs.ts';
import { getMediaDirectory, getTemporaryRoot, type MediaKey } from './paths.ts';

const batchSize = 200;
const maxTemporaryAgeMs = 24 * 3600 * 1000;

/** Files are removed before the commit, so a concurrent upload of the same id waits and is not deleted too. */
function deleteUnattachedBatch({ sql, clock, settings }: Context): Promise<number> {
  return sql.begin(async (tx) => {
    const rows = await tx<MediaKey[]>`
      delete from media where id in (
        select id from media
        where holder_id is null and (retain_until is null or retain_until <= ${clock.now()})
        limit ${batchSize} for update skip locked)
      returning id, match_id`;
    for (const row of rows) await rm(getMediaDirectory(settings, row), { recursive: true, force: true });
    return rows.length;
  });
}

/** Removes the working directories of processes that were killed during an upload. */
async function deleteStaleTemporaryFiles({ settings }: Context): Promise<void> {
  const root = getTemporaryRoot(settings);
  await mkdir(root, { recursive: true });
  for (const name of await readdir(root)) {
    const path = join(root, name);
    // The upload that owns the directory may finish and remove it at any time.
    const stats = await stat(path).catch(() => undefined);
    // Modification times come from the system clock, not from the clock port.
    if (stats && Date.now() - stats.mtimeMs > maxTemporaryAgeMs)
      await rm(path, { recursive: true, force: true });
  }
}

export const deleteUnattachedMediaJob: Job<object> = {
  name: 'media.delete-unattached',
  cron: '41 * * * *',
  async run(ctx) {
    let deletedCount: number;
    do {
      deletedCount = await deleteUnattachedBatch(ctx);
    } while (deletedCount === batchSize);
    await deleteStaleTemporaryFiles(ctx);
  },
};

async function scheduleDeletion({ jobs }: Context, tx: Transaction, condition: Fragment): Promise<void> {
  const detached = await tx`
    update media set holder_id = null, owner_id = null, retain_until = null where ${condition}`;
  if (detached.count > 0) await jobs.enqueue(tx, deleteUnattachedMediaJob, [{}]);
}

/** Deletes the media of deleted posts, reviews, stories or other holders. A job removes the files after the commit. */
export function deleteHolderMedia(ctx: Context, tx: Transaction, holderIds: string[]): Promise<void> {
  return scheduleDeletion(ctx, tx, tx`holder_id = any(${holderIds}::uuid[])`);
}

/**
 * Deletes a member's uploads and all photos in their chats. Covers of events and guides that still exist are
 * kept. Call it before deleting the `users` row or the member's matches.
 */
export function deleteMemberMedia(ctx: Context, tx: Transaction, memberId: string): Promise<void> {
  return scheduleDeletion(
    ctx,
    tx,
    tx`id in (
      select id from media owned
      where owner_id = ${memberId}
        and not exists (select from events where id = owned.holder_id)
        and not exists (select from guides where id = owned.holder_id)
      union all
      select photo.id from matches m join media photo on photo.match_id = m.id
      where m.user_a = ${memberId} or m.user_b = ${memberId})`,
  );
}
