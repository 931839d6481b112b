import { guides } from '@expat/contract/guides';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data';
import type { ScreenProps } from '../../navigation';
import { EmptyState, PagedList, Screen } from '../../ui';
import { GuideCard } from './GuideCard';
import { useStrings } from './strings';

export function CityGuidesScreen({ route, navigation }: ScreenProps<'CityGuides'>): ReactNode {
  const t = useStrings();
  const { cityId, kind } = route.params;
  const query = usePagedQuery(guides.listByCity, { cityId, kind });
  return (
    <Screen title={t(`${kind}s`)}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(guide) => <GuideCard guide={guide} layout="compact" />}
        estimatedHeight={126}
        empty={
          <EmptyState
            icon={BookOpen}
            title={t('noneInCity')}
            action={{
              label: t('browsePlaces'),
              variant: 'secondary',
              onPress: () => navigation.navigate('Search'),
            }}
          />
        }
      />
    </Screen>
  );
}
