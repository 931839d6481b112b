import { z } from 'zod';
import { id } from '../core/fields.ts';

export const bodyLimits = {
  htmlBytes: 200_000,
  mediaCount: 50,
  nestingDepth: 100,
  linkLength: 2000,
} as const;

/** An http or https URL without credentials, spaces or control characters. */
export const linkUrl = z
  .string()
  .max(bodyLimits.linkLength)
  .regex(/^https?:\/\/[^\s\p{C}/?#@\\]+([/?#][^\s\p{C}]*)?$/iu);

const span = z.object({
  text: z.string(),
  isBold: z.literal(true).optional(),
  isItalic: z.literal(true).optional(),
  href: z.string().optional(),
});
export type Span = z.infer<typeof span>;

const textBlock = z.object({
  type: z.enum(['paragraph', 'heading', 'subheading', 'quote', 'bulletItem', 'numberedItem']),
  spans: z.array(span),
});
export type TextBlock = z.infer<typeof textBlock>;

const mediaBlock = z.object({ type: z.enum(['photo', 'video']), mediaId: id });
export type MediaBlock = z.infer<typeof mediaBlock>;

/** Everything that a story's body can contain. HTML that maps to no block is dropped. */
export const block = z.discriminatedUnion('type', [textBlock, mediaBlock]);
export type Block = z.infer<typeof block>;

export function isMediaBlock(block: Block): block is MediaBlock {
  return 'mediaId' in block;
}

export function getBlockText(block: Block): string {
  return isMediaBlock(block) ? '' : block.spans.map(({ text }) => text).join('');
}

export function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (const character of text) {
    if (character.length === 2) byteCount += 4;
    else if (character >= '\u0800') byteCount += 3;
    else byteCount += character >= '\u0080' ? 2 : 1;
  }
  return byteCount;
}
