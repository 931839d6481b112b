import type { Match } from '@expat/contract/matching';
import { atom } from 'jotai';

/** Matches made in this session. One may be listed twice: from the like's response and from the socket. */
export const newMatchesAtom = atom<Match[]>([]);

// The store outlives the session, and the next account must not see these.
newMatchesAtom.onMount = (setMatches) => () => setMatches([]);
