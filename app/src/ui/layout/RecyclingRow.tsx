import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { gutter } from '../theme/tokens';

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
  onMeasure: (key: string, layout: LayoutRectangle) => void;
}

/** A row that mounts outside the viewport renders at background priority, in slices between scroll frames. */
export function RecyclingRow({ entry, isInViewport, onMeasure }: RecyclingRowProps): ReactNode {
  const isReady = useDeferredValue(true, isInViewport);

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
  row: { position: 'absolute', left: 0, right: 0, paddingHorizontal: gutter },
});
