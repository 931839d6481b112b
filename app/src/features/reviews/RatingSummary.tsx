import { reviewTagLabels } from '@expat/contract/labels/review-tags';
import type { ReviewStats } from '@expat/contract/reviews';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../i18n';
import { Button, Card, Column, Divider, Pill, ProgressBar, Row, Text } from '../../ui';
import { ratingValues, Stars } from './Stars';
import { useStrings } from './strings';

interface RatingSummaryProps {
  average: number;
  reviewCount: number;
  stats: ReviewStats;
  onReadReviews: () => void;
}

export function RatingSummary({ average, reviewCount, stats, onReadReviews }: RatingSummaryProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const { groupAverages, tagCounts, usualSpendFen } = stats;

  return (
    <Card testID="rating-summary">
      <Row gap="xl">
        <Column align="center" gap="xs">
          <Text variant="display" style={styles.average}>
            {average.toFixed(1)}
          </Text>
          <Stars rating={average} />
          <Text variant="detail" tone="muted">
            {t('reviewCount', { count: reviewCount })}
          </Text>
        </Column>
        <Histogram ratingCounts={stats.ratingCounts} reviewCount={reviewCount} />
      </Row>
      {(groupAverages || usualSpendFen !== null) && (
        <>
          <Divider />
          <Row wraps align="flex-start" gap="lg">
            {groupAverages && <Figure label={t('locals')} value={groupAverages.local.toFixed(1)} />}
            {groupAverages && (
              <Figure label={t('internationals')} value={groupAverages.international.toFixed(1)} />
            )}
            {usualSpendFen !== null && <Figure label={t('usualSpend')} value={format.money(usualSpendFen)} />}
          </Row>
        </>
      )}
      {tagCounts.length > 0 && (
        <Row wraps style={styles.tags}>
          {tagCounts.map(({ tag, count }) => (
            <Pill key={tag} tone="jade" label={`${reviewTagLabels[tag][locale]} · ${format.count(count)}`} />
          ))}
        </Row>
      )}
      <Button label={t('readReviews')} variant="secondary" isCompact onPress={onReadReviews} />
    </Card>
  );
}

function Histogram({
  ratingCounts,
  reviewCount,
}: {
  ratingCounts: number[];
  reviewCount: number;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Column isFlexible>
      {[...ratingValues].reverse().map((rating) => {
        const count = ratingCounts[rating - 1] ?? 0;
        return (
          <Row key={rating}>
            <Text aria-hidden variant="detail" tone="muted" style={styles.digits}>
              {rating}
            </Text>
            <Column isFlexible>
              <ProgressBar
                label={t('histogramRow', { rating, count })}
                fraction={count / reviewCount}
                tone="gold"
              />
            </Column>
            <Text aria-hidden variant="detail" tone="muted" style={[styles.digits, styles.rowCount]}>
              {format.count(count)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      <Text variant="section">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  average: { fontSize: 44, lineHeight: 48, fontWeight: '600' },
  digits: { fontVariant: ['tabular-nums'] },
  rowCount: { minWidth: 24, textAlign: 'right' },
  figure: { flexGrow: 1 },
  tags: { gap: 6 },
});
