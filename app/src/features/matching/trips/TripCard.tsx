import { matching, type Trip } from '@expat/contract/matching';
import { useAtom } from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import Plane from 'lucide-react-native/icons/plane';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../data';
import { useCommonStrings, useLocale } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { BilingualName, Button, Card, Column, Icon, IconButton, Row, Text, useDialogs } from '../../../ui';
import { formatCityName, useCity } from '../../geo';
import { filtersAtom } from '../filters';
import { useStrings } from '../strings';
import { formatTripDates } from './format-trip-dates';

export function TripCard({ trip, onEdit }: { trip: Trip; onEdit: () => void }): ReactNode {
  const { id, city } = trip;
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { setCity } = useCity();
  const [filters, setFilters] = useAtom(filtersAtom);
  const deleteTrip = useAction(matching.deleteTrip, { refreshes: [matching.listTrips] });
  const summary = t('tripSummary', {
    city: formatCityName(city, locale),
    dates: formatTripDates(trip, locale),
  });

  function openPeople(): void {
    setFilters({ ...filters, city, isWorldwide: false });
    navigation.popTo('Tabs', { screen: 'People' });
  }

  function openDiscover(): void {
    setCity(city);
    navigation.popTo('Tabs', { screen: 'Discover' });
  }

  function confirmDelete(): void {
    confirm({
      title: t('deleteTrip'),
      message: summary,
      confirmLabel: common('delete'),
      onConfirm: () => deleteTrip.run({ id }),
    });
  }

  return (
    <Card>
      <Row gap="none" align="flex-start">
        <Column isFlexible>
          <BilingualName name={{ en: city.nameEn, zh: city.nameZh }} variant="section" />
        </Column>
        <IconButton icon={Pencil} label={t('editTrip')} ground="inset" onPress={onEdit} />
        <IconButton icon={Trash} label={common('delete')} ground="inset" onPress={confirmDelete} />
      </Row>
      <Row>
        <Icon shape={Plane} size={17} tone="gold" />
        <Text variant="detail" tone="gold" isStrong>
          {summary}
        </Text>
      </Row>
      <Row wraps>
        <Button
          label={t('tripPeople')}
          variant="secondary"
          isCompact
          onPress={openPeople}
          style={styles.button}
        />
        <Button
          label={t('tripPlaces')}
          variant="secondary"
          isCompact
          onPress={openDiscover}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
