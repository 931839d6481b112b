import { type NotificationCategory, notificationTemplates } from '@expat/contract/labels/notifications';
import { formatNotification, type Notification } from '@expat/contract/notifications';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useLocale } from '../../i18n';
import {
  type Accent,
  Avatar,
  Icon,
  type IconShape,
  ListRow,
  radius,
  themedStyles,
  tintOf,
  usePalette,
} from '../../ui';
import { useStrings } from './strings';
import { useOpenLink } from './use-open-link';

const avatarSize = 44;

const categoryIcons: Record<NotificationCategory, { shape: IconShape; tone: Accent | 'muted' }> = {
  matches: { shape: UsersRound, tone: 'plum' },
  messages: { shape: MessageCircle, tone: 'jade' },
  meetups: { shape: MapPin, tone: 'jade' },
  eventReminders: { shape: AlarmClock, tone: 'brand' },
  eventUpdates: { shape: Ticket, tone: 'brand' },
  tips: { shape: Gift, tone: 'gold' },
  payments: { shape: Wallet, tone: 'gold' },
  social: { shape: UsersRound, tone: 'jade' },
  moderation: { shape: ShieldCheck, tone: 'muted' },
};

function CategoryIcon({ category }: { category: NotificationCategory }): ReactNode {
  const { shape, tone } = categoryIcons[category];
  return (
    <View style={[useStyles().icon, { backgroundColor: usePalette()[tintOf(tone)] }]}>
      <Icon shape={shape} tone={tone} />
    </View>
  );
}

export function NotificationRow({
  notification,
  isNew,
}: {
  notification: Notification;
  isNew: boolean;
}): ReactNode {
  const styles = useStyles();
  const t = useStrings();
  const locale = useLocale();
  const format = useFormat();
  const openLink = useOpenLink();
  const { kind, actor, linkPath, createdAt } = notification;

  return (
    <ListRow
      title={formatNotification(notification, locale, format.money)}
      detail={format.ago(createdAt)}
      leading={
        actor ? (
          <Avatar member={actor} size={avatarSize} />
        ) : (
          <CategoryIcon category={notificationTemplates[kind].category} />
        )
      }
      trailing={isNew && <View accessible role="img" aria-label={t('unread')} style={styles.unreadDot} />}
      onPress={linkPath ? () => openLink(linkPath) : undefined}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  icon: {
    width: avatarSize,
    height: avatarSize,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unreadDot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: palette.brand },
}));
