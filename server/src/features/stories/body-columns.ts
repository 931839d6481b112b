import { type Block, getBlockText, isMediaBlock } from '@expat/contract/story-body/blocks';
import { serialiseBody } from '@expat/contract/story-body/serialise';

const maxExcerptCharacters = 120;
const wordsPerMinute = 220;
const hanCharactersPerMinute = 400;
const mediaPerMinute = 10;

interface BodyColumns {
  bodyHtml: string;
  excerpt: string;
  readingMinutes: number;
  hasVideo: boolean;
  media: string[];
}

function buildExcerpt(blocks: Block[]): string {
  const firstBlock =
    blocks.find(({ type }) => type === 'paragraph') ?? blocks.find((block) => !isMediaBlock(block));
  const text = firstBlock ? getBlockText(firstBlock).replaceAll('\n', ' ') : '';
  const characters = [...text];
  return characters.length > maxExcerptCharacters
    ? `${characters.slice(0, maxExcerptCharacters).join('')}…`
    : text;
}

function estimateReadingMinutes(blocks: Block[]): number {
  const text = blocks.map(getBlockText).join(' ');
  const hanCount = text.match(/\p{Script=Han}/gu)?.length ?? 0;
  const wordCount = text.replace(/\p{Script=Han}+/gu, ' ').match(/[\p{L}\p{N}]+/gu)?.length ?? 0;
  const mediaCount = blocks.filter(isMediaBlock).length;
  return Math.max(
    1,
    Math.round(hanCount / hanCharactersPerMinute + wordCount / wordsPerMinute + mediaCount / mediaPerMinute),
  );
}

export function buildBodyColumns(blocks: Block[]): BodyColumns {
  return {
    bodyHtml: serialiseBody(blocks),
    excerpt: buildExcerpt(blocks),
    readingMinutes: estimateReadingMinutes(blocks),
    hasVideo: blocks.some(({ type }) => type === 'video'),
    media: [...new Set(blocks.filter(isMediaBlock).map(({ mediaId }) => mediaId))],
  };
}
