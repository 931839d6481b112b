import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation';
import { QueueRow } from './QueueRow';
import { useStrings } from './strings';
import { useQueueCounts } from './use-queue-counts';

/** Opens Moderation, and shows the total of its queues. Render it only for editors. */
export function ModerationRow(): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const totalCount = Object.values(useQueueCounts()).reduce((sum, count) => sum + count, 0);
  return (
    <QueueRow
      title={t('title')}
      icon={ShieldCheck}
      count={totalCount}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
