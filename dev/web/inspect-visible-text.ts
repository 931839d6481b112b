/** Finds untranslated and overflowing text. The tour serialises this function, so it can use nothing outside itself. */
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

  const defects: string[] = [];
  // react-native-web sets `dir` on each <Text>.
  for (const element of document.querySelectorAll('[dir=auto], [role=button]')) {
    const text = element.textContent;
    const { left, right, width } = element.getBoundingClientRect();
    if (width === 0) continue;
    if (untranslatedPattern.test(text)) defects.push(`untranslated text "${text.slice(0, 60)}"`);
    if ((left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element)) {
      defects.push(`"${text.slice(0, 40)}" overflows a width of ${window.innerWidth}`);
    }
  }
  return defects;
}
