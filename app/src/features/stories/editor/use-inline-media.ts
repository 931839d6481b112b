import { media } from '@expat/contract/media';
import { bodyLimits, isMediaBlock, type MediaBlock } from '@expat/contract/story-body/blocks';
import { sanitiseBody } from '@expat/contract/story-body/sanitise';
import type { RefObject } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { type FormPhoto, isLocal, useServices } from '../../../data';
import { useErrorText } from '../../../i18n';
import { useDevice } from '../../../ports/device';
import type { RichTextHandle } from '../../../ports/rich-text';
import { toast } from '../../../ui';
import { usePickMedia } from '../../media';
import type { StoryDraft } from '../story-draft';
import { useStrings } from '../strings';
import { buildEditorHtml } from './editor-html';

export type StoryForm = UseFormReturn<StoryDraft, unknown, unknown>;

interface InlineMedia {
  /** Displays the photos that the body already refers to. */
  loadPhotos: () => void;
  insertMedia: (kind: MediaBlock['type']) => void;
}

/** The editor's HTML refers to media by id only. This supplies the photos; a video is a tile, and plays in the preview. */
export function useInlineMedia(form: StoryForm, editor: RefObject<RichTextHandle | null>): InlineMedia {
  const t = useStrings();
  const errorText = useErrorText();
  const pickMedia = usePickMedia();
  const { api } = useServices();
  const { files, richText } = useDevice();

  async function resolvePhotoUrl(photo: FormPhoto): Promise<string> {
    if (isLocal(photo)) return richText.readPhotoDataUrl(files.uriOf(photo.file));
    return api.urlOf(media.photoFile, { photoId: photo.id, size: 'card' });
  }

  // One at a time, so that only one full-size photo is in memory.
  async function displayPhotos(photos: FormPhoto[]): Promise<void> {
    for (const photo of photos) {
      const url = await resolvePhotoUrl(photo).catch(() => toast.error(errorText({ code: 'file_missing' })));
      if (url) editor.current?.setMediaUrl(photo.id, url);
    }
  }

  function loadPhotos(): void {
    const { photos, bodyHtml } = form.getValues();
    void displayPhotos(photos.filter(({ id }) => bodyHtml.includes(id)));
  }

  function insertMedia(kind: MediaBlock['type']): void {
    const remainingCount =
      bodyLimits.mediaCount - sanitiseBody(form.getValues('bodyHtml')).blocks.filter(isMediaBlock).length;
    if (remainingCount <= 0) return toast.error(errorText({ code: 'too_many_story_media' }));

    // The editor's keyboard would otherwise cover the picker's menu.
    editor.current?.blur();
    pickMedia({ kind, limit: kind === 'photo' ? remainingCount : 1 }, (items) => {
      const { photos, videos } = form.getValues();
      if (kind === 'photo') form.setValue('photos', [...photos, ...items]);
      else form.setValue('videos', [...videos, ...items]);

      const blocks = items.map(({ id }) => ({ type: kind, mediaId: id }));
      editor.current?.insertHtml(buildEditorHtml(blocks, t));
      if (kind === 'photo') void displayPhotos(items);
    });
  }

  return { loadPhotos, insertMedia };
}
