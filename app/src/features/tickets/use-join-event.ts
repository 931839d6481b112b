import { type Ticket, tickets } from '@expat/contract/tickets';
import { useMutation } from '@tanstack/react-query';
import { newId, useIsOnline, useServices } from '../../data';
import { useErrorText } from '../../i18n';
import { useNavigation } from '../../navigation';
import { toast } from '../../ui';
import { usePushPermission } from '../notifications';
import { usePayment } from '../payments';
import { useStrings } from './strings';
import { storeTicket, ticketQueries } from './ticket-queries';

export interface JoinEvent {
  /** Takes a seat or resumes the member's hold, collects any payment, then opens the ticket. */
  joinEvent: () => void;
  isJoining: boolean;
  unavailableReason: string | undefined;
}

export function useJoinEvent(eventId: string, priceFen: number): JoinEvent {
  const t = useStrings();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const { api, cache } = useServices();
  const payment = usePayment(eventId);
  const { requestPermission } = usePushPermission();
  const offlineReason = useIsOnline() ? undefined : t('needsConnection');

  /** Resolves to undefined when the payment was not completed. `usePayment` reports the reason. */
  async function joinAndPay(): Promise<Ticket | undefined> {
    const ticket = await api.call(tickets.joinEvent, { eventId, id: newId() });
    if (ticket.state !== 'pending') return ticket;

    storeTicket(cache, ticket);
    const paymentState = await payment.pay(ticket.id);
    return paymentState === 'paid' ? api.call(tickets.getTicket, { ticketId: ticket.id }) : undefined;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: joinAndPay,
    onSuccess(ticket) {
      if (!ticket) return cache.refresh(...ticketQueries);
      storeTicket(cache, ticket);
      // A delayed confirmation can arrive after the member has moved to another screen.
      if (navigation.isFocused()) navigation.navigate('Ticket', { ticketId: ticket.id });
      requestPermission();
    },
    onError(error) {
      toast.error(errorText(error));
      cache.refresh(...ticketQueries);
    },
  });

  return {
    joinEvent: () => mutate(),
    isJoining: isPending || payment.isPaying,
    unavailableReason: priceFen > 0 ? payment.unavailableReason : offlineReason,
  };
}
