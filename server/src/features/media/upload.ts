import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { dirname, join, sep } from 'node:path';
import { mediaLimits, uploadSizeLimits } from '@expat/contract/media';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { getMediaDirectory, getTemporaryRoot, type MediaKey } from './paths.ts';
import { receiveFile } from './receive-file.ts';
import { assertQueueCapacity, runMediaTask } from './workers/pools.ts';
import type { MediaMetadata } from './workers/task.ts';

interface Upload extends MediaKey {
  kind: 'photo' | 'video';
  ownerId: string;
}

const rateRules = {
  photo: { name: 'photo-uploads', points: 600, seconds: 3600 },
  video: { name: 'video-uploads', points: 60, seconds: 3600 },
};

const unattachedRetentionMs = 7 * 24 * 3600 * 1000;

function getRetentionDeadline({ clock }: Context): Date {
  return new Date(clock.now().getTime() + unattachedRetentionMs);
}

/** Extends the retention of the owner's uploads among `ids`, and returns the ids that the server has. */
export async function renewUploads(ctx: Context, ownerId: string, ids: string[]): Promise<string[]> {
  const rows = await ctx.sql<{ id: string }[]>`
    update media
    set retain_until = case when holder_id is null then ${getRetentionDeadline(ctx)}::timestamptz end
    where id = any(${ids}::uuid[]) and owner_id = ${ownerId}
    returning id`;
  return rows.map((row) => row.id);
}

/** True for a retry of a stored upload. Throws `id_taken` if `id` identifies a different upload. */
async function isAlreadyStored(sql: Sql, { id, ownerId, kind, matchId }: Upload): Promise<boolean> {
  const [row] = await sql<Upload[]>`select id, owner_id, kind, match_id from media where id = ${id}`;
  if (!row) return false;
  if (row.ownerId !== ownerId || row.kind !== kind || row.matchId !== matchId) throw new Refusal('id_taken');
  return true;
}

/** The uncommitted row blocks concurrent uploads of the same id until the files are in place. */
async function publishUpload(
  ctx: Context,
  upload: Upload,
  metadata: MediaMetadata,
  outputDirectory: string,
): Promise<void> {
  const row = { ...upload, ...metadata, retainUntil: getRetentionDeadline(ctx), createdAt: ctx.clock.now() };
  await ctx.sql.begin(async (tx) => {
    const inserted = await tx`insert into media ${tx(row)} on conflict do nothing`;
    if (inserted.count === 0 && (await isAlreadyStored(tx, upload))) return;

    const directory = getMediaDirectory(ctx.settings, upload);
    // A crash between an earlier rename and its commit leaves a directory without a row.
    await rm(directory, { recursive: true, force: true });
    await mkdir(dirname(directory), { recursive: true });
    await rename(outputDirectory, directory);
  });
}

/** Receives, validates, converts and stores the request body. Idempotent for the same owner and id. */
export async function storeUpload(ctx: Context, upload: Upload, request: IncomingMessage): Promise<void> {
  if (await isAlreadyStored(ctx.sql, upload)) {
    const renewedIds = await renewUploads(ctx, upload.ownerId, [upload.id]);
    if (renewedIds.length > 0) return;
  }

  const { maxBytes, errorCode } = uploadSizeLimits[upload.kind];
  assertQueueCapacity(upload.kind);
  await ctx.limits.consume(rateRules[upload.kind], upload.ownerId);

  const temporaryRoot = getTemporaryRoot(ctx.settings);
  await mkdir(temporaryRoot, { recursive: true });
  const workingDirectory = await mkdtemp(temporaryRoot + sep);
  try {
    const inputPath = join(workingDirectory, 'input');
    const outputDirectory = join(workingDirectory, 'output');
    await receiveFile(request, inputPath, { maxBytes, error: new Refusal(errorCode, mediaLimits) });
    await mkdir(outputDirectory);

    const result = await runMediaTask(upload.kind, { inputPath, outputDirectory });
    if ('errorCode' in result) throw new Refusal(result.errorCode, mediaLimits);
    await publishUpload(ctx, upload, result, outputDirectory);
  } finally {
    await rm(workingDirectory, { recursive: true, force: true });
  }
}
