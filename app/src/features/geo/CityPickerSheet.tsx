import type { Bilingual, Locale } from '@expat/contract/core/fields';
import { type City, geo } from '@expat/contract/geo';
import { regionNames } from '@expat/contract/labels/regions';
import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../data';
import { useCommonStrings, useLocale } from '../../i18n';
import {
  Column,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  SearchField,
  Sheet,
  useDebouncedValue,
} from '../../ui';
import { formatCityName } from './city-name';
import { useStrings } from './strings';
import { type CitySource, useCityRequest } from './use-city';

interface CityPickerSheetProps {
  title?: string;
  /** The sheet also calls `onClose` after each selection. */
  onSelect: (city: City, source: CitySource) => void;
  /** Adds a "Worldwide" row. */
  onSelectWorldwide?: () => void;
  onClose: () => void;
}

const regionLabels: Partial<Record<string, Bilingual>> = regionNames;

function formatCityDetail(city: City, locale: Locale): string {
  const otherName = city.nameZh && (locale === 'zh' ? city.nameEn : city.nameZh);
  const regionName = regionLabels[city.regionCode]?.[locale];
  return [otherName, regionName !== formatCityName(city, locale) && regionName].filter(Boolean).join(' · ');
}

export function CityPickerSheet({
  title,
  onSelect,
  onSelectWorldwide,
  onClose,
}: CityPickerSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const cities = useApiQuery(geo.searchCities, { query }, { keepPrevious: true, offline: query === '' });
  const { requestCity, isLocating, hasFailed } = useCityRequest((city) => selectCity(city, 'detected'));

  function selectCity(city: City, source: CitySource): void {
    onSelect(city, source);
    onClose();
  }

  const shortcuts = (
    <Column>
      <ListRow
        icon={LocateFixed}
        tone="brand"
        title={isLocating ? t('locating') : t('useLocation')}
        trailing={null}
        onPress={isLocating ? undefined : requestCity}
      />
      {hasFailed && <Notice text={t('cityUnknown')} />}
      {onSelectWorldwide && (
        <ListRow
          icon={Globe}
          title={common('worldwide')}
          trailing={null}
          onPress={() => {
            onSelectWorldwide();
            onClose();
          }}
        />
      )}
    </Column>
  );

  return (
    <Sheet title={title ?? common('chooseCity')} isTall onClose={onClose}>
      <Column hasGutters>
        <SearchField label={t('searchCities')} value={text} onChange={setText} />
      </Column>
      <PagedList
        query={cities}
        scrollResetKey={query}
        keyOf={(city) => String(city.id)}
        estimatedHeight={60}
        gap="none"
        header={query === '' && shortcuts}
        empty={<EmptyState icon={SearchX} title={t('noCities')} detail={t('noCitiesHint')} />}
        renderItem={(city) => (
          <ListRow
            title={formatCityName(city, locale)}
            detail={formatCityDetail(city, locale)}
            trailing={null}
            onPress={() => selectCity(city, 'manual')}
          />
        )}
      />
    </Sheet>
  );
}
