import 'intl-pluralrules';
import type { Locale } from '@expat/contract/core/fields';
import { createInstance } from 'i18next';
import { useLocale } from './locale';

export const i18n = createInstance();
// Nothing is escaped, because strings go into Text and never into HTML.
void i18n.init({ lng: 'en', resources: {}, initAsync: false, interpolation: { escapeValue: false } });

/** One message in both languages. English has two forms where it depends on `count`. */
export interface Message {
  en: string | { one: string; other: string };
  zh: string;
}

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;
type Values<M extends Message> = [Placeholders<M['zh']>] extends [never]
  ? []
  : [values: Record<Placeholders<M['zh']>, string | number>];

export type Translate<Messages extends Record<string, Message>> = <Key extends keyof Messages & string>(
  key: Key,
  ...values: Values<Messages[Key]>
) => string;

export function addMessages(namespace: string, messages: Record<string, Message>): void {
  for (const [key, { en, zh }] of Object.entries(messages)) {
    const english =
      typeof en === 'string' ? { [key]: en } : { [`${key}_one`]: en.one, [`${key}_other`]: en.other };
    i18n.addResources('en', namespace, english);
    i18n.addResource('zh', namespace, key, zh);
  }
}

/** Makes the hook that words a feature. Keys and their `{{values}}` are checked by type. */
export function defineStrings<const Messages extends Record<string, Message>>(
  namespace: string,
  messages: Messages,
): () => Translate<Messages> {
  addMessages(namespace, messages);
  const inLanguage =
    (lng: Locale): Translate<Messages> =>
    (key: string, ...[values]) => {
      const text = messages[key]?.[lng];
      // Most messages have no placeholders, and need none of i18next's much slower lookup.
      if (!values && typeof text === 'string') return text;
      return i18n.t(key, {
        lng,
        ns: namespace,
        replace: values,
        count: (values as { count?: number } | undefined)?.count,
      });
    };
  const translators = { en: inLanguage('en'), zh: inLanguage('zh') };

  return function useStrings() {
    return translators[useLocale()];
  };
}
