import { chat, type ChatHeader } from '@expat/contract/chat';
import { matching } from '@expat/contract/matching';
import { meetups } from '@expat/contract/meetups';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useAction } from '../../data';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { IconButton, type MenuItem, useDialogs } from '../../ui';
import { useMenuItems } from '../content-actions';
import { useBlockMember } from '../safety';
import { useStrings } from './strings';

interface ChatMenuButtonProps {
  header: ChatHeader;
  /** Runs after an unmatch or a block. */
  onClosed: () => void;
}

export function ChatMenuButton({ header: { matchId, member }, onClosed }: ChatMenuButtonProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { confirm, showMenu } = useDialogs();
  const { buildReportItem } = useMenuItems();
  const blockMember = useBlockMember(onClosed);
  const endMatch = useAction(matching.endMatch, {
    refreshes: [chat.listChats, meetups.listPlans],
    onSuccess: onClosed,
  });

  function confirmUnmatch(): void {
    confirm({
      title: t('unmatchTitle', { name: member.displayName }),
      message: t('unmatchWarning'),
      confirmLabel: t('unmatch'),
      onConfirm: () => endMatch.run({ matchId }),
    });
  }

  const items: MenuItem[] = [
    {
      label: t('viewProfile'),
      icon: User,
      onPress: () => navigation.navigate('Member', { memberId: member.id }),
    },
    buildReportItem('profile', member.id),
    { label: t('unmatch'), icon: UserMinus, isDestructive: true, onPress: confirmUnmatch },
    { label: common('block'), icon: Ban, isDestructive: true, onPress: () => blockMember(member) },
  ];

  return (
    <IconButton
      icon={Ellipsis}
      label={common('more')}
      onPress={() => showMenu({ title: member.displayName, items })}
    />
  );
}
