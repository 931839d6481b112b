import { accounts } from '@expat/contract/accounts';
import { useAtomValue, useSetAtom } from 'jotai';
import { draftsAtom, sessionAtom, useAction, useServices } from '../../data';
import { useDialogs } from '../../ui';
import { useStrings } from './strings';

interface SignOut {
  /** Each asks first, and warns of unsent drafts. */
  here: () => void;
  everywhere: () => void;
  /** Clears this phone without asking, once the server has ended the session. */
  forgetAccount: () => void;
}

export function useSignOut(): SignOut {
  const t = useStrings();
  const { confirm } = useDialogs();
  const { outbox } = useServices();
  const drafts = useAtomValue(draftsAtom);
  const setSession = useSetAtom(sessionAtom);

  function forgetAccount(): void {
    void Promise.allSettled(drafts.map(({ id }) => outbox.discard(id))).then(() => setSession(null));
  }

  // With no connection the token is still destroyed here, and its session lapses unused.
  const signOutHere = useAction(accounts.signOut, { onSuccess: forgetAccount, onError: forgetAccount });
  const signOutEverywhere = useAction(accounts.signOutEverywhere, { onSuccess: forgetAccount });

  function ask(title: string, onConfirm: () => void): void {
    const message = drafts.length > 0 ? t('unsentWarning', { count: drafts.length }) : undefined;
    confirm({ title, message, confirmLabel: t('signOut'), onConfirm });
  }

  return {
    here: () => ask(t('signOutHere'), () => signOutHere.run({})),
    everywhere: () => ask(t('signOutEverywhere'), () => signOutEverywhere.run({})),
    forgetAccount,
  };
}
