import { chat, type Message } from '@expat/contract/chat';
import type { Cache } from '../../data/queries/cache';
import { keyOf } from '../../data/queries/keys';
import type { Services } from '../../data/services';

/** Adds the next message to the cached history, ignores a repeated one, and refetches after a gap in `seq`. */
export function addToHistory(cache: Cache, message: Message): void {
  cache.updatePages(
    chat.listMessages,
    (messages, pageIndex) => {
      if (pageIndex > 0) return messages;
      const expectedSeq = (messages[0]?.seq ?? 0) + 1;
      if (message.seq > expectedSeq) cache.refresh(chat.listMessages);
      return message.seq === expectedSeq ? [message, ...messages] : messages;
    },
    { matchId: message.matchId },
  );
}

/** Applies a message that arrived on the socket. */
export async function receiveMessage(
  { cache, queryClient }: Pick<Services, 'cache' | 'queryClient'>,
  message: Message,
): Promise<void> {
  const filter = { queryKey: keyOf(chat.listMessages, { matchId: message.matchId }) };
  // A response in flight may predate the message and would overwrite it, so that request is repeated.
  const wasFetching = queryClient.isFetching(filter) > 0;
  if (wasFetching) await queryClient.cancelQueries(filter);
  addToHistory(cache, message);
  // Updating a query marks it as fresh, but a chat that is not open may have missed other changes.
  await queryClient.invalidateQueries({ ...filter, type: wasFetching ? 'all' : 'inactive' });
}
