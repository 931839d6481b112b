import { type Guide, guides } from '@expat/contract/guides';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '../../data';
import { useCommonStrings, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { IconButton, type MenuItem, toast, useDialogs } from '../../ui';
import { ShareButton, useMenuItems } from '../content-actions';
import { guideDraftKind } from './guide-draft';
import { useStrings } from './strings';

export function GuideActions({ guide: { id: guideId, title, expert } }: { guide: Guide }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const account = useAccount();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { buildEditItem, buildDeleteItem, buildReportItem } = useMenuItems();
  const deletion = useAction(guides.deleteGuide, {
    refreshes: guideDraftKind.refreshes,
    onSuccess() {
      toast.success(t('deleted'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const isEditor = account.role === 'editor';
  const isManager = expert ? expert.id === account.id : isEditor;
  const canEdit = isManager && (isEditor || account.isExpert);
  const items: (MenuItem | false)[] = [
    canEdit && buildEditItem(() => navigation.navigate('GuideEditor', { guideId })),
    isManager &&
      buildDeleteItem({
        title: t('deleteTitle', { title: title[locale] }),
        message: t('deleteMessage'),
        onConfirm: () => deletion.run({ guideId }),
      }),
    !isManager && buildReportItem('guide', guideId),
  ];

  return (
    <>
      <ShareButton lines={[title.en, title.zh]} path={`guides/${guideId}`} />
      <IconButton
        icon={Ellipsis}
        label={common('more')}
        onPress={() => showMenu({ title: title[locale], items })}
      />
    </>
  );
}
