import { cleanText } from '../core/text.ts';
import type { Span } from './blocks.ts';

function hasSameFormat(first: Span, second: Span): boolean {
  return first.isBold === second.isBold && first.isItalic === second.isItalic && first.href === second.href;
}

/** Removes what cannot be stored and collapses white space, as a browser would outside `<pre>`. */
export function normaliseText(text: string): string {
  // The delimiters keep `cleanText` from trimming the space between two spans.
  return cleanText(`|${text}|`)
    .slice(1, -1)
    .replace(/[ \t\n\u00a0]+/g, ' ');
}

function trimEnd(spans: Span[]): void {
  for (let last = spans.at(-1); last; last = spans.at(-1)) {
    last.text = last.text.trimEnd();
    if (last.text) return;
    spans.pop();
  }
}

/** Joins neighbours of the same format, and drops white space at the ends of lines. A `<br>` is a `\n` fragment. */
export function mergeFragments(fragments: Span[]): Span[] {
  const spans: Span[] = [];
  let lastCharacter = '\n';
  for (const fragment of fragments) {
    let { text } = fragment;
    if (lastCharacter === '\n') text = text.trimStart();
    else if (text === '\n' && !lastCharacter.trim()) trimEnd(spans);
    else if (lastCharacter === ' ') text = text.replace(/^ /, '');
    if (!text) continue;

    lastCharacter = text.slice(-1);
    const last = spans.at(-1);
    if (last && hasSameFormat(last, fragment)) last.text += text;
    else spans.push({ ...fragment, text });
  }
  trimEnd(spans);
  return spans;
}
