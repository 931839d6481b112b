import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '../../navigation';
import { CountBadge, IconButton } from '../../ui';
import { usePlans } from './queries';
import { useStrings } from './strings';

/** Opens Plans. Its badge counts the meet-ups that await feedback. */
export function PlansButton(): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const count = usePlans().data?.awaitingFeedback.length ?? 0;
  return (
    <View>
      <IconButton icon={CalendarDays} label={t('plans')} onPress={() => navigation.navigate('Plans')} />
      <View style={styles.badge}>
        <CountBadge count={count} label={t('openQuestions', { count })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 2, pointerEvents: 'none' },
});
