import { chat, type ChatSummary, type Message } from '@expat/contract/chat';
import type { Page } from '@expat/contract/core/paging';
import type { InfiniteData } from '@tanstack/react-query';
import type { Cache } from '../../data/queries/cache';
import { keyOf, optionsFor } from '../../data/queries/keys';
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

/** Fetches and stores the history of a chat, unless the cache already has its last message. */
export function prefetchHistory(
  { api, queryClient }: Pick<Services, 'api' | 'queryClient'>,
  { matchId, lastMessage }: ChatSummary,
): void {
  const queryKey = keyOf(chat.listMessages, { matchId });
  const cachedPage = queryClient.getQueryData<InfiniteData<Page<Message>>>(queryKey)?.pages[0];
  if (cachedPage && (cachedPage.items[0]?.seq ?? 0) >= (lastMessage?.seq ?? 0)) return;

  void queryClient.prefetchInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.call(chat.listMessages, { matchId, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Message>) => page.next,
    staleTime: 0,
    ...optionsFor({ offline: true, live: true }),
  });
}
