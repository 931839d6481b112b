import { payments, type PaymentState } from '@expat/contract/payments';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOnline, useServiceConfig, useServices } from '../../data';
import { useErrorText } from '../../i18n';
import { useDevice } from '../../ports/device';
import { toast } from '../../ui';
import { useStrings } from './strings';
import { usePaymentConfirmation } from './use-payment-confirmation';

interface PaymentFlow {
  /**
   * Pays a pending ticket or tip. It shows each failure as a toast and never rejects. If the connection is
   * lost after the cashier reports success, it resolves once the connection returns.
   */
  pay: (paymentId: string) => Promise<PaymentState>;
  isPaying: boolean;
  /** Why the member cannot pay right now, in their language. */
  unavailableReason: string | undefined;
}

function useUnavailableReason(): string | undefined {
  const t = useStrings();
  const device = useDevice();
  const isOnline = useIsOnline();
  const config = useServiceConfig();
  // Stale at once, so it is checked again when the member returns from installing WeChat.
  const { data: wechatStatus = 'ready' } = useQuery({
    queryKey: ['wechatStatus'],
    queryFn: () => device.payments.getWechatStatus(),
    staleTime: 0,
  });

  if (!isOnline) return t('offline');
  if (config?.payments === false) return t('notConfigured');
  return wechatStatus === 'ready' ? undefined : t(wechatStatus);
}

/** `subjectId` is the event or story that is paid for. */
export function usePayment(subjectId: string): PaymentFlow {
  const t = useStrings();
  const errorText = useErrorText();
  const device = useDevice();
  const { api } = useServices();
  const unavailableReason = useUnavailableReason();
  const [isPaying, setPaying] = useState(false);
  const { confirmPayment, isDelayed } = usePaymentConfirmation(subjectId);

  async function runCheckout(paymentId: string): Promise<PaymentState> {
    const { state: initialState, launch } = await api.call(payments.launchPayment, { paymentId });
    if (!launch) return initialState;

    const result = await device.payments.openCashier(launch);
    const request =
      result === 'success'
        ? confirmPayment(paymentId)
        : api.call(payments.reportResult, { paymentId, result });
    // If this report is lost, the server still learns the outcome by notification or polling.
    const response = await request.catch(() => undefined);
    const state = response?.state ?? 'pending';
    if (state === 'pending' && result !== 'cancelled') toast.info(t('unconfirmed'));
    return state;
  }

  async function pay(paymentId: string): Promise<PaymentState> {
    // A previous attempt's failure must not stay on screen over this one's result.
    toast.hide();
    setPaying(true);
    try {
      const state = await runCheckout(paymentId);
      if (state === 'failed' || state === 'expired') toast.error(t(state));
      return state;
    } catch (error) {
      toast.error(errorText(error as Error));
      return 'pending';
    } finally {
      setPaying(false);
    }
  }

  return {
    pay,
    isPaying: isPaying || isDelayed,
    unavailableReason: isDelayed ? t('unconfirmed') : unavailableReason,
  };
}
