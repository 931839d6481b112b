import type { ChatHeader } from '@expat/contract/chat';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Avatar, Column, Text } from '../../ui';
import { MeetupSuggestions } from '../meetups';
import { useStrings } from './strings';

interface ChatIntroProps {
  header: ChatHeader;
  hasSuggestions?: boolean;
}

/** What precedes the first message. */
export function ChatIntro({
  header: { matchId, member, matchedAt },
  hasSuggestions,
}: ChatIntroProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Column gap="xl">
      <Column align="center" gap="sm">
        <Avatar member={member} size={64} />
        <Text variant="detail" tone="muted" isCentred>
          {t('matchedOn', { name: member.displayName, date: format.date(matchedAt) })}
        </Text>
      </Column>
      {hasSuggestions && (
        <MeetupSuggestions
          matchId={matchId}
          onSelectVenue={(venueId) => navigation.navigate('ProposeMeetup', { matchId, venueId })}
        />
      )}
    </Column>
  );
}
