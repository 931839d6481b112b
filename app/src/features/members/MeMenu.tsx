import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileClock from 'lucide-react-native/icons/file-clock';
import Images from 'lucide-react-native/icons/images';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plane from 'lucide-react-native/icons/plane';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { draftsAtom, useAccount } from '../../data';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { CountBadge, ListRow, RowGroup, ShortcutGrid } from '../../ui';
import { ModerationRow } from '../moderation';
import { useUnreadNotificationCount } from '../notifications';
import { useStrings } from './strings';
import { UnreadBadge } from './UnreadBadge';

export function MeMenu(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { id: memberId, role, isExpert } = useAccount();
  const hasUnread = useUnreadNotificationCount() > 0;
  const draftCount = useAtomValue(draftsAtom).length;
  const isEditor = role === 'editor';

  const shortcuts = [
    { label: t('plans'), icon: Ticket, onPress: () => navigation.navigate('Plans') },
    { label: t('savedVenues'), icon: Bookmark, onPress: () => navigation.navigate('SavedVenues') },
    { label: t('trips'), icon: Plane, onPress: () => navigation.navigate('Trips') },
    { label: common('wallet'), icon: Wallet, onPress: () => navigation.navigate('Wallet') },
    {
      label: common('reviews'),
      icon: Star,
      onPress: () => navigation.navigate('MemberReviews', { memberId }),
    },
    { label: common('posts'), icon: Images, onPress: () => navigation.navigate('MemberPosts', { memberId }) },
    {
      label: common('stories'),
      icon: BookOpen,
      onPress: () => navigation.navigate('MemberStories', { memberId }),
    },
    { label: common('leaderboard'), icon: Trophy, onPress: () => navigation.navigate('Leaderboard') },
  ];

  return (
    <>
      <ShortcutGrid shortcuts={shortcuts} />
      <RowGroup>
        <ListRow
          title={t('inbox')}
          icon={Bell}
          trailing={hasUnread ? <UnreadBadge /> : undefined}
          onPress={() => navigation.navigate('Inbox')}
        />
        <ListRow
          title={t('drafts')}
          icon={FileClock}
          trailing={
            draftCount > 0 ? (
              <CountBadge count={draftCount} label={t('draftCount', { count: draftCount })} />
            ) : undefined
          }
          onPress={() => navigation.navigate('Drafts')}
        />
        {isEditor && <ModerationRow />}
        {(isExpert || isEditor) && (
          <ListRow title={t('myGuides')} icon={MapPinned} onPress={() => navigation.navigate('MyGuides')} />
        )}
        <ListRow title={t('settings')} icon={Settings} onPress={() => navigation.navigate('Settings')} />
      </RowGroup>
    </>
  );
}
