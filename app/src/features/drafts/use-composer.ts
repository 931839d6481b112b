import { useStore } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { type DraftKind, draftsAtom, newId, useServices } from '../../data';
import { useErrorText } from '../../i18n';
import { useNavigation } from '../../navigation';
import { toast, useSchemaForm } from '../../ui';
import { useStrings } from './strings';

interface ComposerOptions<Content extends FieldValues> {
  kind: DraftKind<Content>;
  slot: string;
  /** Which of the slot's drafts to resume. Defaults to the latest. */
  draftId?: string;
  /** Validates the content on submit. */
  schema: z.ZodType<unknown, NoInfer<Content>>;
  /** The initial content when the slot has no draft. Content equal to it is not stored. */
  blank: NoInfer<Content>;
  sentText: string;
  /** Runs once the item is sent or waiting. Without it, the screen closes. */
  onSubmitted?: (outcome: 'sent' | 'waiting') => void;
}

export interface ComposerState {
  draftId: string;
  isResumed: boolean;
  /** Resets the form to `blank`. An unsubmitted draft is deleted; a submitted one stays in the outbox. */
  discard: () => void;
}

interface Composer<Content extends FieldValues> extends ComposerState {
  form: UseFormReturn<Content, unknown, unknown>;
  isSubmitting: boolean;
  submit: () => void;
}

/** A form that is saved as a draft on every change and submitted through the outbox. */
export function useComposer<Content extends FieldValues>(
  options: ComposerOptions<Content>,
): Composer<Content> {
  const { slot, blank } = options;
  const kind = options.kind.name;
  const t = useStrings();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const store = useStore();
  const { outbox } = useServices();
  const [resumedDraft] = useState(() => {
    const candidates = store
      .get(draftsAtom)
      .filter((draft) => draft.kind === kind && draft.slot === slot && draft.state === 'editing');
    return candidates.find(({ id }) => id === options.draftId) ?? candidates.at(-1);
  });
  const initialContent = (resumedDraft?.content ?? blank) as DefaultValues<Content>;
  const form = useSchemaForm(options.schema, initialContent);
  const [draftId, setDraftId] = useState(() => resumedDraft?.id ?? newId());
  // Read by form callbacks that can run before the next render.
  const current = useRef({ id: draftId, savedJson: '', isSending: false }).current;
  current.savedJson ||= JSON.stringify(initialContent);

  const showError = (error: Error): void => toast.error(errorText(error));

  function startNextDraft(content: Content): void {
    current.id = newId();
    current.savedJson = JSON.stringify(content);
    setDraftId(current.id);
  }

  function saveDraft(): void {
    const json = JSON.stringify(form.getValues());
    // The form also notifies of validation and submit state, which must not clear a draft's failure.
    if (current.isSending || json === current.savedJson) return;
    current.savedJson = json;
    if (json === JSON.stringify(blank)) outbox.discard(current.id).catch(showError);
    else outbox.save({ id: current.id, kind, slot, content: JSON.parse(json) }).catch(showError);
  }

  const onFormChange = useEffectEvent(saveDraft);
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => onFormChange() }), [form]);

  async function sendDraft(): Promise<void> {
    if (current.isSending) return;
    current.isSending = true;
    current.savedJson = JSON.stringify(form.getValues());
    // A copy, because the form mutates its values in place.
    const content = JSON.parse(current.savedJson) as Content;
    const outcome = await outbox.submit({ id: current.id, kind, slot, content }).catch(showError);

    if (outcome !== 'sent' && outcome !== 'waiting') {
      current.isSending = false;
      saveDraft();
      if (outcome === 'refused' && !navigation.isFocused()) toast.error(t('refusedCount', { count: 1 }));
      return;
    }

    if (outcome === 'sent') toast.success(options.sentText);
    else toast.info(t('savedForLater'));
    if (options.onSubmitted) {
      // The screen may stay open, and what is typed next must not replace the submitted item.
      current.isSending = false;
      startNextDraft(content);
    }
    // The author may have left the screen during a long upload.
    if (!navigation.isFocused()) return;
    if (options.onSubmitted) options.onSubmitted(outcome);
    else navigation.goBack();
  }

  return {
    form,
    draftId,
    isResumed: resumedDraft?.id === draftId,
    isSubmitting: form.formState.isSubmitting,
    submit: () => void form.handleSubmit(sendDraft)(),
    discard() {
      outbox.discard(current.id).catch(showError);
      startNextDraft(blank);
      form.reset(blank);
    },
  };
}
