import type { SavedVenue } from '@expat/contract/venues';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Chip, Column, EmptyState, IconButton, PagedList, Rail, Screen } from '../../ui';
import { formatCityName } from '../geo';
import { useSavedVenues } from './saved-venues';
import { SaveVenueButton } from './SaveVenueButton';
import { useStrings } from './strings';
import { getVenueName } from './venue-names';
import { VenueRow, venueRowHeight } from './VenueRow';

function SavedVenueRow({ venue, isClosed }: SavedVenue): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const name = getVenueName(venue, useLocale());
  const buttons = (
    <Column>
      {!isClosed && (
        <IconButton
          icon={CarTaxiFront}
          label={t('showDriver', { name })}
          onPress={() => navigation.navigate('DriverCard', { venueId: venue.id })}
        />
      )}
      <SaveVenueButton venue={venue} />
    </Column>
  );
  return <VenueRow venue={venue} note={isClosed ? t('closed') : null} trailing={buttons} />;
}

export function SavedVenuesScreen(): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const saved = useSavedVenues();
  const [selectedCityId, setSelectedCityId] = useState<number>();
  const cities = [...new Map(saved.data?.map(({ venue }) => [venue.cityId, venue.city])).values()];
  // The filter ends when the last venue of its city is removed.
  const cityId = cities.find(({ id }) => id === selectedCityId)?.id;

  const cityFilter = cities.length > 1 && (
    <Rail gap="sm">
      <Chip label={t('allCities')} isSelected={!cityId} onPress={() => setSelectedCityId(undefined)} />
      {cities.map((city) => (
        <Chip
          key={city.id}
          label={formatCityName(city, locale)}
          isSelected={city.id === cityId}
          onPress={() => setSelectedCityId(city.id)}
        />
      ))}
    </Rail>
  );

  return (
    <Screen title={t('savedVenues')}>
      <PagedList
        query={{ ...saved, data: saved.data?.filter(({ venue }) => !cityId || venue.cityId === cityId) }}
        keyOf={({ venue }) => venue.id}
        estimatedHeight={venueRowHeight}
        header={cityFilter}
        renderItem={(item) => <SavedVenueRow {...item} />}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t('noSavedVenues')}
            detail={t('noSavedVenuesHint')}
            action={{ label: t('findVenues'), onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}
