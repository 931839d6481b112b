import type { PayoutAccount } from '@expat/contract/wallet';
import { useStrings } from './strings';

export function useAccountText(): (account: PayoutAccount | null) => string {
  const t = useStrings();
  return (account) =>
    account ? [t(account.method), account.accountName, account.accountNumber].join(' · ') : '';
}
