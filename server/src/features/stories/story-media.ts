import { type Block, isMediaBlock, type MediaBlock } from '@expat/contract/story-body/blocks';
import type { Transaction } from '../../platform/db/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { attachMedia } from '../media/index.ts';

interface StoryMedia {
  blocks: Block[];
  coverId: string | null;
}

/**
 * Attaches the author's uploads to the story and returns the content without other members' media.
 * An upload that no longer exists is refused instead, so that the author's own photo is never dropped silently.
 */
export async function attachStoryMedia(
  tx: Transaction,
  storyId: string,
  authorId: string,
  { blocks, coverId }: StoryMedia,
): Promise<StoryMedia> {
  const references: MediaBlock[] = blocks.filter(isMediaBlock);
  if (coverId) references.push({ type: 'photo', mediaId: coverId });

  const foreignRows = await tx<{ id: string }[]>`
    select id from media
    where id = any(${references.map(({ mediaId }) => mediaId)}::uuid[]) and owner_id is distinct from ${authorId}`;
  const isAllowed = (mediaId: string): boolean => !foreignRows.some(({ id }) => id === mediaId);
  const listIds = (kind: MediaBlock['type']): string[] =>
    references.flatMap(({ type, mediaId }) => (type === kind && isAllowed(mediaId) ? [mediaId] : []));

  try {
    await attachMedia(tx, {
      ownerId: authorId,
      holderId: storyId,
      photoIds: listIds('photo'),
      videoIds: listIds('video'),
    });
  } catch (error) {
    throw error instanceof Refusal ? new Refusal('story_media_missing') : error;
  }
  return {
    blocks: blocks.filter((block) => !isMediaBlock(block) || isAllowed(block.mediaId)),
    coverId: coverId && isAllowed(coverId) ? coverId : null,
  };
}
