import type { Block, MediaBlock } from '@expat/contract/story-body/blocks';
import { serialiseBody } from '@expat/contract/story-body/serialise';
import type { useStrings } from '../strings';

const blankImageUrl = `data:image/svg+xml,${encodeURIComponent('<svg xmlns="http://www.w3.org/2000/svg"/>')}`;

/**
 * Videos become images too, because browsers misplace the caret around an inserted `<video>`. The final empty
 * paragraph takes the caret: without one, the editor wraps the first keystroke, which interrupts pinyin input.
 */
export function buildEditorHtml(blocks: Block[], t: ReturnType<typeof useStrings>): string {
  const serialiseMedia = ({ type, mediaId }: MediaBlock): string =>
    `<img data-media-id="${mediaId}" data-media-type="${type}" alt="${t(type)}" src="${blankImageUrl}">`;
  return `${serialiseBody(blocks, serialiseMedia)}<p><br></p>`;
}
