import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { defineStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/routes';
import { useDialogs } from '../overlays/DialogHost';

const useStrings = defineStrings('confirmLeave', {
  question: { en: 'Discard your changes?', zh: '放弃未保存的修改？' },
  discard: { en: 'Discard', zh: '放弃' },
  keepEditing: { en: 'Keep editing', zh: '继续编辑' },
});

/** Asks before a screen with unsaved changes closes. Call the returned function after saving, then navigate. */
export function useConfirmLeave(hasUnsavedChanges: boolean): () => void {
  const t = useStrings();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeaveAllowed.current) return leaveScreen();
    confirm({
      title: t('question'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      onConfirm: leaveScreen,
    });
  });

  return function allowLeave() {
    isLeaveAllowed.current = true;
  };
}
