import { type Bilingual, type Locale, locale } from '@expat/contract/core/fields';
import { createContext, useContext } from 'react';
import { preferenceAtom } from '../data/preferences';

export const localeAtom = preferenceAtom<Locale>('locale', locale, 'en');

/** The value of `localeAtom`, so that each component with text needs no subscription of its own. */
export const LocaleContext = createContext<Locale>('en');

export function useLocale(): Locale {
  return useContext(LocaleContext);
}

/** A table of two-language labels as the options of a picker. */
export function optionsOf<Id extends string>(
  labels: Record<Id, Bilingual>,
  language: Locale,
): { value: Id; label: string }[] {
  return (Object.keys(labels) as Id[]).map((value) => ({ value, label: labels[value][language] }));
}
