import type { VenuePage } from '@expat/contract/discover';
import { cuisineLabels } from '@expat/contract/labels/cuisines';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useLocale } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { Column, Notice, Pill, Row, RowGroup, Section, Text } from '../../../ui';
import { WaitingNotice } from '../../drafts';
import { EventRow } from '../../events';
import { useAreaText } from '../../geo';
import { GuideCard } from '../../guides';
import { PartnerLinks } from '../../partners';
import { RatingSummary, reviewDraftKind } from '../../reviews';
import { StoryRow } from '../../stories';
import { getVenueNames, VenueFacts, VenueName } from '../../venues';
import { RailSection } from '../RailSection';
import { useStrings } from '../strings';
import { Gallery } from './Gallery';
import { LocationSection } from './LocationSection';

export function VenueOverview({ page }: { page: VenuePage }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const { venue, stats } = page;
  const areaText = useAreaText(venue);
  return (
    <>
      <Column gap="lg">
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
      <LocationSection address={page.address} hours={page.hours} areaText={areaText} />
      {page.status === 'visible' && <PartnerLinks links={page.partnerLinks} />}
      {page.events.length > 0 && (
        <Section title={t('eventsHere')}>
          <RowGroup>
            {page.events.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RailSection
        title={t('featuredIn')}
        items={page.guides}
        cardWidth={320}
        renderCard={(guide, width) => (
          <GuideCard key={guide.id} guide={guide} layout="compact" width={width} />
        )}
      />
      {page.stories.length > 0 && (
        <Section title={t('storiesHere')}>
          <RowGroup>
            {page.stories.map((story) => (
              <StoryRow key={story.id} story={story} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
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
