import { categoryLabels } from '@expat/contract/labels/categories';
import { reviewTagLabels } from '@expat/contract/labels/review-tags';
import { type ReactNode, useState } from 'react';
import { optionsOf, useLocale } from '../../i18n';
import { Button, ChooseMany, ChooseOne, Column, Field, Row, Sheet } from '../../ui';
import { formatPriceLevel } from '../venues';
import { noFilters, type SearchFilters } from './filters';
import { useStrings } from './strings';

interface FilterSheetProps {
  initialFilters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

const priceOptions = (['1', '2', '3', '4'] as const).map((value) => ({
  value,
  label: formatPriceLevel(Number(value)),
}));
const minRatings = [0, 3.5, 4, 4.5];

export function FilterSheet({ initialFilters, onApply, onClose }: FilterSheetProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const [filters, setFilters] = useState(initialFilters);
  const updateFilters = (change: Partial<SearchFilters>): void => setFilters({ ...filters, ...change });

  const footer = (
    <Row>
      <Button variant="secondary" label={t('clearFilters')} onPress={() => onApply(noFilters)} />
      <Column isFlexible>
        <Button label={t('showResults')} onPress={() => onApply(filters)} />
      </Column>
    </Row>
  );

  return (
    <Sheet title={t('filters')} footer={footer} onClose={onClose}>
      <Field label={t('price')}>
        <ChooseMany
          label={t('price')}
          options={priceOptions}
          value={filters.priceLevels}
          onChange={(priceLevels) => updateFilters({ priceLevels })}
        />
      </Field>
      <Field label={t('minRating')}>
        <ChooseOne
          label={t('minRating')}
          options={minRatings.map((value) => ({
            value,
            label: value ? t('ratingAndUp', { rating: value }) : t('anyRating'),
          }))}
          value={filters.minRating}
          onChange={(minRating) => updateFilters({ minRating })}
        />
      </Field>
      <Field label={t('tags')}>
        <ChooseMany
          label={t('tags')}
          options={optionsOf(reviewTagLabels, locale)}
          value={filters.tags}
          onChange={(tags) => updateFilters({ tags })}
        />
      </Field>
      <Field label={t('category')}>
        <ChooseMany
          label={t('category')}
          options={optionsOf(categoryLabels, locale)}
          value={filters.categories}
          onChange={(categories) => updateFilters({ categories })}
        />
      </Field>
    </Sheet>
  );
}
