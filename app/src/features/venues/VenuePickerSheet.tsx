import type { City } from '@expat/contract/geo';
import { search } from '@expat/contract/search';
import { venues, type VenueSummary, type VenueWithCity } from '@expat/contract/venues';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction, usePagedQuery } from '../../data';
import { useNavigation } from '../../navigation';
import {
  Column,
  EmptyState,
  FontScaleLimit,
  PagedList,
  Row,
  SearchField,
  Sheet,
  Text,
  useDebouncedValue,
} from '../../ui';
import { useCity } from '../geo';
import { CityScopeChip } from './CityScopeChip';
import { useSavedVenues } from './saved-venues';
import { useStrings } from './strings';
import { VenueResultRow } from './VenueResultRow';
import { VenueRow, venueRowHeight } from './VenueRow';

export interface VenuePickerSheetProps {
  title?: string;
  /** The city searched at first. The default is the member's current city. */
  cityId?: number;
  /** Listed first while nothing is typed. */
  suggestions?: VenueSummary[];
  excludedVenueId?: string;
  /** The sheet also calls `onClose` after each selection. */
  onSelect: (venue: VenueWithCity) => void;
  onClose: () => void;
}

const maxSavedShortcutCount = 5;

export function VenuePickerSheet({
  title,
  suggestions = [],
  onSelect,
  onClose,
  ...props
}: VenuePickerSheetProps): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const { city: currentCity, isDetecting } = useCity();
  const [selectedCity, setSelectedCity] = useState<City | null>();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const cityId = selectedCity === undefined ? (props.cityId ?? currentCity?.id) : selectedCity?.id;
  const results = usePagedQuery(search.findVenues, isDetecting && !cityId ? null : { query, cityId }, {
    keepPrevious: true,
  });
  const savedVenues = (useSavedVenues().data ?? [])
    .filter(
      ({ venue, isClosed }) =>
        !isClosed && venue.id !== props.excludedVenueId && (!cityId || venue.cityId === cityId),
    )
    .slice(0, maxSavedShortcutCount)
    .map(({ venue }) => venue);
  const loadVenue = useAction(venues.get, { onSuccess: selectVenue });

  function selectVenue(venue: VenueSummary | VenueWithCity): void {
    if (!('city' in venue)) return loadVenue.run({ venueId: venue.id });
    onSelect(venue);
    onClose();
  }

  function addVenue(): void {
    onClose();
    navigation.navigate('AddVenue', { name: query });
  }

  const sections = [
    { heading: t('suggested'), items: suggestions },
    {
      heading: t('savedVenues'),
      items: savedVenues.filter(({ id }) => !suggestions.some((venue) => venue.id === id)),
    },
  ].filter(({ items }) => query === '' && items.length > 0);
  const shortcutIds = new Set(sections.flatMap(({ items }) => items.map(({ id }) => id)));
  const otherVenues = results.data?.filter(({ id }) => !shortcutIds.has(id) && id !== props.excludedVenueId);
  const header = sections.length > 0 && (
    <>
      {sections.map(({ heading, items }) => (
        <Column key={heading} gap="lg">
          <Text variant="label" tone="muted" role="heading">
            {heading}
          </Text>
          {items.map((venue) => (
            <VenueRow key={venue.id} venue={venue} onPress={() => selectVenue(venue)} />
          ))}
        </Column>
      ))}
      {otherVenues?.length !== 0 && (
        <Text variant="label" tone="muted" role="heading">
          {t('moreVenues')}
        </Text>
      )}
    </>
  );
  const knownCities = [selectedCity, currentCity, results.data?.[0]?.city];

  return (
    <Sheet title={title ?? t('chooseVenue')} isTall onClose={onClose}>
      <FontScaleLimit limit="chrome">
        <Row hasGutters>
          <Column isFlexible>
            <SearchField label={t('searchVenues')} value={text} onChange={setText} />
          </Column>
          <Column style={styles.scope}>
            <CityScopeChip
              city={cityId ? knownCities.find((city) => city?.id === cityId) : null}
              onChange={setSelectedCity}
            />
          </Column>
        </Row>
      </FontScaleLimit>
      <PagedList
        query={{ ...results, data: otherVenues }}
        keyOf={(venue) => venue.id}
        estimatedHeight={venueRowHeight}
        gap="lg"
        scrollResetKey={`${cityId} ${query}`}
        header={header}
        empty={
          !header && (
            <EmptyState
              icon={SearchX}
              title={t('noResults')}
              detail={t('noResultsHint')}
              action={{ label: t('addVenue'), variant: 'secondary', onPress: addVenue }}
            />
          )
        }
        renderItem={(venue) => (
          <VenueResultRow venue={venue} isWorldwide={!cityId} onPress={() => selectVenue(venue)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ scope: { maxWidth: '45%' } });
