import type { Message } from '@expat/contract/chat';
import type { MessageDraft } from './message-draft';

export type TimelineEntry = { key: string } & (
  | { type: 'unsent'; draft: MessageDraft }
  | { type: 'message'; message: Message }
  | { type: 'daySeparator'; instant: string }
);

function formatLocalDay({ createdAt }: Message): string {
  return new Date(createdAt).toDateString();
}

/** Builds the rows of the inverted list, newest first. `messages` is newest first, `unsentDrafts` oldest first. */
export function buildTimeline(messages: Message[], unsentDrafts: MessageDraft[]): TimelineEntry[] {
  // A message can arrive on the socket before its request completes and its draft is removed.
  const unsentEntries = unsentDrafts
    .filter((draft) => !messages.some(({ id }) => id === draft.id))
    .map((draft): TimelineEntry => ({ key: draft.id, type: 'unsent', draft }))
    .reverse();

  const historyEntries = messages.flatMap((message, index): TimelineEntry[] => {
    const entry: TimelineEntry = { key: message.id, type: 'message', message };
    const olderMessage = messages[index + 1];
    const day = formatLocalDay(message);
    if (olderMessage && formatLocalDay(olderMessage) === day) return [entry];
    return [entry, { key: day, type: 'daySeparator', instant: message.createdAt }];
  });

  return [...unsentEntries, ...historyEntries];
}
