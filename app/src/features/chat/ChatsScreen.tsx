import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { EmptyState, PagedList, Screen } from '../../ui';
import { PlansButton } from '../meetups';
import { ChatRow } from './ChatRow';
import { NewMatches } from './NewMatches';
import { useChats } from './queries';
import { useStrings } from './strings';

// Further new matches stay in the list as rows.
const maxRailLength = 12;

export function ChatsScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const chats = useChats();
  const newMatches = chats.data?.filter(({ lastMessage }) => !lastMessage).slice(0, maxRailLength) ?? [];
  const hasNewMatches = newMatches.length > 0;

  const emptyState = hasNewMatches ? (
    <EmptyState icon={MessageCircle} title={t('noConversations')} />
  ) : (
    <EmptyState
      icon={MessageCircle}
      title={t('noMatches')}
      detail={t('noMatchesDetail')}
      action={{
        label: common('findPeople'),
        onPress: () => navigation.navigate('Tabs', { screen: 'People' }),
      }}
    />
  );

  return (
    <Screen title={t('title')} actions={<PlansButton />}>
      <PagedList
        query={{ ...chats, data: chats.data?.filter((summary) => !newMatches.includes(summary)) }}
        keyOf={({ matchId }) => matchId}
        renderItem={(summary) => <ChatRow summary={summary} />}
        estimatedHeight={76}
        gap="none"
        header={hasNewMatches && <NewMatches chats={newMatches} />}
        empty={emptyState}
      />
    </Screen>
  );
}
