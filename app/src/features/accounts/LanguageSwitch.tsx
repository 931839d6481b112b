import type { Locale } from '@expat/contract/core/fields';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { localeAtom } from '../../i18n';
import { type Option, Segmented } from '../../ui';

// Each in its own language, so that anyone can find theirs.
const languages: Option<Locale>[] = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '中文' },
];

export function LanguageSwitch(): ReactNode {
  const [locale, setLocale] = useAtom(localeAtom);
  return <Segmented label="English / 中文" options={languages} value={locale} onChange={setLocale} />;
}

/** The switch at a fixed width, for the actions of a screen header. */
export function HeaderLanguageSwitch(): ReactNode {
  return (
    <View style={styles.header}>
      <LanguageSwitch />
    </View>
  );
}

const styles = StyleSheet.create({ header: { width: 176 } });
