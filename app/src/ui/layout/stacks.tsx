import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gutter, type Space, space } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  /** Takes the room that its siblings leave. */
  isFlexible?: boolean;
  hasGutters?: boolean;
}

function renderStack({ gap, align, justify, isFlexible, hasGutters, style, ...view }: StackProps): ReactNode {
  return (
    <View
      {...view}
      style={[
        gap && gaps[gap],
        align && alignments[align],
        justify && justifications[justify],
        isFlexible && styles.flexible,
        hasGutters && styles.gutters,
        style,
      ]}
    />
  );
}

export function Column(stack: StackProps): ReactNode {
  return renderStack(stack);
}

export function Row({ wraps, style, ...stack }: StackProps & { wraps?: boolean }): ReactNode {
  return renderStack({
    gap: 'sm',
    align: 'center',
    ...stack,
    style: [styles.row, wraps && styles.wrapping, style],
  });
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const justifications = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Without the maximum, a wrapping row inside another row would keep its single-line width.
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
  flexible: { flex: 1 },
  gutters: { paddingHorizontal: gutter },
});
