import type { VenuePage } from '@expat/contract/discover';
import { cuisineLabels } from '@expat/contract/labels/cuisines';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { Column, Notice, Pill, Row, space, Text } from '../../../ui';
import { WaitingNotice } from '../../drafts';
import { RatingSummary, reviewDraftKind } from '../../reviews';
import { getVenueNames, VenueFacts, VenueName } from '../../venues';
import { useStrings } from '../strings';
import { Gallery } from './Gallery';

export function VenueOverview({ page }: { page: VenuePage }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const { venue, stats } = page;
  return (
    <Column gap="lg" style={styles.overview}>
      {page.status !== 'visible' && <Notice text={t(`${page.status}Notice`)} />}
      <WaitingNotice kind={reviewDraftKind.name} slot={venue.id} />
      <Gallery venue={venue} photos={page.gallery} />
      <VenueHeading page={page} />
      {stats && venue.avgRating !== null && (
        <RatingSummary
          average={venue.avgRating}
          reviewCount={venue.reviewCount}
          stats={stats}
          onReadReviews={() => navigation.push('VenueReviews', { venueId: venue.id })}
        />
      )}
    </Column>
  );
}

function VenueHeading({ page: { venue, provenance } }: { page: VenuePage }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const hasThirdName =
    venue.nameLocal !== null && !Object.values(getVenueNames(venue, locale)).includes(venue.nameLocal);
  return (
    <Column gap="sm">
      <Column>
        <VenueName venue={venue} variant="display" />
        {hasThirdName && <Text tone="muted">{venue.nameLocal}</Text>}
      </Column>
      <VenueFacts venue={venue} />
      {(provenance !== 'imported' || venue.cuisines.length > 0) && (
        <Row wraps gap="xs">
          {provenance === 'verified' && <Pill label={t('verified')} tone="jade" icon={BadgeCheck} />}
          {provenance === 'community' && <Pill label={t('community')} tone="gold" icon={Users} />}
          {venue.cuisines.map((cuisine) => (
            <Pill key={cuisine} label={cuisineLabels[cuisine][locale]} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: space.md } });
