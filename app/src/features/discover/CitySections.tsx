import type { CityPage } from '@expat/contract/discover';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Column, ListRow, RowGroup, Section } from '../../ui';
import { EventCard } from '../events';
import { GuideCard } from '../guides';
import { StoryCard } from '../stories';
import { SaveVenueButton, VenueCard, VenueResultRow } from '../venues';
import { RailSection } from './RailSection';
import { useStrings } from './strings';

interface CitySectionsProps {
  page: CityPage;
  cityId: number;
  hasVenues: boolean;
}

export function CitySections({ page, cityId, hasVenues }: CitySectionsProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  return (
    <Column gap="xl">
      <RailSection
        title={t('trending')}
        items={page.trendingVenues}
        cardWidth={232}
        renderCard={(venue, width) => <VenueCard key={venue.id} venue={venue} width={width} />}
      />
      <RailSection
        title={t('events')}
        items={page.events}
        cardWidth={288}
        renderCard={(event, width) => <EventCard key={event.id} event={event} width={width} />}
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'Events' })}
      />
      <RailSection
        title={t('lists')}
        items={page.lists}
        cardWidth={320}
        renderCard={(list, width) => <GuideCard key={list.id} guide={list} layout="compact" width={width} />}
        onSeeAll={() => navigation.navigate('CityGuides', { cityId, kind: 'list' })}
      />
      <RailSection
        title={t('guides')}
        items={page.guides}
        cardWidth={288}
        renderCard={(guide, width) => <GuideCard key={guide.id} guide={guide} layout="wide" width={width} />}
        onSeeAll={() => navigation.navigate('CityGuides', { cityId, kind: 'guide' })}
      />
      {page.otherVenues.length > 0 && (
        <Section
          title={t('placesToTry')}
          action={{ label: common('seeAll'), onPress: () => navigation.navigate('Search') }}
        >
          {page.otherVenues.map((venue) => (
            <VenueResultRow key={venue.id} venue={venue} trailing={<SaveVenueButton venue={venue} />} />
          ))}
        </Section>
      )}
      <RailSection
        title={common('stories')}
        items={page.stories}
        cardWidth={156}
        renderCard={(story, width) => <StoryCard key={story.id} story={story} width={width} />}
        onSeeAll={() => navigation.navigate('Stories')}
      />
      {hasVenues && (
        <RowGroup>
          <ListRow
            icon={MapPinPlus}
            title={t('missingPlace')}
            detail={t('missingPlaceDetail')}
            onPress={() => navigation.navigate('AddVenue')}
          />
        </RowGroup>
      )}
    </Column>
  );
}
