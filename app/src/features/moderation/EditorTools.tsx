import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation';
import { ShortcutGrid } from '../../ui';
import { useStrings } from './strings';

const editorTools = [
  { label: 'events', icon: Ticket, route: 'ManageEvents' },
  { label: 'guides', icon: BookOpen, route: 'MyGuides' },
  { label: 'venues', icon: MapPin, route: 'VenueQueue' },
  { label: 'members', icon: UsersRound, route: 'MemberSearch' },
  { label: 'payouts', icon: Wallet, route: 'Payouts' },
  { label: 'refunds', icon: Undo2, route: 'OwedRefunds' },
  { label: 'actionLog', icon: ScrollText, route: 'ActionLog' },
] as const;

export function EditorTools(): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const shortcuts = editorTools.map(({ label, icon, route }) => ({
    label: t(label),
    icon,
    onPress: () => navigation.navigate(route),
  }));
  return <ShortcutGrid shortcuts={shortcuts} />;
}
