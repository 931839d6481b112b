import { type Decision, matching, type StackCard } from '@expat/contract/matching';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { type Loadable, toFailure, useAction, useServices } from '../../../data';
import { useErrorText } from '../../../i18n';
import { toast } from '../../../ui';
import { newMatchesAtom } from '../new-matches';

export type StackQuery = Loadable<{ cards: StackCard[] }>;

interface CardStackState {
  /** The undecided cards, top first. */
  cards: StackCard[];
  isLoadingMore: boolean;
  recordDecision: (card: StackCard, value: Decision) => void;
  /** Shows the last card again, if it was passed. */
  undoPass: (() => void) | undefined;
}

const refillThreshold = 3;

export function useCardStack(query: StackQuery): CardStackState {
  const { cache } = useServices();
  const errorText = useErrorText();
  const setNewMatches = useSetAtom(newMatchesAtom);
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const [refillCount, setRefillCount] = useState(0);
  const [lastPass, setLastPass] = useState<{ card: StackCard; isUndone: boolean }>();
  const [topId, setTopId] = useState<string>();

  const undoneCard = lastPass?.isUndone ? lastPass.card : undefined;
  const fetchedCards = (query.data?.cards ?? []).filter(
    ({ profile }) => !pendingIds.includes(profile.id) && profile.id !== undoneCard?.profile.id,
  );
  // A refetch may rank differently, and must not replace the card that the member is reading.
  const topCard = fetchedCards.find(({ profile }) => profile.id === topId) ?? fetchedCards[0];
  if (topCard?.profile.id !== topId) setTopId(topCard?.profile.id);

  function removeCard(memberId: string): void {
    const omitCard = <Data extends { cards: StackCard[] }>(data: Data): Data => ({
      ...data,
      cards: data.cards.filter(({ profile }) => profile.id !== memberId),
    });
    cache.update(matching.getStack, omitCard);
    cache.update(matching.getMetTonight, omitCard);
    if (fetchedCards.length > refillThreshold) return;

    setRefillCount((count) => count + 1);
    void query.reload().finally(() => setRefillCount((count) => count - 1));
  }

  const clearPending = (memberId: string): void =>
    setPendingIds((ids) => ids.filter((id) => id !== memberId));

  const decision = useAction(matching.recordDecision, {
    onSuccess({ match }, { memberId }) {
      removeCard(memberId);
      clearPending(memberId);
      if (match) setNewMatches((matches) => [...matches, match]);
    },
    onError(error, { memberId }) {
      // not_found follows a deletion or a block, and a block must stay silent.
      if (toFailure(error).code === 'not_found') removeCard(memberId);
      else toast.error(errorText(error));
      clearPending(memberId);
    },
  });

  return {
    cards: [...new Set([undoneCard, topCard, ...fetchedCards])].filter((card) => card !== undefined),
    isLoadingMore: pendingIds.length > 0 || refillCount > 0,
    recordDecision(card, value) {
      setPendingIds((ids) => [...ids, card.profile.id]);
      setLastPass(value === 'pass' ? { card, isUndone: false } : undefined);
      decision.run({ memberId: card.profile.id, value });
    },
    // Unavailable until the pass is stored, since it could otherwise overwrite a like sent after it.
    undoPass:
      lastPass?.isUndone === false && !pendingIds.includes(lastPass.card.profile.id)
        ? () => setLastPass({ ...lastPass, isUndone: true })
        : undefined,
  };
}
