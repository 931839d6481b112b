import type { City } from '@expat/contract/geo';
import { categoryLabels } from '@expat/contract/labels/categories';
import { type SearchSort, searchSort } from '@expat/contract/search';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Navigation from 'lucide-react-native/icons/navigation';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { optionsOf, useLocale } from '../../i18n';
import { Chip, Column, FontScaleLimit, type IconShape, Rail, toggled, useDialogs } from '../../ui';
import { useDevicePosition } from '../geo';
import { categoryIcons, CityScopeChip } from '../venues';
import { countFilters, type SearchFilters } from './filters';
import { FilterSheet } from './FilterSheet';
import { useStrings } from './strings';

interface SearchControlsProps {
  city: City | null;
  sort: SearchSort;
  filters: SearchFilters;
  onCityChange: (city: City | null) => void;
  onSortChange: (sort: SearchSort) => void;
  onFiltersChange: (filters: SearchFilters) => void;
}

const sortIcons: Record<SearchSort, IconShape> = {
  relevance: ArrowDownUp,
  rating: Star,
  distance: Navigation,
};

export function SearchControls({
  city,
  sort,
  filters,
  onCityChange,
  onSortChange,
  onFiltersChange,
}: SearchControlsProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { showMenu } = useDialogs();
  const { position, requestPosition } = useDevicePosition();
  const [isFilterSheetOpen, setFilterSheetOpen] = useState(false);
  // The category that the screen opened with comes first, so that it is in view.
  const [leadingCategory] = useState(filters.categories[0]);
  const categories = optionsOf(categoryLabels, locale).sort(
    (a, b) => Number(b.value === leadingCategory) - Number(a.value === leadingCategory),
  );
  const filterCount = countFilters(filters);
  const sortLabel = t(sort === 'distance' && !position ? 'centreDistance' : sort);

  async function selectSort(selected: SearchSort): Promise<void> {
    // Without a device position, distances are measured from the city centre.
    const hasOrigin = selected !== 'distance' || (position ?? (await requestPosition()) ?? city) !== null;
    if (hasOrigin) onSortChange(selected);
  }

  function showSortMenu(): void {
    showMenu({
      title: t('sortBy'),
      items: searchSort.options.map((option) => ({
        label: t(option),
        icon: sortIcons[option],
        onPress: () => void selectSort(option),
      })),
    });
  }

  function applyFilters(selected: SearchFilters): void {
    onFiltersChange(selected);
    setFilterSheetOpen(false);
  }

  return (
    <Column hasGutters>
      <FontScaleLimit limit="pinned">
        <Rail gap="sm">
          <CityScopeChip city={city} onChange={onCityChange} />
          <Chip icon={sortIcons[sort]} label={sortLabel} onPress={showSortMenu} />
          <Chip
            role="button"
            icon={SlidersHorizontal}
            label={filterCount > 0 ? t('activeFilters', { count: filterCount }) : t('filters')}
            isSelected={filterCount > 0}
            onPress={() => setFilterSheetOpen(true)}
          />
        </Rail>
        <Rail gap="sm">
          {categories.map(({ value, label }) => (
            <Chip
              key={value}
              icon={categoryIcons[value]}
              label={label}
              isSelected={filters.categories.includes(value)}
              onPress={() => onFiltersChange({ ...filters, categories: toggled(filters.categories, value) })}
            />
          ))}
        </Rail>
      </FontScaleLimit>
      {isFilterSheetOpen && (
        <FilterSheet
          initialFilters={filters}
          onApply={applyFilters}
          onClose={() => setFilterSheetOpen(false)}
        />
      )}
    </Column>
  );
}
