import { id } from '@expat/contract/core/fields';
import { media, type Photo, photo, type Video } from '@expat/contract/media';
import { z } from 'zod';
import type { Api } from './api';

/** A photo or video on the phone. It keeps its id when uploaded, so a draft can refer to it beforehand. */
export const localMedia = z.object({
  id,
  kind: z.enum(['photo', 'video']),
  file: z.string(),
  width: z.number(),
  height: z.number(),
});
export type LocalMedia = z.infer<typeof localMedia>;

/** A photo in a form: already on the server, or just picked. */
export const formPhoto = z.union([photo, localMedia]);
export type FormPhoto = z.infer<typeof formPhoto>;

export function isLocal(item: Photo | Video | LocalMedia): item is LocalMedia {
  return 'file' in item;
}

/** Uploads one after another. `onProgress` runs from 0 to 1 over them all. */
export async function uploadAll(
  api: Api,
  items: LocalMedia[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    const endpoint = item.kind === 'photo' ? media.uploadPhoto : media.uploadVideo;
    await api.upload(endpoint, { id: item.id }, item.file, (fraction) =>
      onProgress?.((index + fraction) / items.length),
    );
  }
}
