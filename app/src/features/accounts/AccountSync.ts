import { accounts } from '@expat/contract/accounts';
import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { sessionAtom, useAction, useApiQuery, useIsOnline } from '../../data';
import { useLocale } from '../../i18n';

/** Copies the server's account into the stored session, and saves the interface locale on the server. */
export function AccountSync(): null {
  const setSession = useSetAtom(sessionAtom);
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { data: account } = useApiQuery(accounts.current, {});
  // A failure needs no toast: the request is repeated at the next reconnection or start.
  const { run: saveLocale } = useAction(accounts.setLocale, {
    refreshes: [accounts.current],
    onError: () => undefined,
  });

  useEffect(() => {
    if (account) setSession((session) => session && { ...session, account });
  }, [account, setSession]);

  const serverLocale = account?.locale;
  useEffect(() => {
    if (isOnline && serverLocale && serverLocale !== locale) saveLocale({ locale });
  }, [isOnline, serverLocale, locale, saveLocale]);

  return null;
}
