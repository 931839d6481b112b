import type { CitySummary } from '@expat/contract/geo';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useCommonStrings, useLocale } from '../../i18n';
import { TitleWithFilter } from '../../ui';
import { formatCityName } from '../geo';
import { ageBounds, formatAgeRange, type PeopleFilters } from './filters';
import { useStrings } from './strings';

interface PeopleTitleProps {
  filters: PeopleFilters;
  city: CitySummary | undefined;
  onOpenFilters: () => void;
}

/** The tab's title, with a summary of the filters in effect. */
export function PeopleTitle({ filters, city, onOpenFilters }: PeopleTitleProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const ageText = formatAgeRange(filters.ageRange);
  const summary = [
    filters.isWorldwide ? common('worldwide') : city && formatCityName(city, locale),
    filters.status !== 'all' && t(filters.status),
    ageText !== formatAgeRange(ageBounds) && ageText,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <TitleWithFilter
      title={t('people')}
      icon={SlidersHorizontal}
      valueText={summary}
      label={t('filtersSummary', { summary })}
      onPress={onOpenFilters}
    />
  );
}
