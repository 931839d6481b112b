import { feed } from '@expat/contract/feed';
import { useAtom } from 'jotai';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { preferenceAtom, usePagedQuery } from '../../data';
import { useCommonStrings, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { EmptyState, Row, Section } from '../../ui';
import { formatCityName, useCity } from '../geo';
import { CityScopeChip } from '../venues';
import { PostList } from './PostList';
import { useStrings } from './strings';

const isWorldwideAtom = preferenceAtom('isTrendingWorldwide', z.boolean(), false);

export function TrendingFeed(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const { city: currentCity, isDetecting, setCity } = useCity();
  const [isWorldwide, setWorldwide] = useAtom(isWorldwideAtom);
  const city = isWorldwide ? null : currentCity;
  const query = usePagedQuery(feed.listTrending, isDetecting ? null : { cityId: city?.id }, {
    offline: true,
  });
  const firstLatestIndex = query.data?.findIndex(({ isTrending }) => !isTrending);

  return (
    <PostList
      query={query}
      header={
        <Row>
          <CityScopeChip
            city={city}
            onChange={(selectedCity) => {
              setWorldwide(selectedCity === null);
              if (selectedCity) setCity(selectedCity);
            }}
          />
        </Row>
      }
      renderHeading={(_post, index) => index === firstLatestIndex && <Section title={t('latestPosts')} />}
      empty={
        <EmptyState
          icon={Flame}
          title={city ? t('emptyCity', { city: formatCityName(city, locale) }) : t('noPosts')}
          action={{ label: common('writePost'), onPress: () => navigation.navigate('PostComposer') }}
        />
      }
    />
  );
}
