import { accounts } from '@expat/contract/accounts';
import { useAtomValue, useSetAtom } from 'jotai';
import { draftsAtom, sessionAtom, useAction, useServices } from '../../data';
import { useDialogs } from '../../ui';
import { useStrings } from './strings';

interface SignOut {
  /** Both show a confirmation dialog, which counts any unsent drafts. */
  confirmSignOut: () => void;
  confirmSignOutEverywhere: () => void;
  /** Deletes the drafts and the stored session without a confirmation. */
  clearLocalAccount: () => void;
}

export function useSignOut(): SignOut {
  const t = useStrings();
  const { confirm } = useDialogs();
  const { outbox } = useServices();
  const drafts = useAtomValue(draftsAtom);
  const setSession = useSetAtom(sessionAtom);

  function clearLocalAccount(): void {
    void Promise.allSettled(drafts.map(({ id }) => outbox.discard(id))).then(() => setSession(null));
  }

  // If the request fails, the token is still deleted, and its session expires on the server.
  const signOutHere = useAction(accounts.signOut, {
    onSuccess: clearLocalAccount,
    onError: clearLocalAccount,
  });
  const signOutEverywhere = useAction(accounts.signOutEverywhere, { onSuccess: clearLocalAccount });

  function showConfirmation(title: string, onConfirm: () => void): void {
    const message = drafts.length > 0 ? t('unsentWarning', { count: drafts.length }) : undefined;
    confirm({ title, message, confirmLabel: t('signOut'), onConfirm });
  }

  return {
    confirmSignOut: () => showConfirmation(t('signOutHere'), () => signOutHere.run({})),
    confirmSignOutEverywhere: () => showConfirmation(t('signOutEverywhere'), () => signOutEverywhere.run({})),
    clearLocalAccount,
  };
}
