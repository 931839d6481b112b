import type { CitySummary } from '@expat/contract/geo';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import { Icon, radius, Row, space, Text, themedStyles, Touchable, touchTarget } from '../../ui';
import { formatCityName } from '../geo';
import { ageBounds, formatAgeRange, type PeopleFilters } from './filters';
import { useStrings } from './strings';

interface FiltersButtonProps {
  filters: PeopleFilters;
  city: CitySummary | undefined;
  onPress: () => void;
}

/** Names the filters in effect. */
export function FiltersButton({ filters, city, onPress }: FiltersButtonProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const locale = useLocale();
  const ageText = formatAgeRange(filters.ageRange);
  const summary = [
    filters.isWorldwide ? t('worldwide') : city && formatCityName(city, locale),
    filters.status !== 'all' && t(filters.status),
    ageText !== formatAgeRange(ageBounds) && ageText,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable label={t('filtersSummary', { summary })} onPress={onPress} style={styles.target}>
      <Row style={styles.pill}>
        <Icon shape={SlidersHorizontal} size={16} />
        <Text variant="detail" isStrong numberOfLines={1}>
          {summary}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { flexShrink: 1, justifyContent: 'center', minHeight: touchTarget },
  pill: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.inset,
  },
}));
