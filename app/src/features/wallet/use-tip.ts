import type { PaymentState } from '@expat/contract/payments';
import { stories } from '@expat/contract/stories';
import { wallet } from '@expat/contract/wallet';
import { useState } from 'react';
import { newId, useAction, useServices, useSocketEvent } from '../../data';
import { useDevice } from '../../ports/device';
import { usePayment } from '../payments';

interface TipFlow {
  sendTip: (amountFen: number) => void;
  isBusy: boolean;
  /** Set once the provider has confirmed a tip. */
  paidFen: number | undefined;
  unavailableReason: string | undefined;
}

export function useTip(storyId: string): TipFlow {
  const { platform } = useDevice();
  const { cache } = useServices();
  const { pay, isPaying, unavailableReason } = usePayment(storyId);
  const [paidFen, setPaidFen] = useState<number>();
  // Paying the same amount again resumes its pending tip, so an unconfirmed payment is never charged twice.
  const [pendingIdByAmount] = useState(() => new Map<number, string>());

  function handleState(tipId: string, state: PaymentState): void {
    const [amountFen] = [...pendingIdByAmount].find(([, id]) => id === tipId) ?? [];
    if (amountFen === undefined || state === 'pending') return;
    pendingIdByAmount.delete(amountFen);
    if (state !== 'paid') return;
    setPaidFen(amountFen);
    cache.refresh(stories.getStory, wallet.getWallet);
  }

  useSocketEvent('paymentSettled', ({ paymentId, state }) => handleState(paymentId, state));
  const createTip = useAction(wallet.createTip, {
    onSuccess: (_output, { id }) => void pay(id).then((state) => handleState(id, state)),
  });

  function sendTip(amountFen: number): void {
    const id = pendingIdByAmount.get(amountFen) ?? newId();
    pendingIdByAmount.set(amountFen, id);
    createTip.run({ id, storyId, amountFen, platform });
  }

  return { sendTip, isBusy: createTip.isRunning || isPaying, paidFen, unavailableReason };
}
