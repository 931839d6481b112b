import { id } from '@expat/contract/core/fields';
import { media, type Photo, photo, type Video, video } from '@expat/contract/media';
import { z } from 'zod';
import type { Api } from './api';

/** A photo or video on the phone. It keeps its id when uploaded, so a draft can refer to it beforehand. */
export const localMedia = z.object({
  id,
  kind: z.enum(['photo', 'video']),
  file: z.string(),
  width: z.number(),
  height: z.number(),
  /** Set for a chat photo. */
  matchId: id.optional(),
});
export type LocalMedia = z.infer<typeof localMedia>;

/** A photo in a form: already on the server, or just picked. */
export const formPhoto = z.union([photo, localMedia]);
export type FormPhoto = z.infer<typeof formPhoto>;

export const formVideo = z.union([video, localMedia]);
export type FormVideo = z.infer<typeof formVideo>;

export function isLocal(item: Photo | Video | LocalMedia): item is LocalMedia {
  return 'file' in item;
}

/** Uploads `items` sequentially. `onProgress` receives the overall fraction, from 0 to 1. */
export async function uploadAll(
  api: Api,
  items: LocalMedia[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (const [index, { id, kind, file, matchId }] of items.entries()) {
    const reportProgress = (fraction: number): void => onProgress?.((index + fraction) / items.length);
    if (kind === 'photo') await api.upload(media.uploadPhoto, { id, matchId }, file, reportProgress);
    else await api.upload(media.uploadVideo, { id }, file, reportProgress);
  }
}
