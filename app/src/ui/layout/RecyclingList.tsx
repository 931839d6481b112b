import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';
import { DataProvider, LayoutProvider, RecyclerListView } from 'recyclerlistview';

export interface ListEntry {
  key: string;
  render: () => ReactNode;
}

interface RecyclingListProps {
  entries: ListEntry[];
  estimatedHeight: number;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  scrollResetKey: string | undefined;
  onEndReached: () => void;
}

const drawAheadPoints = 600;

/**
 * A recyclerlistview of rows of any height. The library remembers heights by position, which goes wrong
 * when a row is added or removed, so they are measured here and remembered by key.
 */
export function RecyclingList({
  entries,
  estimatedHeight,
  refreshControl,
  scrollResetKey,
  onEndReached,
}: RecyclingListProps): ReactNode {
  const list = useRef<ComponentRef<typeof RecyclerListView>>(null);
  const [width, setWidth] = useState(0);
  const [heights] = useState(() => new Map<string, number>());
  const shown = useRef(entries);
  shown.current = entries;

  useEffect(() => list.current?.scrollToTop(), [scrollResetKey]);

  const dataProvider = useMemo(() => new DataProvider((a, b) => a !== b).cloneWithRows(entries), [entries]);
  const layoutProvider = useMemo(
    () =>
      new LayoutProvider(
        () => 'row',
        (_type, size, index) => {
          size.width = width;
          size.height = heights.get(shown.current[index]?.key ?? '') ?? estimatedHeight;
        },
      ),
    [width, heights, estimatedHeight],
  );

  function measure(key: string, size: { width: number; height: number }): void {
    const height = Math.ceil(size.height);
    // A screen that is covered by another may be laid out with no width.
    if (size.width === 0 || heights.get(key) === height) return;
    heights.set(key, height);
    list.current?.forceRerender();
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && (
        <RecyclerListView
          ref={list}
          dataProvider={dataProvider}
          layoutProvider={layoutProvider}
          rowRenderer={(_type, { key, render }: ListEntry) => (
            // The key keeps one row's state from turning up in the row that reuses its cell.
            <View
              key={key}
              testID="list-row"
              style={styles.row}
              onLayout={({ nativeEvent }) => measure(key, nativeEvent.layout)}
            >
              {render()}
            </View>
          )}
          renderAheadOffset={drawAheadPoints}
          onEndReached={onEndReached}
          onEndReachedThresholdRelative={2}
          canChangeSize
          suppressBoundedSizeException
          scrollViewProps={{
            refreshControl,
            keyboardShouldPersistTaps: 'handled',
            keyboardDismissMode: 'interactive',
          }}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { position: 'absolute', left: 0, right: 0 } });
