import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Column, Row } from '../layout/stacks';
import { usePalette } from '../theme/styles';
import { radius } from '../theme/tokens';

/** A grey block. Arrange a few in the shape of what is loading. */
export function Skeleton(
  shape: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'flex'>,
): ReactNode {
  return (
    <View aria-busy style={{ borderRadius: radius.field, backgroundColor: usePalette().inset, ...shape }} />
  );
}

export function RowsSkeleton(): ReactNode {
  return (
    <Column gap="lg">
      {[0, 1, 2, 3, 4].map((row) => (
        <Row key={row} gap="md">
          <Skeleton width={52} height={52} />
          <Column isFlexible gap="sm">
            <Skeleton width="55%" height={16} />
            <Skeleton width="85%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** A picture of the given proportions over a name and a few lines. */
export function CardSkeleton({ aspectRatio }: { aspectRatio: number }): ReactNode {
  return (
    <Column gap="md">
      <Skeleton aspectRatio={aspectRatio} borderRadius={radius.card} />
      <Skeleton width="60%" height={22} />
      <Skeleton width="40%" height={14} />
      <Skeleton width="90%" height={14} />
    </Column>
  );
}
