import { useMemo } from 'react';
import { useServices } from '../data/services';
import { createDateFormats, type DateFormats } from './dates';
import { useLocale } from './locale';
import { formatCount, formatDistance, formatMoney } from './numbers';

interface Formats extends DateFormats {
  count: (count: number) => string;
  money: (fen: number) => string;
  distance: (metres: number) => string;
  /** "Coffee, Film" or "咖啡、电影". */
  list: (items: string[]) => string;
}

export function useFormat(): Formats {
  const locale = useLocale();
  const { connection } = useServices();
  return useMemo(
    () => ({
      ...createDateFormats(locale, () => connection.now()),
      count: (count) => formatCount(locale, count),
      money: formatMoney,
      distance: (metres) => formatDistance(locale, metres),
      list: (items) => items.join(locale === 'zh' ? '、' : ', '),
    }),
    [locale, connection],
  );
}
