import type { ReportTargetType } from '@expat/contract/labels/reports';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { type MenuItem, useDialogs } from '../../ui';

interface MenuItemBuilders {
  buildEditItem: (onPress: () => void) => MenuItem;
  /** The item asks for confirmation with `title` and `message`. */
  buildDeleteItem: (confirmation: { title: string; message?: string; onConfirm: () => void }) => MenuItem;
  buildReportItem: (targetType: ReportTargetType, targetId: string) => MenuItem;
}

/** The items shared by the menus of posts, comments, reviews, stories, guides and venues. */
export function useMenuItems(): MenuItemBuilders {
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  return {
    buildEditItem: (onPress) => ({ label: common('edit'), icon: Pencil, onPress }),
    buildDeleteItem: (confirmation) => ({
      label: common('delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => confirm({ ...confirmation, confirmLabel: common('delete') }),
    }),
    buildReportItem: (targetType, targetId) => ({
      label: common('report'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType, targetId }),
    }),
  };
}
