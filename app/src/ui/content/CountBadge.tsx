import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/styles';
import { maxFontScales, radius } from '../theme/tokens';
import { Text } from './Text';

/** An unread count. `label` says it in words. Nothing is drawn for zero. */
export function CountBadge({ count, label }: { count: number; label: string }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <Text tone="onAccent" isStrong maxFontSizeMultiplier={maxFontScales.chrome} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    backgroundColor: palette.brand,
  },
  count: { fontSize: 11, lineHeight: 18 },
}));
