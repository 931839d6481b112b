import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation';
import { Card, Icon, space, Text, Touchable } from '../../ui';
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
  return (
    <Card isBare style={styles.grid}>
      {editorTools.map(({ label, icon, route }) => (
        <Touchable
          key={route}
          label={t(label)}
          onPress={() => navigation.navigate(route)}
          style={styles.tool}
        >
          <Icon shape={icon} size={24} />
          <Text variant="detail" isCentred>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.sm, marginBottom: space.md },
  tool: {
    width: '25%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
});
