import { type ReactNode, useDeferredValue, useLayoutEffect, useMemo } from 'react';
import { type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { gutter, space } from '../theme/tokens';

export interface ListEntry {
  key: string;
  /** Applies until the row has been measured. */
  estimatedHeight: number;
  style: StyleProp<ViewStyle>;
  render: () => ReactNode;
}

interface RecyclingRowProps {
  entry: ListEntry;
  isInViewport: boolean;
  /** Holds `entry.key` while the row waits for its background render. */
  pendingKeys: Set<string>;
  onMeasure: (key: string, layout: LayoutRectangle) => void;
}

/** A row that mounts outside the viewport renders at background priority, unless it enters the viewport first. */
export function RecyclingRow({ entry, isInViewport, pendingKeys, onMeasure }: RecyclingRowProps): ReactNode {
  const isReady = useDeferredValue(true, isInViewport) || isInViewport;

  useLayoutEffect(() => {
    if (isReady) return;
    pendingKeys.add(entry.key);
    return () => void pendingKeys.delete(entry.key);
  }, [isReady, pendingKeys, entry.key]);

  // Memoised, because the library renders every cell again whenever one is resized.
  return useMemo(
    () =>
      isReady && (
        <View
          testID="list-row"
          style={[styles.row, entry.style]}
          onLayout={({ nativeEvent }) => onMeasure(entry.key, nativeEvent.layout)}
        >
          {entry.render()}
        </View>
      ),
    [isReady, entry, onMeasure],
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, gap: space.md, paddingHorizontal: gutter },
});
