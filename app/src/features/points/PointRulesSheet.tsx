import { pointValues } from '@expat/contract/points';
import BookOpen from 'lucide-react-native/icons/book-open';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Star from 'lucide-react-native/icons/star';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import type { ReactNode } from 'react';
import { Column, ListRow, Pill, Sheet, Text } from '../../ui';
import { useStrings } from './strings';

const rules = [
  { kind: 'story', icon: BookOpen },
  { kind: 'checkIn', icon: TicketCheck },
  { kind: 'review', icon: Star },
  { kind: 'post', icon: SquarePen },
] as const;

export function PointRulesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useStrings();
  return (
    <Sheet title={t('howToEarn')} onClose={onClose}>
      <Column>
        {rules.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(kind)}
            trailing={<Pill label={`+${pointValues[kind]}`} tone="gold" />}
          />
        ))}
      </Column>
      <Text variant="detail" tone="muted">
        {t('rules')}
      </Text>
    </Sheet>
  );
}
