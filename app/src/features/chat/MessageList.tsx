import type { ChatHeader, Message } from '@expat/contract/chat';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import type { LoadablePages } from '../../data';
import { useCommonStrings, useFormat } from '../../i18n';
import { Column, gutter, Scroll, space, StaleNotice, Text, usePalette } from '../../ui';
import { FeedbackPrompts } from '../meetups';
import { ChatIntro } from './ChatIntro';
import { useMessageDrafts } from './message-draft';
import { MessageItem } from './MessageItem';
import { buildTimeline, type TimelineEntry } from './timeline';
import { UnsentMessage } from './UnsentMessage';

interface MessageListProps {
  header: ChatHeader;
  history: LoadablePages<Message>;
}

// A new message scrolls into view only if the reader is already near the end.
const scrollAnchoring = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** An inverted list, so the newest message stays above the composer when the keyboard resizes the screen. */
export function MessageList({ header, history }: MessageListProps): ReactNode {
  const common = useCommonStrings();
  const format = useFormat();
  const { muted } = usePalette();
  const list = useRef<FlatList<TimelineEntry>>(null);
  const { unsentDrafts } = useMessageDrafts(header.matchId);
  const entries = buildTimeline(history.data ?? [], unsentDrafts);

  const lastSubmittedId = unsentDrafts.at(-1)?.id;
  useEffect(() => {
    if (lastSubmittedId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastSubmittedId]);

  function renderEntry({ item: entry }: { item: TimelineEntry }): ReactElement {
    switch (entry.type) {
      case 'unsent':
        return <UnsentMessage draft={entry.draft} />;
      case 'message':
        return <MessageItem message={entry.message} otherMember={header.member} />;
      case 'daySeparator':
        return (
          <Text variant="detail" tone="muted" role="heading" isCentred style={styles.daySeparator}>
            {format.day(entry.instant)}
          </Text>
        );
    }
  }

  if (entries.length === 0) {
    return (
      <Scroll>
        <ChatIntro header={header} hasSuggestions />
      </Scroll>
    );
  }

  return (
    <FlatList
      ref={list}
      testID="message-list"
      inverted
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={20}
      onEndReached={history.loadMore}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={scrollAnchoring}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="sm" style={styles.notices}>
          <FeedbackPrompts matchId={header.matchId} />
          <StaleNotice query={history} />
        </Column>
      }
      ListFooterComponent={
        history.hasMore ? (
          <ActivityIndicator
            accessibilityLabel={common('loading')}
            animating={!history.error}
            color={muted}
          />
        ) : (
          <ChatIntro header={header} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter, paddingVertical: space.sm },
  daySeparator: { paddingTop: space.lg, paddingBottom: space.sm },
  notices: { paddingTop: space.xs },
});
