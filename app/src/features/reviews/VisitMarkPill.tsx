import type { VisitMark } from '@expat/contract/reviews';
import Gift from 'lucide-react-native/icons/gift';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import type { ReactNode } from 'react';
import { Pill } from '../../ui';
import { useStrings } from './strings';

export function VisitMarkPill({ mark }: { mark: VisitMark }): ReactNode {
  const label = useStrings()(mark);
  return mark === 'checkedIn' ? (
    <Pill label={label} tone="jade" icon={TicketCheck} />
  ) : (
    <Pill label={label} tone="gold" icon={Gift} />
  );
}
