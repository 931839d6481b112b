const yuanPattern = /^¥?(\d{1,9}|\d{1,3}(?:,\d{3}){1,2})?(?:[.,](\d{0,2}))?元?$/;

/**
 * Parses a typed yuan amount into fen, or returns undefined. It accepts full-width characters, a currency
 * sign, thousands separators and a decimal comma. It reads the digits, because 19.9 × 100 is not an integer.
 */
export function parseYuan(typedAmount: string): number | undefined {
  const normalized = typedAmount.normalize('NFKC').replace(/\s/g, '').replace('。', '.');
  const [, yuan = '', fraction = ''] = yuanPattern.exec(normalized) ?? [];
  if (!yuan && !fraction) return undefined;
  return Number(yuan.replace(/,/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}
