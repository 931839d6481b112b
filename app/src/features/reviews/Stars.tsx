import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, usePalette } from '../../ui';
import { useStrings } from './strings';

export const ratingValues = [1, 2, 3, 4, 5] as const;

/** Five stars, filled in proportion to `rating`, which may be fractional. */
export function Stars({ rating, size = 15 }: { rating: number; size?: number }): ReactNode {
  const t = useStrings();
  const { gold, hairline } = usePalette();
  const renderStars = (color: string): ReactNode => (
    <Row gap="none" style={{ width: size * ratingValues.length }}>
      {ratingValues.map((value) => (
        <Star key={value} size={size} color={color} fill={color} strokeWidth={1} />
      ))}
    </Row>
  );

  return (
    <View accessible role="img" aria-label={t('starsOutOfFive', { rating })}>
      {renderStars(hairline)}
      <View style={[styles.filled, { width: size * rating }]}>{renderStars(gold)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ filled: { position: 'absolute', overflow: 'hidden' } });
