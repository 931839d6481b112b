import { type MemberRecord, moderation } from '@expat/contract/moderation';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LockOpen from 'lucide-react-native/icons/lock-open';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useAction, useServices } from '../../data';
import { useFormat } from '../../i18n';
import { useNavigation } from '../../navigation';
import { IconButton, toast, useDialogs } from '../../ui';
import { MemberRow } from '../profiles';
import { useStrings } from './strings';

function useMemberMenu({
  id: memberId,
  displayName,
  isExpert,
  isEditor,
  isSuspended,
}: MemberRecord): () => void {
  const t = useStrings();
  const navigation = useNavigation();
  const { queryClient } = useServices();
  const { confirm, showMenu } = useDialogs();

  function handleSuccess(text: string): void {
    void queryClient.invalidateQueries();
    toast.success(text);
  }

  const setExpertBadge = useAction(moderation.setExpertBadge, {
    onSuccess: (_output, input) => handleSuccess(t(input.isExpert ? 'expertGranted' : 'expertRemoved')),
  });
  const setSuspension = useAction(moderation.setSuspension, {
    onSuccess: (_output, input) => handleSuccess(t(input.isSuspended ? 'suspended' : 'suspensionLifted')),
  });

  function confirmSuspension(): void {
    confirm({
      title: t('suspendTitle', { name: displayName }),
      message: t('suspendMessage'),
      confirmLabel: t('suspend'),
      onConfirm: () => setSuspension.run({ memberId, isSuspended: true }),
    });
  }

  return () =>
    showMenu({
      title: displayName,
      items: [
        !isSuspended && {
          label: t('viewProfile'),
          icon: User,
          onPress: () => navigation.navigate('Member', { memberId }),
        },
        {
          label: t(isExpert ? 'removeExpert' : 'grantExpert'),
          icon: BadgeCheck,
          onPress: () => setExpertBadge.run({ memberId, isExpert: !isExpert }),
        },
        isSuspended && {
          label: t('liftSuspension'),
          icon: LockOpen,
          onPress: () => setSuspension.run({ memberId, isSuspended: false }),
        },
        !isSuspended &&
          !isEditor && { label: t('suspend'), icon: Ban, isDestructive: true, onPress: confirmSuspension },
      ],
    });
}

export function MemberRecordRow({ member }: { member: MemberRecord }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const openMenu = useMemberMenu(member);
  const details = [
    member.isSuspended && t('suspended'),
    member.isEditor && t('editor'),
    t('joined', { month: format.month(member.createdAt) }),
    member.hiddenCaseCount > 0 && t('hiddenCount', { count: member.hiddenCaseCount }),
  ];

  return (
    <MemberRow
      member={member}
      detail={details.filter(Boolean).join(' · ')}
      onPress={openMenu}
      trailing={
        <IconButton
          icon={Ellipsis}
          label={t('manageMember', { name: member.displayName })}
          onPress={openMenu}
        />
      }
    />
  );
}
