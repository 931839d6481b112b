import { matching } from '@expat/contract/matching';
import { useAtomValue } from 'jotai';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plane from 'lucide-react-native/icons/plane';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useEffect, useState } from 'react';
import { useApiQuery, useServices } from '../../data';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Chip, EmptyState, IconButton, Rail, Screen } from '../../ui';
import { useOwnProfile } from '../profiles';
import { ageBounds, filtersAtom } from './filters';
import { FiltersSheet } from './FiltersSheet';
import { PeopleTitle } from './PeopleTitle';
import { CardStack } from './stack/CardStack';
import { useStrings } from './strings';

export function PeopleScreen(): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const { cache } = useServices();
  const ownProfile = useOwnProfile();
  const filters = useAtomValue(filtersAtom);
  const [areFiltersOpen, setFiltersOpen] = useState(false);

  const city = filters.city ?? ownProfile.data?.homeCity;
  const [minAge, maxAge] = filters.ageRange;
  const input = city && {
    cityId: filters.isWorldwide ? undefined : city.id,
    status: filters.status,
    minAge,
    maxAge: maxAge < ageBounds[1] ? maxAge : undefined,
  };
  const stack = useApiQuery(matching.getStack, input ?? null);
  const metTonightEvents = stack.data?.metTonightEvents ?? [];

  // The tab stays mounted, and its cards go stale while another screen is open.
  const hasLoaded = stack.data !== undefined;
  useEffect(() => {
    if (hasLoaded) return navigation.addListener('focus', () => cache.refresh(matching.getStack));
  }, [hasLoaded, navigation, cache]);

  return (
    <Screen
      title={<PeopleTitle filters={filters} city={city} onOpenFilters={() => setFiltersOpen(true)} />}
      actions={<IconButton icon={Plane} label={t('trips')} onPress={() => navigation.navigate('Trips')} />}
    >
      <CardStack
        query={city ? stack : { ...ownProfile, data: undefined }}
        header={
          metTonightEvents.length > 0 && (
            <Rail gap="sm">
              {metTonightEvents.map((event) => (
                <Chip
                  key={event.id}
                  icon={PartyPopper}
                  label={t('metTonightAt', { title: event.title[locale] })}
                  onPress={() => navigation.navigate('MetTonight', { eventId: event.id })}
                />
              ))}
            </Rail>
          )
        }
        empty={
          <EmptyState
            icon={Users}
            title={t('empty')}
            detail={t('emptyDetail')}
            action={{ label: t('changeFilters'), onPress: () => setFiltersOpen(true) }}
          />
        }
      />
      {areFiltersOpen && <FiltersSheet onClose={() => setFiltersOpen(false)} />}
    </Screen>
  );
}
