import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { defineStrings } from '../i18n';
import type { TabName } from '../navigation/routes';
import { FontScaleLimit, Icon, space, Text, themedStyles, Touchable } from '../ui';
import { features } from './features';

const useStrings = defineStrings('tabs', {
  Discover: { en: 'Discover', zh: '发现' },
  People: { en: 'People', zh: '遇见' },
  Events: { en: 'Events', zh: '活动' },
  Feed: { en: 'Feed', zh: '动态' },
  Chats: { en: 'Chats', zh: '消息' },
});

const icons = {
  Discover: Compass,
  People: UsersRound,
  Events: Ticket,
  Feed: Newspaper,
  Chats: MessageCircle,
};

// React Native maps `tab` to no iOS trait, so VoiceOver would read the tabs as plain text.
const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';

function TabButton({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const t = useStrings();
  const tone = isSelected ? 'brand' : 'muted';
  const Badge = features.find(({ tabBadges }) => tabBadges?.[name])?.tabBadges?.[name];
  return (
    <Touchable label={null} role={tabRole} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon shape={icons[name]} size={24} tone={tone} />
      <Text tone={tone} isStrong={isSelected} numberOfLines={1} style={styles.label}>
        {t(name)}
      </Text>
      <View style={styles.badge}>{Badge && <Badge />}</View>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <FontScaleLimit limit="chrome">
      <View>
        {features.map(({ AboveTabs }, index) => AboveTabs && <AboveTabs key={index} />)}
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {state.routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              name={name as TabName}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </View>
    </FontScaleLimit>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  label: { fontSize: 11, lineHeight: 16 },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: space.xs },
}));
