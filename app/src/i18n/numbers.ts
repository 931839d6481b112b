import type { Locale } from '@expat/contract/core/fields';

type Unit = [size: number, suffix: string];

const countUnits: Record<Locale, Unit[]> = {
  en: [
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  zh: [
    [1e8, '亿'],
    [1e4, '万'],
  ],
};

const waitUnits: Record<Locale, Unit[]> = {
  en: [
    [3600, 'h'],
    [60, 'min'],
    [1, 's'],
  ],
  zh: [
    [3600, '小时'],
    [60, '分钟'],
    [1, '秒'],
  ],
};

const largestUnit = (units: Unit[], value: number): Unit => units.find(([size]) => value >= size) ?? [1, ''];

/** 12k or 1.2万, never rounded up. Phones lack Intl's compact notation. */
export function formatCount(locale: Locale, count: number): string {
  const [size, suffix] = largestUnit(countUnits[locale], count);
  return `${count < size * 10 ? Math.floor((count * 10) / size) / 10 : Math.floor(count / size)}${suffix}`;
}

/** ¥5, ¥19.90 or ¥1,200, from whole fen. */
export function formatMoney(fen: number): string {
  const yuan = String(Math.floor(Math.abs(fen) / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const rest = Math.abs(fen) % 100;
  return `${fen < 0 ? '−' : ''}¥${yuan}${rest > 0 ? `.${String(rest).padStart(2, '0')}` : ''}`;
}

export function formatDistance(locale: Locale, metres: number): string {
  if (metres < 995) return `${Math.max(10, Math.round(metres / 10) * 10)}${locale === 'zh' ? '米' : ' m'}`;
  const kilometres = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000);
  return `${kilometres}${locale === 'zh' ? '公里' : ' km'}`;
}

export function formatWait(locale: Locale, seconds: number): string {
  const [size, suffix] = largestUnit(waitUnits[locale], Math.max(1, seconds));
  return `${Math.ceil(seconds / size)} ${suffix}`;
}
