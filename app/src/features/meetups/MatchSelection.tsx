import { chat, type ChatSummary } from '@expat/contract/chat';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data';
import { useNavigation } from '../../navigation';
import { Avatar, EmptyState, ListRow, PagedList, Section } from '../../ui';
import { MemberRow } from '../profiles';
import { SelectionField } from './SelectionField';
import { useStrings } from './strings';

interface MatchSelectionProps {
  /** Set when the screen was opened from a chat, which skips the selection. */
  matchId: string | undefined;
  /** `inviteeField` shows the selected match and reopens the list. */
  children: (matchId: string, inviteeField: ReactNode) => ReactNode;
}

/** Asks which match to invite, then renders the next step. */
export function MatchSelection({ matchId, children }: MatchSelectionProps): ReactNode {
  const t = useStrings();
  const [selectedChat, setSelectedChat] = useState<ChatSummary | null>(null);

  if (matchId) return children(matchId, null);
  if (!selectedChat) return <MatchList onSelect={setSelectedChat} />;
  return children(
    selectedChat.matchId,
    <SelectionField label={t('invitee')} onChange={() => setSelectedChat(null)}>
      <MemberRow member={selectedChat.member} />
    </SelectionField>,
  );
}

function MatchList({ onSelect }: { onSelect: (summary: ChatSummary) => void }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <PagedList
      query={usePagedQuery(chat.listChats, {}, { offline: true, live: true })}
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
      header={<Section title={t('chooseMatch')} />}
      empty={
        <EmptyState
          icon={UsersRound}
          title={t('noMatches')}
          action={{ label: t('findPeople'), onPress: () => navigation.popTo('Tabs', { screen: 'People' }) }}
        />
      }
    />
  );
}
