import { useState } from 'react';
import { newId, useServices } from '../../data';
import { useErrorText } from '../../i18n';
import { toast } from '../../ui';
import { usePushPermission } from '../notifications';
import { messageDraftKind, type OutgoingContent, useMessageDrafts } from './message-draft';

interface MessageComposer {
  text: string;
  setText: (text: string) => void;
  submitText: () => void;
  /** Sends a phrase or a photo, and leaves the typed text in place. */
  submitContent: (content: OutgoingContent) => void;
}

/** Saves the typed text as a draft. Unlike `useComposer`, it clears at once and does not wait for the server. */
export function useMessageComposer(matchId: string): MessageComposer {
  const errorText = useErrorText();
  const { outbox } = useServices();
  const { requestPermission } = usePushPermission();
  const { composerDraft } = useMessageDrafts(matchId);
  const [draftId, setDraftId] = useState(() => composerDraft?.id ?? newId());
  const [text, setText] = useState(composerDraft?.content.kind === 'text' ? composerDraft.content.text : '');
  const destination = { kind: messageDraftKind.name, slot: matchId };

  const showError = (error: Error): void => toast.error(errorText(error));

  function submitDraft(id: string, content: OutgoingContent): void {
    outbox.submit({ ...destination, id, content }).catch(showError);
    requestPermission();
  }

  return {
    text,
    setText(newText) {
      setText(newText);
      const content: OutgoingContent = { kind: 'text', text: newText };
      const write = newText.trim()
        ? outbox.save({ ...destination, id: draftId, content })
        : outbox.discard(draftId);
      write.catch(showError);
    },
    submitText() {
      submitDraft(draftId, { kind: 'text', text: text.trim() });
      setDraftId(newId());
      setText('');
    },
    submitContent: (content) => submitDraft(newId(), content),
  };
}
