import type { Endpoint } from '@expat/contract/core/endpoint';
import type { Bilingual } from '@expat/contract/core/fields';
import type { Navigation } from '../../navigation/routes';
import type { Api } from '../api';
import type { Failure } from '../api-error';
import type { LocalMedia } from '../local-media';
import type { Cache } from '../queries/cache';

/** Stored on the phone as JSON and never thrown away, so a change to its shape needs a storage migration. */
export interface Draft<Content = unknown> {
  /** Also the client-made id of what it becomes, which makes sending it twice harmless. */
  id: string;
  kind: string;
  /** What is being written within the kind, such as the reviewed venue's id. A slot's items go in order. */
  slot: string;
  content: Content;
  attachments: LocalMedia[];
  state: 'editing' | 'waiting';
  /** Why the last attempt to send it failed. */
  failure: Failure | null;
  changedAt: number;
}

/** What the outbox and the Drafts screen need to know about one composer. */
export interface DraftKind<Content> {
  name: string;
  label: Bilingual;
  /** Shown when a retry succeeds. A kind without it is sent silently. */
  sentText?: Bilingual;
  /** A line that tells this draft from others. Empty when nothing has been written. */
  summarise(content: Content): string;
  attachments(content: Content): LocalMedia[];
  /** Runs once the attachments are on the server. */
  send(api: Api, draft: Draft<Content>, cache: Cache): Promise<unknown>;
  refreshes: Endpoint[];
  openComposer(navigation: Navigation, draft: Draft<Content>): void;
}

export type AnyDraftKind = DraftKind<unknown>;

/** Whether the server permanently refused `draft`, which made it editable again. */
export function isRefused({ state, failure }: Draft): boolean {
  return state === 'editing' && failure !== null;
}
