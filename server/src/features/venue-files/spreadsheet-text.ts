// Spreadsheets run a cell that starts with one of these as a formula, in Chinese locales also the full-width forms.
const formulaStart = /^'*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would run, and to text that already looks escaped. */
export function escapeFormula(text: string): string {
  return formulaStart.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && formulaStart.test(cell) ? cell.slice(1) : cell;
}
