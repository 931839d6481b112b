import { chat, type ChatSummary } from '@expat/contract/chat';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { type LoadablePages, usePagedQuery } from '../../data';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Avatar, Card, EmptyState, ListRow, PagedList, Section } from '../../ui';
import { MemberRow } from '../profiles';
import { SelectionField } from './SelectionField';
import { useStrings } from './strings';

interface MatchSelectionProps {
  /** Set when the screen was opened from a chat, which skips the selection. */
  matchId: string | undefined;
  /** The venue or event of the invitation, if it is already chosen. It is shown above the list. */
  subject: ReactNode;
  /** `inviteeField` shows the selected match and reopens the list. */
  children: (matchId: string, inviteeField: ReactNode) => ReactNode;
}

/** Asks which match to invite, unless there is only one, then renders the next step. */
export function MatchSelection({ matchId, subject, children }: MatchSelectionProps): ReactNode {
  const t = useStrings();
  const chats = usePagedQuery(chat.listChats, {}, { offline: true, live: true });
  const [selectedChat, setSelectedChat] = useState(chats.data?.length === 1 ? chats.data[0] : undefined);

  if (matchId) return children(matchId, null);
  if (!selectedChat) return <MatchList chats={chats} subject={subject} onSelect={setSelectedChat} />;
  return children(
    selectedChat.matchId,
    <SelectionField label={t('invitee')} onChange={() => setSelectedChat(undefined)}>
      <MemberRow member={selectedChat.member} />
    </SelectionField>,
  );
}

interface MatchListProps {
  chats: LoadablePages<ChatSummary>;
  subject: ReactNode;
  onSelect: (summary: ChatSummary) => void;
}

function MatchList({ chats, subject, onSelect }: MatchListProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  return (
    <PagedList
      query={chats}
      keyOf={({ matchId }) => matchId}
      renderItem={(summary) => (
        <ListRow
          title={summary.member.displayName}
          leading={<Avatar member={summary.member} size={48} />}
          onPress={() => onSelect(summary)}
        />
      )}
      estimatedHeight={64}
      gap="none"
      header={
        <>
          {subject ? <Card>{subject}</Card> : null}
          <Section title={t('chooseMatch')} />
        </>
      }
      empty={
        <EmptyState
          icon={UsersRound}
          title={t('noMatches')}
          action={{
            label: common('findPeople'),
            onPress: () => navigation.popTo('Tabs', { screen: 'People' }),
          }}
        />
      }
    />
  );
}
