import { Parser } from 'htmlparser2';
import { id } from '../core/fields.ts';
import { type Block, bodyLimits, linkUrl, type MediaBlock, type Span, type TextBlock } from './blocks.ts';
import { mergeFragments, normaliseText } from './spans.ts';

/** Thrown for HTML that would take excessive time or memory to process. */
export class BodyTooComplexError extends Error {}

/** The formatting that applies inside an element. */
interface Scope {
  blockType: TextBlock['type'];
  itemType: TextBlock['type'];
  isBold?: boolean;
  isItalic?: boolean;
  href?: string;
  isPreformatted?: boolean;
  isIgnored?: boolean;
}

const rootScope: Scope = { blockType: 'paragraph', itemType: 'bulletItem' };
const blockTags =
  /^(p|div|h[1-6]|blockquote|ul|ol|li|d[ltd]|pre|hr|t[rdh]|table|caption|section|article|aside|header|footer|figure|figcaption|address)$/;
const ignoredTags =
  /^(script|style|title|template|noscript|iframe|object|svg|math|xml|video|audio|select|textarea)$/;

const scopeByTag = new Map<string, Partial<Scope>>([
  ...['h1', 'h2'].map((tag) => [tag, { blockType: 'heading' }] as const),
  ...['h3', 'h4', 'h5', 'h6'].map((tag) => [tag, { blockType: 'subheading' }] as const),
  ['blockquote', { blockType: 'quote' }],
  ['ul', { itemType: 'bulletItem' }],
  ['ol', { itemType: 'numberedItem' }],
  ['b', { isBold: true }],
  ['strong', { isBold: true }],
  ['i', { isItalic: true }],
  ['em', { isItalic: true }],
  ['pre', { isPreformatted: true }],
]);

function buildScope(parent: Scope, tag: string, { style = '', href }: Record<string, string>): Scope {
  const scope = { ...parent, ...scopeByTag.get(tag) };
  if (tag === 'li') scope.blockType = parent.itemType;
  if (tag === 'a') scope.href = linkUrl.safeParse(href?.trim()).data;
  if (ignoredTags.test(tag)) scope.isIgnored = true;

  // Google Docs formats with styles, and wraps a whole document in <b style="font-weight:normal">.
  const fontWeight = /(?:^|[;\s])font-weight: *(\w+)/.exec(style)?.[1];
  const fontStyle = /(?:^|[;\s])font-style: *(\w+)/.exec(style)?.[1];
  if (fontWeight) scope.isBold = fontWeight.startsWith('bold') || Number(fontWeight) >= 600;
  if (fontStyle) scope.isItalic = fontStyle === 'italic';
  return scope;
}

/** The editor shows a video as `<img data-media-type="video">`. */
function parseMediaElement(tag: string, attributes: Record<string, string>): MediaBlock | undefined {
  if (tag !== 'img' && tag !== 'video') return undefined;
  const mediaId = id.safeParse(attributes['data-media-id']).data;
  const isVideo = tag === 'video' || attributes['data-media-type'] === 'video';
  return mediaId ? { type: isVideo ? 'video' : 'photo', mediaId } : undefined;
}

function buildSpan({ isBold, isItalic, href }: Scope, text: string): Span {
  return { text, ...(isBold && { isBold }), ...(isItalic && { isItalic }), ...(href && { href }) };
}

/**
 * Reduces any HTML to blocks. This is the sanitiser: no tag or attribute of the input is ever copied, and
 * media is recognised only by `data-media-id`, never by URL.
 */
export function parseBody(html: string): Block[] {
  const blocks: Block[] = [];
  const scopes: Scope[] = [];
  let fragments: Span[] = [];
  let isLineBlank = true;
  let totalLinkLength = 0;

  const getScope = (): Scope => scopes.at(-1) ?? rootScope;

  function flushBlock(): void {
    const spans = mergeFragments(fragments);
    fragments = [];
    if (spans.length > 0) blocks.push({ type: getScope().blockType, spans });
    // One link around many spans is repeated in each of them.
    for (const { href = '' } of spans) totalLinkLength += href.length;
    if (totalLinkLength > bodyLimits.htmlBytes) throw new BodyTooComplexError('Links exceed the size limit');
  }

  function addLineBreak(): void {
    if (isLineBlank) flushBlock();
    else fragments.push(buildSpan(getScope(), '\n'));
    isLineBlank = true;
  }

  new Parser({
    onopentag(tag, attributes) {
      const parent = getScope();
      if (!parent.isIgnored) {
        const mediaBlock = parseMediaElement(tag, attributes);
        if (mediaBlock || blockTags.test(tag)) flushBlock();
        if (mediaBlock) blocks.push(mediaBlock);
        if (tag === 'br') addLineBreak();
      }
      if (scopes.push(buildScope(parent, tag, attributes)) > bodyLimits.nestingDepth) {
        throw new BodyTooComplexError(`Elements are nested more than ${bodyLimits.nestingDepth} deep`);
      }
    },
    ontext(text) {
      const scope = getScope();
      if (scope.isIgnored) return;
      for (const [index, line] of (scope.isPreformatted ? text.split('\n') : [text]).entries()) {
        if (index > 0) addLineBreak();
        const fragment = buildSpan(scope, normaliseText(line));
        fragments.push(fragment);
        if (fragment.text.trim()) isLineBlank = false;
      }
    },
    onclosetag(tag) {
      if (blockTags.test(tag)) flushBlock();
      scopes.pop();
    },
    onend: flushBlock,
  }).end(html);
  return blocks;
}
