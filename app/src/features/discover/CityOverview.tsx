import { discover } from '@expat/contract/discover';
import { categoryLabels } from '@expat/contract/labels/categories';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useApiQuery } from '../../data';
import { optionsOf, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Chip, Column, EmptyState, LoadedScroll, radius, Rail, SearchButton, Skeleton } from '../../ui';
import { categoryIcons } from '../venues';
import { CitySections } from './CitySections';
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
            <SearchButton label={t('search')} onPress={() => navigation.navigate('Search')} />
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

export function CitySkeleton(): ReactNode {
  const section = (
    <Column gap="md">
      <Skeleton width={120} height={24} />
      <Rail>
        {[0, 1].map((index) => (
          <Column key={index} gap="sm">
            <Skeleton width={232} aspectRatio={3 / 2} borderRadius={radius.card} />
            <Skeleton width={160} height={18} />
            <Skeleton width={100} height={14} />
          </Column>
        ))}
      </Rail>
    </Column>
  );
  return (
    <Column gap="lg">
      <Skeleton height={46} />
      <Rail gap="sm">
        {[124, 84, 76, 120].map((width) => (
          <Skeleton key={width} width={width} height={36} borderRadius={radius.round} />
        ))}
      </Rail>
      {section}
      {section}
    </Column>
  );
}
