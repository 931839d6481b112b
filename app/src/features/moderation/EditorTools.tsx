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
import { RowGroup, ShortcutGrid } from '../../ui';
import { QueueRow } from './QueueRow';
import { useStrings } from './strings';
import { useQueueCounts } from './use-queue-counts';

export function EditorTools(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const counts = useQueueCounts();
  const editorTools = [
    { label: common('events'), icon: Ticket, route: 'ManageEvents' },
    { label: t('guides'), icon: BookOpen, route: 'MyGuides' },
    { label: t('members'), icon: UsersRound, route: 'MemberSearch' },
    { label: t('actionLog'), icon: ScrollText, route: 'ActionLog' },
  ] as const;
  const shortcuts = editorTools.map(({ label, icon, route }) => ({
    label,
    icon,
    onPress: () => navigation.navigate(route),
  }));
  const queues = [
    { title: t('venues'), icon: MapPin, route: 'VenueQueue', count: counts.unverifiedVenues },
    { title: t('payouts'), icon: Wallet, route: 'Payouts', count: counts.waitingPayouts },
    { title: t('refunds'), icon: Undo2, route: 'OwedRefunds', count: counts.failedRefunds },
  ] as const;

  return (
    <>
      <ShortcutGrid shortcuts={shortcuts} />
      <RowGroup>
        {queues.map(({ route, ...row }) => (
          <QueueRow key={route} {...row} onPress={() => navigation.navigate(route)} />
        ))}
      </RowGroup>
    </>
  );
}
