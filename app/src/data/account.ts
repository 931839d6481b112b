import type { Account } from '@expat/contract/accounts';
import { createContext } from 'react';
import { useProvided } from './use-provided';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account, on any screen past the welcome. */
export function useAccount(): Account {
  return useProvided(AccountContext);
}
