import { moderation, type QueueCounts } from '@expat/contract/moderation';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useApiQuery, useServices } from '../../data';

const pollIntervalMs = 30_000;
const emptyCounts: QueueCounts = { openCases: 0, unverifiedVenues: 0, waitingPayouts: 0, failedRefunds: 0 };

/** Refetches on focus, because the editor returns from the screens that shorten the queues. */
export function useQueueCounts(): QueueCounts {
  const { cache } = useServices();
  const pollMs = useIsFocused() ? pollIntervalMs : undefined;
  useFocusEffect(useCallback(() => cache.refresh(moderation.countQueues), [cache]));
  return useApiQuery(moderation.countQueues, {}, { pollMs }).data ?? emptyCounts;
}
