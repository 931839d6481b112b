import { stories } from '@expat/contract/stories';
import { wallet } from '@expat/contract/wallet';
import { useServices, useSocketEvent } from '../../data';

/** Refreshes balances and tip counts when the server changes them. */
export function WalletSync(): null {
  const { cache } = useServices();
  const refreshQueries = (): void => cache.refresh(wallet.getWallet, stories.getStory);
  useSocketEvent('walletChanged', refreshQueries);
  useSocketEvent('paymentSettled', ({ purpose, state }) => {
    if (purpose === 'tip' && state === 'paid') refreshQueries();
  });
  return null;
}
