import type { City, Position } from '@expat/contract/geo';
import { transportLimits } from '@expat/contract/core/limits';
import { category } from '@expat/contract/labels/categories';
import { search, type SearchSort } from '@expat/contract/search';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data';
import type { ScreenProps } from '../../navigation';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  useDebouncedValue,
} from '../../ui';
import { useCity, useDevicePosition } from '../geo';
import { VenueResultsMap } from '../maps';
import { SaveVenueButton, VenueResultRow, venueRowHeight } from '../venues';
import { countFilters, noFilters } from './filters';
import { buildSearchOrder } from './search-order';
import { SearchControls } from './SearchControls';
import { useStrings } from './strings';

export function SearchScreen({ navigation, route: { params } }: ScreenProps<'Search'>): ReactNode {
  const t = useStrings();
  const { city: currentCity, isDetecting } = useCity();
  const { position } = useDevicePosition();
  const [text, setText] = useState(params?.query ?? '');
  const [selectedCity, setSelectedCity] = useState<City | null>();
  const [sort, setSort] = useState<SearchSort>('relevance');
  const [isMapShown, setMapShown] = useState(params?.view === 'map');
  const [areaCenter, setAreaCenter] = useState<Position | null>(null);
  const [filters, setFilters] = useState({
    ...noFilters,
    categories: category.options.filter((id) => id === params?.category),
  });

  const query = useDebouncedValue(text.trim());
  const city = selectedCity === undefined ? currentCity : selectedCity;
  const order = buildSearchOrder({
    sort,
    isMapShown,
    areaCenter,
    devicePosition: position,
    cityCenter: city,
  });
  const criteria = { query, cityId: city?.id, sort, ...filters };
  const results = usePagedQuery(
    search.findVenues,
    isDetecting ? null : { ...criteria, ...order, ...(isMapShown && { limit: transportLimits.pageRows }) },
    { keepPrevious: true },
  );

  function selectCity(selected: City | null): void {
    setSelectedCity(selected);
    setAreaCenter(null);
  }

  const widenSearch =
    countFilters(filters) > 0
      ? { label: t('clearFilters'), onPress: () => setFilters(noFilters) }
      : city && { label: t('searchWorldwide'), onPress: () => selectCity(null) };

  const list = (
    <PagedList
      scrollResetKey={JSON.stringify(criteria)}
      query={results}
      keyOf={(venue) => venue.id}
      estimatedHeight={venueRowHeight}
      gap="lg"
      renderItem={(venue) => (
        <VenueResultRow venue={venue} isWorldwide={!city} trailing={<SaveVenueButton venue={venue} />} />
      )}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('noResults')}
          detail={query ? t('noResultsHint') : undefined}
          action={widenSearch ? { ...widenSearch, variant: 'secondary' } : undefined}
        />
      }
    />
  );
  const firstVenue = results.data?.[0];

  function renderFooter(): ReactNode {
    if (results.hasMore)
      return isMapShown && <Button variant="plain" label={t('showMore')} onPress={results.loadMore} />;
    const mayBeMissing = results.data && (!firstVenue || (query !== '' && !isMapShown));
    return (
      mayBeMissing && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('addVenue')}
          onPress={() => navigation.navigate('AddVenue', { name: query })}
        />
      )
    );
  }

  return (
    <Screen
      title={
        <Column isFlexible>
          <SearchField label={t('searchVenues')} value={text} onChange={setText} autoFocus={!params} />
        </Column>
      }
      actions={
        <IconButton
          icon={isMapShown ? List : MapIcon}
          label={isMapShown ? t('showList') : t('showMap')}
          onPress={() => setMapShown(!isMapShown)}
        />
      }
      footer={renderFooter()}
    >
      <SearchControls
        city={city}
        sort={sort}
        filters={filters}
        onCityChange={selectCity}
        onSortChange={setSort}
        onFiltersChange={setFilters}
      />
      {isMapShown && results.data && firstVenue ? (
        <VenueResultsMap
          venues={results.data}
          center={city ?? firstVenue}
          fallback={list}
          onSearchArea={sort === 'rating' ? undefined : setAreaCenter}
        />
      ) : (
        list
      )}
    </Screen>
  );
}
