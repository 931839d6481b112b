import { measureDistance } from '@expat/contract/geo';
import { categoryLabels } from '@expat/contract/labels/categories';
import { cuisineLabels } from '@expat/contract/labels/cuisines';
import type { VenueSummary } from '@expat/contract/venues';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../i18n';
import { Icon, Row, space, Text, useIsLargeText } from '../../ui';
import { useDevicePosition } from '../geo';
import { useStrings } from './strings';

export function formatPriceLevel(level: number): string {
  return '¥'.repeat(level);
}

/** One line such as "★ 4.3 (128) · ¥¥ · 1.2 km · Sichuan". The distance is computed on the device. */
export function VenueFacts({ venue }: { venue: VenueSummary }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const { position } = useDevicePosition();
  const isLargeText = useIsLargeText();
  const rating = venue.avgRating?.toFixed(1);
  const cuisine = venue.category === 'restaurant' ? venue.cuisines[0] : undefined;
  const countText = `(${format.count(venue.reviewCount)})`;
  const facts = [
    !rating && t('noRatings'),
    // Large text may move these facts to a second line, so the count stays with the rating.
    rating && !isLargeText && countText,
    venue.priceLevel && formatPriceLevel(venue.priceLevel),
    position && format.distance(measureDistance(position, venue)),
    (cuisine ? cuisineLabels[cuisine] : categoryLabels[venue.category])[locale],
  ];

  return (
    <Row gap="xs" wraps={isLargeText} style={isLargeText && styles.wrappingRow}>
      {rating ? (
        <Row
          gap="xs"
          accessible
          role="img"
          aria-label={t('ratingSummary', { rating, count: venue.reviewCount })}
        >
          <Icon shape={Star} size={13} tone="gold" isFilled />
          <Text variant="detail" tone="gold" isStrong>
            {rating}
          </Text>
          {isLargeText && (
            <Text variant="detail" tone="muted">
              {countText}
            </Text>
          )}
        </Row>
      ) : null}
      <Text variant="detail" tone="muted" numberOfLines={1}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ wrappingRow: { columnGap: space.lg } });
