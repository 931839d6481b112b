import type { EventSummary } from '@expat/contract/events';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pill, Row } from '../../ui';
import { useEventStatus, usePriceText } from './event-status';
import { useStrings } from './strings';

const lowSeatCount = 5;
const statusTones = { full: 'gold', started: 'jade', ended: 'muted', cancelled: 'muted' } as const;

function StatusPill({ event }: { event: EventSummary }): ReactNode {
  const t = useStrings();
  const status = useEventStatus(event);
  if (status !== 'open') return <Pill label={t(status)} tone={statusTones[status]} />;
  return (
    <Pill
      label={t('seatsLeft', { count: event.seatsLeft })}
      tone={event.seatsLeft <= lowSeatCount ? 'gold' : 'muted'}
    />
  );
}

/** The price and the seats left. */
export function EventPills({ event, isGoing }: { event: EventSummary; isGoing?: boolean }): ReactNode {
  const t = useStrings();
  return (
    <Row wraps gap="xs">
      <Pill label={usePriceText(event.priceFen)} tone={event.priceFen === 0 ? 'jade' : 'brand'} />
      <StatusPill event={event} />
      {isGoing && <Pill label={t('going')} tone="jade" icon={Check} />}
    </Row>
  );
}
