import type { ReactNode } from 'react';
import { Column, radius, Rail, Skeleton } from '../../ui';

export function CitySkeleton(): ReactNode {
  const section = (
    <Column gap="md">
      <Skeleton width={120} height={24} />
      <Rail>
        {[0, 1].map((index) => (
          <Column key={index} gap="sm">
            <Skeleton width={232} aspectRatio={3 / 2} borderRadius={radius.card} />
            <Skeleton width={160} height={18} />
            <Skeleton width={100} height={14} />
          </Column>
        ))}
      </Rail>
    </Column>
  );
  return (
    <Column gap="lg">
      <Skeleton height={46} />
      <Rail gap="sm">
        {[124, 84, 76, 120].map((width) => (
          <Skeleton key={width} width={width} height={36} borderRadius={radius.round} />
        ))}
      </Rail>
      {section}
      {section}
    </Column>
  );
}
