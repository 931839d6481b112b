import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Loadable, LoadablePages } from '../../data/queries/use-query';
import { useCommonStrings } from '../../i18n/common';
import { LoadFailure, StaleNotice } from '../feedback/Loaded';
import { RowsSkeleton } from '../feedback/Skeleton';
import { useFontScale } from '../theme/font-scale';
import { usePalette } from '../theme/styles';
import { type Space, space } from '../theme/tokens';
import { RecyclingList } from './RecyclingList';
import type { ListEntry } from './RecyclingRow';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PagedListProps<Item> {
  query: Loadable<Item[]> & Partial<LoadablePages<Item>>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  estimatedHeight: number;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
  /** The rest of a header that is taller than the screen. It and the rows stay out of the first render. */
  deferredHeader?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  gap?: Space;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
}

/** A list with gutters and all its states: loading, empty, failed, refreshing and fetching more. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  estimatedHeight,
  header,
  deferredHeader,
  empty,
  skeleton,
  gap = 'md',
  scrollResetKey,
}: PagedListProps<Item>): ReactNode {
  const t = useCommonStrings();
  const { muted } = usePalette();
  const { data: items, error } = query;
  const windowHeight = useWindowDimensions().height;
  const estimatedHeaderHeight = deferredHeader ? windowHeight : 100;
  const spacing = { paddingBottom: space[gap] * useFontScale() };

  function renderEnd(): ReactNode {
    if (!items)
      return error ? <LoadFailure error={error} reload={query.reload} /> : (skeleton ?? <RowsSkeleton />);
    if (items.length === 0) return empty;
    if (!query.hasMore) return null;
    return error ? (
      <StaleNotice query={query} />
    ) : (
      <ActivityIndicator accessibilityLabel={t('loading')} color={muted} />
    );
  }

  const deferredHeaderEntry: ListEntry = {
    key: 'deferredHeader',
    estimatedHeight: windowHeight,
    style: spacing,
    render: () => deferredHeader,
  };
  const entries: ListEntry[] = [
    {
      key: 'start',
      estimatedHeight: header ? estimatedHeaderHeight : space.sm,
      style: [styles.start, header ? spacing : null],
      render: () => (
        <>
          {header}
          <StaleNotice query={query} />
        </>
      ),
    },
    ...(deferredHeader ? [deferredHeaderEntry] : []),
    ...(items ?? []).map((item, index) => ({
      key: keyOf(item),
      estimatedHeight,
      style: spacing,
      render: () => renderItem(item, index),
    })),
    { key: 'end', estimatedHeight, style: styles.end, render: renderEnd },
  ];

  return (
    // If this view were flattened, changing its opacity would detach and reattach the native list.
    <View
      collapsable={false}
      aria-busy={query.isPlaceholder}
      style={[styles.fill, query.isPlaceholder && styles.dimmed]}
    >
      <RecyclingList
        entries={entries}
        scrollResetKey={scrollResetKey}
        refreshControl={usePullToRefresh(query.reload)}
        onEndReached={() => query.loadMore?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { opacity: 0.5 },
  start: { paddingTop: space.sm },
  end: { paddingBottom: space.xxl },
});
