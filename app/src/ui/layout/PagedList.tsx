import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Loadable, LoadablePages } from '../../data/queries/use-query';
import { useCommonStrings } from '../../i18n/common';
import { LoadFailure, StaleNotice } from '../feedback/Loaded';
import { RowsSkeleton } from '../feedback/Skeleton';
import { usePalette } from '../theme/styles';
import { type Space, space } from '../theme/tokens';
import { type ListEntry, RecyclingList } from './RecyclingList';
import { Column } from './stacks';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PagedListProps<Item> {
  query: Loadable<Item[]> & Partial<LoadablePages<Item>>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  estimatedHeight: number;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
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
  empty,
  skeleton,
  gap = 'md',
  scrollResetKey,
}: PagedListProps<Item>): ReactNode {
  const t = useCommonStrings();
  const { muted } = usePalette();
  const { data: items, error } = query;
  const spacing = { paddingBottom: space[gap] };

  function renderEnd(): ReactNode {
    if (!items)
      return error ? <LoadFailure error={error} reload={query.reload} /> : (skeleton ?? <RowsSkeleton />);
    if (items.length === 0) return empty;
    if (!query.hasMore) return null;
    return error ? (
      <StaleNotice query={query} />
    ) : (
      <ActivityIndicator aria-label={t('loading')} color={muted} />
    );
  }

  const entries: ListEntry[] = [
    {
      key: 'start',
      render: () => (
        <Column hasGutters gap="md" style={[styles.start, header ? spacing : null]}>
          {header}
          <StaleNotice query={query} />
        </Column>
      ),
    },
    ...(items ?? []).map((item, index) => ({
      key: keyOf(item),
      render: () => (
        <Column hasGutters style={spacing}>
          {renderItem(item, index)}
        </Column>
      ),
    })),
    {
      key: 'end',
      render: () => (
        <Column hasGutters style={styles.end}>
          {renderEnd()}
        </Column>
      ),
    },
  ];

  return (
    <RecyclingList
      entries={entries}
      scrollResetKey={scrollResetKey}
      estimatedHeight={estimatedHeight}
      refreshControl={usePullToRefresh(query.reload)}
      onEndReached={() => query.loadMore?.()}
    />
  );
}

const styles = StyleSheet.create({ start: { paddingTop: space.sm }, end: { paddingBottom: space.xxl } });
