import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gutter, type Space, space } from '../theme/tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScrollProps {
  gap?: Space;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of a screen, with gutters. */
export function Scroll({ gap = 'xl', onRefresh, children }: ScrollProps): ReactNode {
  return (
    <ScrollView
      // Lets a keyboard scroll a body that contains no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, { gap: space[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: space.xxl },
});
