import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Text } from './Text';

interface BilingualNameProps {
  name: { en: string | null; zh: string | null };
  variant?: 'display' | 'section' | 'title';
  /** For each of the two names. */
  numberOfLines?: number;
}

/** The name in the reader's language over the other one, muted. */
export function BilingualName({ name, variant = 'title', numberOfLines }: BilingualNameProps): ReactNode {
  const inOrder = useLocale() === 'zh' ? [name.zh, name.en] : [name.en, name.zh];
  const [first, second] = new Set(inOrder.filter(Boolean));
  return (
    <View style={styles.lines}>
      <Text
        variant={variant}
        numberOfLines={numberOfLines}
        role={variant === 'display' ? 'heading' : undefined}
      >
        {first}
      </Text>
      {second ? (
        <Text variant={variant === 'title' ? 'detail' : 'body'} tone="muted" numberOfLines={numberOfLines}>
          {second}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1 } });
