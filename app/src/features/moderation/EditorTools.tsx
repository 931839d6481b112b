import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { ShortcutGrid } from '../../ui';
import { useStrings } from './strings';

export function EditorTools(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const editorTools = [
    { label: common('events'), icon: Ticket, route: 'ManageEvents' },
    { label: t('guides'), icon: BookOpen, route: 'MyGuides' },
    { label: t('venues'), icon: MapPin, route: 'VenueQueue' },
    { label: t('members'), icon: UsersRound, route: 'MemberSearch' },
    { label: t('payouts'), icon: Wallet, route: 'Payouts' },
    { label: t('refunds'), icon: Undo2, route: 'OwedRefunds' },
    { label: t('actionLog'), icon: ScrollText, route: 'ActionLog' },
  ] as const;
  const shortcuts = editorTools.map(({ label, icon, route }) => ({
    label,
    icon,
    onPress: () => navigation.navigate(route),
  }));
  return <ShortcutGrid shortcuts={shortcuts} />;
}
