import { type Bilingual, type Locale, locale } from '@expat/contract/core/fields';
import { useAtomValue } from 'jotai';
import { preferenceAtom } from '../data/preferences';

export const localeAtom = preferenceAtom<Locale>('locale', locale, 'en');

export function useLocale(): Locale {
  return useAtomValue(localeAtom);
}

/** A table of two-language labels as the options of a picker. */
export function optionsOf<Id extends string>(
  labels: Record<Id, Bilingual>,
  language: Locale,
): { value: Id; label: string }[] {
  return (Object.keys(labels) as Id[]).map((value) => ({ value, label: labels[value][language] }));
}
