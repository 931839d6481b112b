import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { toFailure } from '../../data';
import { type ScreenProps, useNavigation } from '../../navigation';
import { Column, EmptyState, Loaded, radius, Screen, Skeleton } from '../../ui';
import { PinnedMeetup } from '../meetups';
import { ChatMenuButton } from './ChatMenuButton';
import { ChatTitle } from './ChatTitle';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useHistory } from './queries';
import { useStrings } from './strings';
import { useMarkRead } from './use-mark-read';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  // Navigation reuses the screen for another match. The key resets the composer and the scroll position.
  return <Conversation key={route.params.matchId} matchId={route.params.matchId} />;
}

function Conversation({ matchId }: { matchId: string }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const history = useHistory(matchId);
  const { header } = history;
  useMarkRead(matchId, history.data);

  const openChatsTab = (): void => navigation.popTo('Tabs', { screen: 'Chats' });

  if (toFailure(history.error).code === 'not_found') {
    return (
      <Screen>
        <EmptyState
          icon={MessageCircleOff}
          title={t('chatClosed')}
          action={{ label: t('backToChats'), onPress: openChatsTab }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={header && <ChatTitle header={header} />}
      actions={header && <ChatMenuButton header={header} onClosed={openChatsTab} />}
    >
      <Loaded query={{ ...history, data: header }} skeleton={<HistorySkeleton />}>
        {(loadedHeader) => (
          <>
            <PinnedMeetup matchId={matchId} />
            <MessageList header={loadedHeader} history={history} />
            <Composer matchId={matchId} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function HistorySkeleton(): ReactNode {
  return (['60%', '45%', '72%', '55%'] as const).map((width, index) => (
    <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
      <Skeleton width={width} height={44} borderRadius={radius.card} />
    </Column>
  ));
}
