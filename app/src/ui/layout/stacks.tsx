import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { gutter, type Space, space } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  isFlexible?: boolean;
  hasGutters?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  isFlexible,
  hasGutters,
  style,
  ...view
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
    paddingHorizontal: hasGutters ? gutter : undefined,
  };
  return <View {...view} style={[layout, style]} />;
}

export function Row({ wraps, style, ...stack }: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      {...stack}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
