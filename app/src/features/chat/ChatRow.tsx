import type { ChatSummary } from '@expat/contract/chat';
import { phraseLabels } from '@expat/contract/labels/phrases';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Avatar, Column, Icon, Row, space, Text, Touchable, useIsLargeText } from '../../ui';
import { useMessageDrafts } from './message-draft';
import { useStrings } from './strings';
import { UnreadBadge } from './UnreadBadge';

function usePreviewText({ matchId, member, lastMessage, unreadCount }: ChatSummary): string {
  const t = useStrings();
  const locale = useLocale();
  const draftContent = useMessageDrafts(matchId).composerDraft?.content;

  function formatContent({ kind, excerpt, phraseId }: NonNullable<typeof lastMessage>): string {
    if (kind !== 'text' && kind !== 'phrase') return t(`${kind}Preview`);
    return phraseId ? phraseLabels[phraseId][locale] : (excerpt ?? '');
  }

  if (draftContent?.kind === 'text' && unreadCount === 0)
    return t('draftPreview', { preview: draftContent.text });
  if (!lastMessage) return t('sayHello');
  const preview = formatContent(lastMessage);
  return lastMessage.senderId === member.id || lastMessage.kind === 'hidden'
    ? preview
    : t('ownPreview', { preview });
}

export function ChatRow({ summary }: { summary: ChatSummary }): ReactNode {
  const { matchId, member, kind, matchedAt, lastMessage, unreadCount } = summary;
  const format = useFormat();
  const navigation = useNavigation();
  const previewText = usePreviewText(summary);
  const isLargeText = useIsLargeText();

  return (
    <Touchable label={null} onPress={() => navigation.navigate('Chat', { matchId })} style={styles.row}>
      <Avatar member={member} size={56} />
      <Column isFlexible gap="xs">
        <Row wraps={isLargeText}>
          <Row isFlexible={!isLargeText} wraps={isLargeText} gap="xs">
            <Text variant="title" numberOfLines={1}>
              {member.displayName}
            </Text>
            {kind === 'dating' && <Icon shape={Heart} size={13} tone="plum" isFilled />}
          </Row>
          <Text variant="detail" tone="muted">
            {format.ago(lastMessage?.createdAt ?? matchedAt)}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text tone={unreadCount > 0 ? 'ink' : 'muted'} numberOfLines={1}>
            {previewText.replace(/\s+/g, ' ')}
          </Text>
          <UnreadBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
});
