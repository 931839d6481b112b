import { type Block, isMediaBlock, type MediaBlock, type Span } from './blocks.ts';

const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const textTags = {
  paragraph: 'p',
  heading: 'h2',
  subheading: 'h3',
  quote: 'blockquote',
  bulletItem: 'li',
  numberedItem: 'li',
};
const listTags: Partial<Record<Block['type'], string>> = { bulletItem: 'ul', numberedItem: 'ol' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => entities[character] ?? character);
}

function serialiseSpan({ text, isBold, isItalic, href }: Span): string {
  let html = escapeHtml(text).replaceAll('\n', '<br>');
  if (isItalic) html = `<i>${html}</i>`;
  if (isBold) html = `<b>${html}</b>`;
  return href ? `<a href="${escapeHtml(href)}">${html}</a>` : html;
}

function serialiseMediaElement({ type, mediaId }: MediaBlock): string {
  return type === 'photo' ? `<img data-media-id="${mediaId}">` : `<video data-media-id="${mediaId}"></video>`;
}

/** Builds the canonical HTML of `blocks`, which `parseBody` turns back into the same blocks. */
export function serialiseBody(blocks: Block[], serialiseMedia = serialiseMediaElement): string {
  return blocks
    .map((block, index) => {
      if (isMediaBlock(block)) return `<p>${serialiseMedia(block)}</p>`;

      const tag = textTags[block.type];
      const listTag = listTags[block.type];
      const listStart = listTag && blocks[index - 1]?.type !== block.type ? `<${listTag}>` : '';
      const listEnd = listTag && blocks[index + 1]?.type !== block.type ? `</${listTag}>` : '';
      return `${listStart}<${tag}>${block.spans.map(serialiseSpan).join('')}</${tag}>${listEnd}`;
    })
    .join('');
}
