import type { MemberSummary } from '@expat/contract/profiles';
import { safety } from '@expat/contract/safety';
import { useAction, useServices } from '../../data';
import { useCommonStrings } from '../../i18n';
import { toast, useDialogs } from '../../ui';
import { useStrings } from './strings';

type MemberHandler = (member: Pick<MemberSummary, 'id' | 'displayName'>) => void;

/** A block can change any response, so every query is refetched, including those stored for offline use. */
function useRefetchAllQueries(): () => void {
  const { queryClient } = useServices();
  return () => {
    queryClient.removeQueries({ type: 'inactive', predicate: ({ meta }) => !meta?.offline });
    void queryClient.invalidateQueries({ refetchType: 'all' });
  };
}

/** Returns a function that asks for confirmation and then blocks the member. */
export function useBlockMember(onBlocked?: () => void): MemberHandler {
  const t = useStrings();
  const common = useCommonStrings();
  const { confirm } = useDialogs();
  const refetchAllQueries = useRefetchAllQueries();
  const block = useAction(safety.blockMember, {
    onSuccess() {
      onBlocked?.();
      refetchAllQueries();
      toast.success(t('blocked'));
    },
  });

  return ({ id, displayName }) =>
    confirm({
      title: t('blockTitle', { name: displayName }),
      message: t('blockMessage'),
      confirmLabel: common('block'),
      onConfirm: () => block.run({ memberId: id }),
    });
}

export function useUnblockMember(): MemberHandler {
  const t = useStrings();
  const { confirm } = useDialogs();
  const refetchAllQueries = useRefetchAllQueries();
  const unblock = useAction(safety.unblockMember, {
    onSuccess() {
      refetchAllQueries();
      toast.success(t('unblocked'));
    },
  });

  return ({ id, displayName }) =>
    confirm({
      title: t('unblockTitle', { name: displayName }),
      message: t('unblockMessage'),
      confirmLabel: t('unblock'),
      onConfirm: () => unblock.run({ memberId: id }),
    });
}
