import { type Guide, guides } from '@expat/contract/guides';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '../../data';
import { useCommonStrings, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { useDevice } from '../../ports/device';
import { IconButton, type MenuItem, toast, useDialogs } from '../../ui';
import { guideDraftKind } from './guide-draft';
import { useStrings } from './strings';

export function GuideActions({ guide: { id: guideId, title, expert } }: { guide: Guide }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const account = useAccount();
  const navigation = useNavigation();
  const { otherApps } = useDevice();
  const { confirm, showMenu } = useDialogs();
  const deletion = useAction(guides.deleteGuide, {
    refreshes: guideDraftKind.refreshes,
    onSuccess() {
      toast.success(t('deleted'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function confirmDeletion(): void {
    confirm({
      title: t('deleteTitle', { title: title[locale] }),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      onConfirm: () => deletion.run({ guideId }),
    });
  }

  const isEditor = account.role === 'editor';
  const isManager = expert ? expert.id === account.id : isEditor;
  const canEdit = isManager && (isEditor || account.isExpert);
  const items: (MenuItem | false)[] = [
    canEdit && {
      label: common('edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('GuideEditor', { guideId }),
    },
    isManager && { label: common('delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
    !isManager && {
      label: common('report'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType: 'guide', targetId: guideId }),
    },
  ];
  const shareText = [title.en, title.zh, `expatsocial://guides/${guideId}`].join('\n');

  return (
    <>
      <IconButton icon={Share} label={t('share')} onPress={() => void otherApps.share(shareText)} />
      <IconButton
        icon={Ellipsis}
        label={common('more')}
        onPress={() => showMenu({ title: title[locale], items })}
      />
    </>
  );
}
