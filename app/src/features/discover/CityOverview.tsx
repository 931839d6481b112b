import { discover } from '@expat/contract/discover';
import { categoryLabels } from '@expat/contract/labels/categories';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useApiQuery } from '../../data';
import { optionsOf, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Chip, Column, EmptyState, IconButton, LoadedScroll, Rail, Row, SearchButton } from '../../ui';
import { categoryIcons } from '../venues';
import { CitySections } from './CitySections';
import { CitySkeleton } from './CitySkeleton';
import { useStrings } from './strings';

export function CityOverview({ cityId }: { cityId: number }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const query = useApiQuery(discover.getCityPage, { cityId }, { offline: true });

  // A tab stays mounted, so returning to it would not otherwise fetch what other members changed.
  const handleFocus = useEffectEvent(() => void (query.data && query.reload()));
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  const emptyPrompt = (
    <EmptyState
      icon={MapPinPlus}
      title={t('emptyCity')}
      detail={t('emptyCityDetail')}
      action={{
        label: t('addFirstReview'),
        onPress: () => navigation.navigate('AddVenue', { thenReview: true }),
      }}
    />
  );
  return (
    <LoadedScroll query={query} skeleton={<CitySkeleton />}>
      {(page) => {
        const hasVenues = page.trendingVenues.length + page.otherVenues.length > 0;
        return (
          <Column gap="md">
            <Row gap="xs">
              <Column isFlexible>
                <SearchButton label={t('search')} onPress={() => navigation.navigate('Search')} />
              </Column>
              {hasVenues && (
                <IconButton
                  icon={MapIcon}
                  label={t('exploreMap')}
                  onPress={() => navigation.navigate('Search', { view: 'map' })}
                />
              )}
            </Row>
            {hasVenues ? <CategoryChips /> : emptyPrompt}
            <CitySections page={page} cityId={cityId} hasVenues={hasVenues} />
          </Column>
        );
      }}
    </LoadedScroll>
  );
}

function CategoryChips(): ReactNode {
  const navigation = useNavigation();
  const categories = optionsOf(categoryLabels, useLocale()).filter(({ value }) => value !== 'other');
  return (
    <Rail gap="sm">
      {categories.map(({ value: category, label }) => (
        <Chip
          key={category}
          label={label}
          icon={categoryIcons[category]}
          onPress={() => navigation.navigate('Search', { category })}
        />
      ))}
    </Rail>
  );
}
