import type { ReactNode } from 'react';
import { CountBadge, type IconShape, ListRow } from '../../ui';
import { useStrings } from './strings';

interface QueueRowProps {
  title: string;
  icon: IconShape;
  count: number;
  onPress: () => void;
}

export function QueueRow({ count, ...row }: QueueRowProps): ReactNode {
  const t = useStrings();
  const badge = count > 0 ? <CountBadge count={count} label={t('waitingCount', { count })} /> : undefined;
  return <ListRow {...row} trailing={badge} />;
}
