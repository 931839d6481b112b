import { useCommonStrings } from '../../i18n';
import { useDialogs } from '../../ui';
import { useStrings } from './strings';

export function useConfirmDiscard(): (onConfirm: () => void) => void {
  const t = useStrings();
  const common = useCommonStrings();
  const { confirm } = useDialogs();
  return (onConfirm) =>
    confirm({
      title: t('deleteDraft'),
      message: t('deleteWarning'),
      confirmLabel: common('delete'),
      onConfirm,
    });
}
