import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Square cells in rows. The gap is padding inside each cell, so the widths can be plain percentages. */
export function Tiles({
  columns,
  gap,
  children,
}: {
  columns: number;
  gap: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.tiles, { margin: -gap / 2 }]}>
      {Children.toArray(children).map((tile, index) => (
        <View
          key={isValidElement(tile) ? tile.key : index}
          style={{ width: `${99.99 / columns}%`, aspectRatio: 1, padding: gap / 2 }}
        >
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap' } });
