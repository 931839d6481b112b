import type { TicketState } from '@expat/contract/events';
import type { Ticket } from '@expat/contract/tickets';
import type { ReactNode } from 'react';
import { type Accent, Pill, Row } from '../../ui';
import { usePriceText } from '../events';
import { useStrings } from './strings';

const stateTones: Record<TicketState, Accent | 'muted'> = {
  pending: 'gold',
  paid: 'jade',
  checkedIn: 'jade',
  refunding: 'gold',
  refunded: 'muted',
  released: 'muted',
  failed: 'brand',
};

export function TicketPills({ ticket }: { ticket: Ticket }): ReactNode {
  const t = useStrings();
  const { state, source, priceFen, event } = ticket;
  const priceText = usePriceText(priceFen);
  return (
    <Row wraps gap="xs">
      <Pill label={t(state === 'paid' && priceFen === 0 ? 'confirmed' : state)} tone={stateTones[state]} />
      <Pill label={source === 'complimentary' ? t('complimentary') : priceText} />
      {event.isCancelled && <Pill label={t('eventCancelled')} />}
    </Row>
  );
}
