import { join, resolve } from 'node:path';
import type { PhotoSize } from '@expat/contract/media';
import type { Settings } from '../../settings.ts';

type MediaSettings = Pick<Settings, 'MEDIA_DIR'>;

export interface MediaKey {
  id: string;
  matchId: string | null;
}

export const videoFileName = 'video.mp4';

export function getPhotoFileName(size: PhotoSize): string {
  return `${size}.webp`;
}

/**
 * Chat photos have their own subtree, and the files of hidden content a subdirectory named `caseId`, so the public
 * routes can serve files without a database query.
 */
export function getMediaDirectory(
  { MEDIA_DIR }: MediaSettings,
  { id, matchId }: MediaKey,
  caseId = '',
): string {
  return resolve(MEDIA_DIR, matchId ? 'chat' : 'public', id.slice(-2), id, caseId);
}

/** Inside MEDIA_DIR, so that a processed upload is published by an atomic rename. */
export function getTemporaryRoot({ MEDIA_DIR }: MediaSettings): string {
  return join(MEDIA_DIR, 'temporary');
}
