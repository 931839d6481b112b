import type { OutputOf } from '@expat/contract/core/endpoint';
import { payments } from '@expat/contract/payments';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { toFailure, useServices } from '../../data';
import { toast } from '../../ui';
import { useStrings } from './strings';

interface PaymentConfirmation {
  /** Reports the cashier's success to the server, retrying until there is a connection. */
  confirmPayment: (paymentId: string) => Promise<OutputOf<typeof payments.reportResult>>;
  /** Whether a report for `subjectId` awaits a connection, including one from a screen that has closed. */
  isDelayed: boolean;
}

export function usePaymentConfirmation(subjectId: string): PaymentConfirmation {
  const t = useStrings();
  const { api } = useServices();
  const mutationKey = ['paymentConfirmation', subjectId];
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // A mutation in `online` mode pauses while offline, resumes on reconnection and outlives its component.
  const { mutateAsync } = useMutation({
    mutationKey,
    mutationFn: (paymentId: string) => api.call(payments.reportResult, { paymentId, result: 'success' }),
    networkMode: 'online',
    retry: (_failureCount, error) => toFailure(error).code === 'offline',
    onSuccess({ state }) {
      // A mounted caller shows the ticket or the tip itself.
      if (state === 'paid' && !isMounted.current) toast.success(t('confirmed'));
    },
  });
  const delayedCount = useIsMutating({
    mutationKey,
    predicate: ({ state }) => state.isPaused || state.failureCount > 0,
  });

  return { confirmPayment: mutateAsync, isDelayed: delayedCount > 0 };
}
