import { reviewTagLabels } from '@expat/contract/labels/review-tags';
import type { Review } from '@expat/contract/reviews';
import type { VenueSummary } from '@expat/contract/venues';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings, useFormat, useLocale } from '../../i18n';
import { Button, Card, Column, IconButton, Notice, Pill, Row, space, Text } from '../../ui';
import { PhotoGrid } from '../media';
import { MemberRow } from '../profiles';
import { TranslateButton } from '../translation';
import { VenueChip } from '../venues';
import { Stars } from './Stars';
import { useStrings } from './strings';
import { useReviewMenu } from './use-review-menu';
import { VisitMarkPill } from './VisitMarkPill';

const collapsedLineCount = 6;
/** Body lengths that exceed `collapsedLineCount` lines on the widest phone. */
const collapseThresholds = { en: 400, zh: 200 };

interface ReviewCardProps {
  review: Review;
  /** Set when the card is shown outside its venue's page. */
  venue?: VenueSummary;
}

export function ReviewCard({ review, venue }: ReviewCardProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const locale = useLocale();
  const showMenu = useReviewMenu(review);
  const [isExpanded, setExpanded] = useState(false);
  const isLong =
    review.body.length > collapseThresholds[review.lang] ||
    review.body.split('\n').length > collapsedLineCount;
  const isCollapsed = isLong && !isExpanded;

  return (
    <Card testID="review" style={styles.card}>
      <MemberRow
        member={review.author}
        detail={[format.ago(review.createdAt), ...(review.isEdited ? [common('edited')] : [])].join(' · ')}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={common('more')}
            tone="muted"
            onPress={showMenu}
            style={styles.menuButton}
          />
        }
      />
      {review.status === 'hidden' && <Notice icon={EyeOff} text={t('hiddenNotice')} />}
      <Row wraps>
        <Stars rating={review.rating} size={17} />
        {review.spendFen !== null && (
          <Text variant="detail" tone="muted">
            {t('perHead', { amount: format.money(review.spendFen) })}
          </Text>
        )}
        {review.visitMark && <VisitMarkPill mark={review.visitMark} />}
      </Row>
      <Column>
        <Text numberOfLines={isCollapsed ? collapsedLineCount : undefined}>{review.body}</Text>
        {isCollapsed && (
          <Button
            label={t('readMore')}
            variant="plain"
            onPress={() => setExpanded(true)}
            style={styles.readMore}
          />
        )}
        <TranslateButton kind="review" id={review.id} text={review.body} />
      </Column>
      <PhotoGrid photos={review.photos} isCompact />
      {review.tags.length > 0 && (
        <Row wraps gap="xs">
          {review.tags.map((tag) => (
            <Pill key={tag} label={reviewTagLabels[tag][locale]} />
          ))}
        </Row>
      )}
      {venue && (
        <Row>
          <VenueChip venue={venue} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.md },
  menuButton: { marginRight: -space.md },
  readMore: { alignSelf: 'flex-start', marginLeft: -space.sm },
});
