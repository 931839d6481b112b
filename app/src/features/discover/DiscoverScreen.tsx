import { useIsFocused } from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactNode, useState } from 'react';
import { useIsOnline } from '../../data';
import { useCommonStrings } from '../../i18n';
import { EmptyState, Screen, Scroll } from '../../ui';
import { CityPickerSheet, useCity } from '../geo';
import { CityOverview } from './CityOverview';
import { CitySkeleton } from './CitySkeleton';
import { CityTitle } from './CityTitle';
import { useStrings } from './strings';

export function DiscoverScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { city, isDetecting, setCity } = useCity();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [pickerState, setPickerState] = useState<'automatic' | 'open' | 'closed'>('automatic');
  const hasDetectionFailed = !city && !isDetecting;
  const isPickerOpen =
    pickerState === 'automatic' ? hasDetectionFailed && isFocused && isOnline : pickerState === 'open';
  const openPicker = (): void => setPickerState('open');

  return (
    <Screen title={city ? <CityTitle city={city} onPress={openPicker} /> : t('discover')}>
      {city ? (
        <CityOverview key={city.id} cityId={city.id} />
      ) : (
        <Scroll>
          {isDetecting ? (
            <CitySkeleton />
          ) : (
            <EmptyState
              icon={MapPinned}
              title={t('cityUnknown')}
              detail={t('cityUnknownDetail')}
              action={{ label: common('chooseCity'), onPress: openPicker }}
            />
          )}
        </Scroll>
      )}
      {isPickerOpen && <CityPickerSheet onSelect={setCity} onClose={() => setPickerState('closed')} />}
    </Screen>
  );
}
