import { mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { getMediaDirectory, type MediaKey } from './paths.ts';

async function moveFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  for (const entry of await readdir(sourceDirectory, { withFileTypes: true })) {
    if (entry.isFile()) await rename(join(sourceDirectory, entry.name), join(targetDirectory, entry.name));
  }
}

/**
 * Disables or restores the public URLs of `mediaIds`, by moving their files to or from a subdirectory named
 * `caseId`, which only editors know. Idempotent, so a decision whose transaction failed can be repeated.
 */
export async function setMediaWithheld(
  { settings }: Context,
  tx: Transaction,
  { mediaIds, caseId }: { mediaIds: string[]; caseId: string },
  isWithheld: boolean,
): Promise<void> {
  // The clean-up job skips locked rows, so it cannot remove a directory during the move.
  const rows = await tx<MediaKey[]>`
    select id, match_id from media where id = any(${mediaIds}::uuid[]) and match_id is null for key share`;

  for (const row of rows) {
    const publicDirectory = getMediaDirectory(settings, row);
    const caseDirectory = getMediaDirectory(settings, row, caseId);
    await mkdir(caseDirectory, { recursive: true });
    if (isWithheld) await moveFiles(publicDirectory, caseDirectory);
    else await moveFiles(caseDirectory, publicDirectory);
  }
}

/** The directory that holds the files of `key`, whether or not the case `caseId` withholds them. */
export async function findCaseMediaDirectory(
  settings: Context['settings'],
  key: MediaKey,
  caseId: string,
): Promise<string> {
  const caseDirectory = getMediaDirectory(settings, key, caseId);
  const withheldFileNames = await readdir(caseDirectory).catch(() => []);
  return withheldFileNames.length > 0 ? caseDirectory : getMediaDirectory(settings, key);
}
