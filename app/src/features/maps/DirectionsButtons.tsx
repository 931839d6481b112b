import type { VenueAddress } from '@expat/contract/maps';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../ui';
import { useStrings } from './strings';
import { useDirections } from './use-directions';

export function DirectionsButtons({ venue }: { venue: VenueAddress }): ReactNode {
  const t = useStrings();
  const { showDirections, showDriverCard } = useDirections();
  const appearance = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  return (
    <Row wraps>
      <Button
        {...appearance}
        label={t('directions')}
        icon={NavigationIcon}
        onPress={() => showDirections(venue)}
      />
      <Button
        {...appearance}
        label={t('showDriver')}
        icon={CarTaxiFront}
        onPress={() => showDriverCard(venue)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
