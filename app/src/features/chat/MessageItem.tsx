import type { Message } from '@expat/contract/chat';
import type { MemberSummary } from '@expat/contract/profiles';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, space } from '../../ui';
import { EventInviteCard, ProposalCard } from '../meetups';
import { BubbleColumn } from './Bubble';
import { MessageBubble } from './MessageBubble';
import { useStrings } from './strings';

interface MessageItemProps {
  message: Message;
  otherMember: MemberSummary;
}

/** Memoised, because the list renders again at each keystroke in the composer. */
export const MessageItem = memo(function MessageItem({ message, otherMember }: MessageItemProps): ReactNode {
  const t = useStrings();
  const { content } = message;
  const isOwn = message.senderId !== otherMember.id;

  switch (content.kind) {
    case 'meetProposal':
      return (
        <View style={styles.card}>
          <ProposalCard proposal={content.proposal} member={otherMember} />
        </View>
      );
    case 'eventInvite':
      return (
        <View style={styles.card}>
          <EventInviteCard invite={content.invite} member={otherMember} />
        </View>
      );
    case 'hidden':
      return (
        <BubbleColumn isOwn={isOwn}>
          <Text variant="detail" tone="muted">
            {t('hiddenPreview')}
          </Text>
        </BubbleColumn>
      );
    default:
      return <MessageBubble message={message} content={content} isOwn={isOwn} />;
  }
});

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
