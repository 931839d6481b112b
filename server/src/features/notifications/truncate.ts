const segmenter = new Intl.Segmenter();
const ellipsis = '…';

/** Shortens `text` to at most `maxBytes` of UTF-8, at a grapheme boundary. */
export function truncateToBytes(text: string, maxBytes: number): string {
  if (Buffer.byteLength(text) <= maxBytes) return text;
  let byteCount = Buffer.byteLength(ellipsis);
  let result = '';
  for (const { segment } of segmenter.segment(text)) {
    byteCount += Buffer.byteLength(segment);
    if (byteCount > maxBytes) break;
    result += segment;
  }
  return result + ellipsis;
}
