import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  type LayoutRectangle,
  type RefreshControlProps,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { DataProvider, LayoutProvider, RecyclerListView } from 'recyclerlistview';
import { type ListEntry, RecyclingRow } from './RecyclingRow';

interface RecyclingListProps {
  entries: ListEntry[];
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  scrollResetKey: string | undefined;
  onEndReached: () => void;
}

const renderAheadPoints = 600;

/**
 * A recyclerlistview of rows of any height. The library caches heights by index, which goes wrong
 * when a row is added or removed, so they are measured here and cached by key.
 */
export function RecyclingList({
  entries,
  refreshControl,
  scrollResetKey,
  onEndReached,
}: RecyclingListProps): ReactNode {
  const list = useRef<ComponentRef<typeof RecyclerListView>>(null);
  const windowSize = useWindowDimensions();
  const [heights] = useState(() => new Map<string, number>());
  const [pendingKeys] = useState(() => new Set<string>());
  const latestEntries = useRef(entries);
  latestEntries.current = entries;

  useEffect(() => {
    if (list.current?.getCurrentScrollOffset()) list.current.scrollToTop();
  }, [scrollResetKey]);

  const dataProvider = useMemo(() => new DataProvider((a, b) => a !== b).cloneWithRows(entries), [entries]);
  const layoutProvider = useMemo(
    () =>
      new LayoutProvider(
        () => 'row',
        (_type, size, index) => {
          const entry = latestEntries.current[index];
          // The library clamps this to the list's own width.
          size.width = windowSize.width;
          size.height = entry ? (heights.get(entry.key) ?? entry.estimatedHeight) : 0;
        },
      ),
    [windowSize.width, heights],
  );

  const handleMeasure = useCallback(
    (key: string, layout: LayoutRectangle): void => {
      const height = Math.ceil(layout.height);
      // A screen that is covered by another may be laid out with no width.
      if (layout.width === 0 || heights.get(key) === height) return;
      heights.set(key, height);
      list.current?.forceRerender();
    },
    [heights],
  );

  function isInViewport(index: number): boolean {
    const layout = layoutProvider.getLayoutManager()?.getLayouts()[index];
    if (!layout) return true;
    const top = layout.y - (list.current?.getCurrentScrollOffset() ?? 0);
    return top + layout.height > 0 && top < windowSize.height;
  }

  /** Each scroll update restarts a background render, so during a fling a pending row would stay blank. */
  function renderPendingRows(visibleIndexes: number[]): void {
    const visibleEntries = visibleIndexes.flatMap((index) => latestEntries.current[index] ?? []);
    if (visibleEntries.some(({ key }) => pendingKeys.has(key))) list.current?.forceRerender();
  }

  return (
    <RecyclerListView
      ref={list}
      dataProvider={dataProvider}
      layoutProvider={layoutProvider}
      rowRenderer={(_type, entry: ListEntry, index) => (
        // The key prevents one row's state from leaking into the row that reuses its cell.
        <RecyclingRow
          key={entry.key}
          entry={entry}
          isInViewport={isInViewport(index)}
          pendingKeys={pendingKeys}
          onMeasure={handleMeasure}
        />
      )}
      renderAheadOffset={renderAheadPoints}
      onVisibleIndicesChanged={renderPendingRows}
      onEndReached={onEndReached}
      onEndReachedThresholdRelative={2}
      // With an initial size, the first rows render with the screen instead of after a layout pass.
      layoutSize={windowSize}
      canChangeSize
      suppressBoundedSizeException
      scrollViewProps={{
        testID: 'list-scroller',
        refreshControl,
        keyboardShouldPersistTaps: 'handled',
        keyboardDismissMode: 'interactive',
      }}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
