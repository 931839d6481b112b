import type { TicketStatus } from '@expat/contract/events';
import { tickets } from '@expat/contract/tickets';
import type { ReactNode } from 'react';
import { useAction, useServices } from '../../data';
import { useFormat } from '../../i18n';
import { Button, toast, useDialogs } from '../../ui';
import { useStrings } from './strings';
import { storeTicket } from './ticket-queries';

/** Refunds a paid ticket, or releases a hold or a free ticket, after a confirmation. */
export function CancelTicketButton({ ticket }: { ticket: TicketStatus }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { cache } = useServices();
  const { confirm } = useDialogs();
  const isRefund = ticket.state === 'paid' && ticket.priceFen > 0;
  const label = isRefund ? t('refund', { price: format.money(ticket.priceFen) }) : t('releaseSeat');

  const cancelTicket = useAction(tickets.cancelTicket, {
    onSuccess(cancelledTicket) {
      storeTicket(cache, cancelledTicket);
      toast.success(t(cancelledTicket.state === 'released' ? 'seatReleased' : 'refundRequested'));
    },
  });

  function confirmCancellation(): void {
    confirm({
      title: t(isRefund ? 'refundQuestion' : 'releaseQuestion'),
      message: t(isRefund ? 'refundWarning' : 'releaseWarning'),
      confirmLabel: label,
      cancelLabel: t('keepSeat'),
      onConfirm: () => cancelTicket.run({ ticketId: ticket.id }),
    });
  }

  return (
    <Button label={label} variant="plain" isBusy={cancelTicket.isRunning} onPress={confirmCancellation} />
  );
}
