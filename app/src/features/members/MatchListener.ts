import { members } from '@expat/contract/members';
import { useServices, useSocketEvent } from '../../data';

/** Keeps the Message action right on cached profiles, also while their screen is closed. */
export function MatchListener(): null {
  const { cache } = useServices();
  useSocketEvent('matchCreated', () => cache.refresh(members.getMember));
  useSocketEvent('matchEnded', () => cache.refresh(members.getMember));
  return null;
}
