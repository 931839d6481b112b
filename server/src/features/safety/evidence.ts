import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ChatExcerpt } from '@expat/contract/moderation';
import type { Context } from '../../platform/context.ts';
import type { Sql, Transaction } from '../../platform/db/connection.ts';
import { fetchJson, jsonArray } from '../../platform/db/json.ts';
import { isMatchBetween } from '../matching/index.ts';
import { findCaseMediaDirectory, getPhotoFileName } from '../media/index.ts';

const chatExcerptLength = 20;

/** The last messages between two members, oldest first, ending at `lastMessageId` if it names one. */
export function loadChatExcerpt(
  sql: Sql,
  reporterId: string,
  authorId: string,
  lastMessageId: string | null,
): Promise<ChatExcerpt> {
  const latestMessages = sql`
    select message.* from messages message
    where message.match_id = (select m.id from matches m where ${isMatchBetween(sql, reporterId, authorId)})
      and (message.text is not null or message.photo_id is not null)
      and ${lastMessageId ? sql`message.seq <= (select seq from messages where id = ${lastMessageId})` : sql`true`}
    order by message.seq desc limit ${chatExcerptLength}`;
  return fetchJson(
    sql,
    jsonArray(
      sql,
      sql`
        select json_build_object(
          'id', id, 'isFromReporter', sender_id = ${reporterId}, 'text', text, 'photoId', photo_id,
          'createdAt', created_at)
        from (${latestMessages}) latest order by seq`,
    ),
  );
}

/** The photo's `card` file, even if the case `caseId` withholds it, or undefined if the photo has been deleted. */
export async function readPhotoFile(
  { settings }: Context,
  sql: Sql,
  caseId: string,
  photoId: string,
): Promise<Buffer | undefined> {
  // The clean-up job skips locked rows, so inside a transaction the file cannot be removed during the read.
  const [photo] = await sql<{ id: string; matchId: string | null }[]>`
    select id, match_id from media where id = ${photoId} for key share`;
  if (!photo) return undefined;

  const fileName = getPhotoFileName('card');
  return readFile(join(await findCaseMediaDirectory(settings, photo, caseId), fileName));
}

/** Copies photos into a case, so that their author cannot remove the evidence. */
export async function copyPhotosToCase(
  ctx: Context,
  tx: Transaction,
  caseId: string,
  photoIds: string[],
): Promise<void> {
  const missingPhotos = await tx<{ id: string }[]>`
    select unnest(${photoIds}::uuid[]) as id except select photo_id from case_photos where case_id = ${caseId}`;
  for (const { id } of missingPhotos) {
    const bytes = await readPhotoFile(ctx, tx, caseId, id);
    if (bytes)
      await tx`insert into case_photos (case_id, photo_id, bytes) values (${caseId}, ${id}, ${bytes})`;
  }
}
