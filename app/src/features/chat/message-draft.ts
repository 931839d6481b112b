import { chat, type Message } from '@expat/contract/chat';
import { type PhraseId, phraseLabels } from '@expat/contract/labels/phrases';
import { useAtomValue } from 'jotai';
import { type Draft, type DraftKind, draftsAtom, type LocalMedia } from '../../data';
import type { Api } from '../../data/api';
import { addToHistory } from './history-cache';

export type OutgoingContent =
  | { kind: 'text'; text: string }
  | { kind: 'phrase'; phraseId: PhraseId }
  | { kind: 'image'; photo: LocalMedia };

/** Its slot is the match id. */
export type MessageDraft = Draft<OutgoingContent>;

function sendDraft(api: Api, { id, slot: matchId, content }: MessageDraft): Promise<Message> {
  switch (content.kind) {
    case 'text':
      return api.call(chat.sendText, { id, matchId, text: content.text });
    case 'phrase':
      return api.call(chat.sendPhrase, { id, matchId, phraseId: content.phraseId });
    case 'image':
      return api.call(chat.sendImage, { id, matchId, photoId: content.photo.id });
  }
}

/** A phrase is formatted in both languages. */
export function formatPlainText(content: Exclude<OutgoingContent, { kind: 'image' }>): string {
  if (content.kind === 'text') return content.text;
  const { en, zh } = phraseLabels[content.phraseId];
  return `${en}\n${zh}`;
}

export const messageDraftKind: DraftKind<OutgoingContent> = {
  name: 'message',
  label: { en: 'Message', zh: '消息' },
  summarise: (content) => (content.kind === 'image' ? '' : formatPlainText(content)),
  attachments: (content) => (content.kind === 'image' ? [content.photo] : []),
  send: async (api, draft, cache) => addToHistory(cache, await sendDraft(api, draft)),
  refreshes: [],
  openComposer: (navigation, { slot: matchId }) => navigation.navigate('Chat', { matchId }),
};

interface MessageDrafts {
  /** The text in the composer, which has never been submitted. */
  composerDraft: MessageDraft | undefined;
  /** Submitted messages that are queued or were rejected, oldest first. */
  unsentDrafts: MessageDraft[];
}

export function useMessageDrafts(matchId: string): MessageDrafts {
  const drafts = useAtomValue(draftsAtom).filter(
    (draft): draft is MessageDraft => draft.kind === messageDraftKind.name && draft.slot === matchId,
  );
  const isSubmitted = ({ state, failure }: MessageDraft): boolean => state === 'waiting' || failure !== null;
  return {
    composerDraft: drafts.find((draft) => !isSubmitted(draft)),
    unsentDrafts: drafts.filter(isSubmitted),
  };
}
