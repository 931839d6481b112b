/** Finds untranslated, split and overflowing text. The tour serialises this function, so it must be self-contained. */
export function inspectVisibleText(): string[] {
  const untranslatedPattern =
    /^[a-z]+([A-Z][a-z]+|_one|_other)+$|\{\{|\b(undefined|NaN|Invalid DateTime)\b|\[object /;

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return (
      isScrollable || element.matches('.maplibregl-map') || isInHorizontalScroller(element.parentElement)
    );
  }

  /** Returns a word of at most 12 letters that wraps mid-word, because its container is too narrow. */
  function findSplitWord({ firstChild: textNode }: Element): string | undefined {
    if (!(textNode instanceof Text)) return undefined;
    const range = document.createRange();
    return [...textNode.data.matchAll(/(?<=^|\s)[a-z]{2,12}(?=\s|$)/gi)].find(({ 0: word, index }) => {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    })?.[0];
  }

  const defects: string[] = [];
  // react-native-web sets `dir` on each <Text>.
  for (const element of document.querySelectorAll('[dir=auto], [role=button]')) {
    const text = element.textContent;
    const { left, right, width } = element.getBoundingClientRect();
    if (width === 0) continue;
    if (untranslatedPattern.test(text)) defects.push(`untranslated text "${text.slice(0, 60)}"`);
    const splitWord = findSplitWord(element);
    if (splitWord) defects.push(`"${splitWord}" wraps mid-word at a width of ${window.innerWidth}`);
    if ((left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element)) {
      defects.push(`"${text.slice(0, 40)}" overflows a width of ${window.innerWidth}`);
    }
  }
  return defects;
}
