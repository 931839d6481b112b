import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../ui';
import { useStrings } from './strings';

export const ratingValues = [1, 2, 3, 4, 5] as const;

// One path draws all five stars, because each icon would be several native views.
const cellSize = 24;
const starOutline = 'l2.9 5.9 6.4 .9 -4.7 4.6 1.1 6.4 -5.7 -3 -5.7 3 1.1 -6.4 -4.7 -4.6 6.4 -.9z';
const starsPath = ratingValues.map((value) => `M${(value - 0.5) * cellSize} 2.8${starOutline}`).join('');
const viewBox = `0 0 ${cellSize * ratingValues.length} ${cellSize}`;

/** Five stars, filled in proportion to `rating`, which may be fractional. */
export function Stars({ rating, size = 15 }: { rating: number; size?: number }): ReactNode {
  const t = useStrings();
  const { gold, hairline } = usePalette();
  const renderStars = (color: string): ReactNode => (
    <Svg width={size * ratingValues.length} height={size} viewBox={viewBox}>
      <Path d={starsPath} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );

  return (
    <View accessible role="img" aria-label={t('starsOutOfFive', { rating })}>
      {renderStars(hairline)}
      <View style={[styles.filled, { width: size * rating }]}>{renderStars(gold)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ filled: { position: 'absolute', overflow: 'hidden' } });
