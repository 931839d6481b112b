import type { VenuePage } from '@expat/contract/discover';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../../navigation';
import { Button, Row, space } from '../../../ui';
import { useStrings } from '../strings';

export function VenueFooter({ page }: { page: VenuePage }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const venueId = page.venue.id;
  return (
    <Row align="stretch">
      <Button
        label={t('meetHere')}
        icon={CalendarHeart}
        variant="secondary"
        onPress={() => navigation.navigate('ProposeMeetup', { venueId })}
        style={styles.action}
      />
      <Button
        label={page.hasOwnReview ? t('editReview') : t('review')}
        icon={PenLine}
        onPress={() => navigation.navigate('ReviewEditor', { venueId })}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flex: 1, paddingHorizontal: space.sm } });
