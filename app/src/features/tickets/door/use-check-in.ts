import { type CheckInResult, tickets } from '@expat/contract/tickets';
import { useMutation } from '@tanstack/react-query';
import { useAction, useServices } from '../../../data';
import { toast } from '../../../ui';
import { useStrings } from './strings';

export type CheckInStatus =
  CheckInResult | { outcome: 'ready' } | { outcome: 'checking' } | { outcome: 'requestFailed'; error: Error };

interface CheckIn {
  /** The status of the most recent code, even if an earlier request finishes after it. */
  status: CheckInStatus;
  checkCode: (code: string) => void;
  undoCheckIn: (ticketId: string) => void;
}

export function useCheckIn(eventId: string): CheckIn {
  const t = useStrings();
  const { api, cache } = useServices();
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (code: string) => api.call(tickets.checkIn, { eventId, code }),
    onSuccess: () => cache.refresh(tickets.listGuests),
  });
  const undoAction = useAction(tickets.undoCheckIn, {
    refreshes: [tickets.listGuests],
    onSuccess() {
      reset();
      toast.success(t('undone'));
    },
  });

  function getStatus(): CheckInStatus {
    if (isPending) return { outcome: 'checking' };
    if (error) return { outcome: 'requestFailed', error };
    return data ?? { outcome: 'ready' };
  }

  return { status: getStatus(), checkCode: mutate, undoCheckIn: (ticketId) => undoAction.run({ ticketId }) };
}
