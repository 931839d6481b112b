import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';
import { space } from '../theme/tokens';
import { Touchable } from './Touchable';

interface Shortcut {
  label: string;
  icon: IconShape;
  onPress: () => void;
}

// Points of window width at the default font scale. With less, a label such as "Leaderboard" breaks mid-word.
const minWidthPerColumn = 90;
const maxColumnCount = 4;

/** A card of labelled icons that open other screens. */
export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.min(maxColumnCount, Math.floor(width / fontScale / minWidthPerColumn) || 1);
  const rowCount = Math.ceil(shortcuts.length / fittingColumnCount);
  const columnCount = Math.ceil(shortcuts.length / rowCount);
  return (
    <Card isBare style={styles.grid}>
      {shortcuts.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => onPress()}
          style={[styles.shortcut, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Icon shape={icon} size={24} />
          <Text variant="detail" isCentred>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.sm },
  shortcut: { alignItems: 'center', gap: space.xs, paddingHorizontal: 2, paddingVertical: space.md },
});
