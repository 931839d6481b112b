import { useAtomValue } from 'jotai';
import { useEffect, useRef, useState } from 'react';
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
  /** Which of the slot's drafts to continue. Without it, the latest. */
  draftId?: string;
  /** What the content must meet to be submitted. */
  schema: z.ZodType<unknown, NoInfer<Content>>;
  /** The content to start from when the slot has no draft. */
  blank: NoInfer<Content>;
  sentText: string;
  /** Runs once the item is sent or waiting. Without it, the screen closes. */
  onSubmitted?: (outcome: 'sent' | 'waiting') => void;
}

export interface ComposerState {
  draftId: string;
  isResumed: boolean;
  /** Drops the draft and starts again from the blank content. */
  discard: () => void;
}

interface Composer<Content extends FieldValues> extends ComposerState {
  form: UseFormReturn<Content, unknown, unknown>;
  isSubmitting: boolean;
  submit: () => void;
}

/** A form that is saved as a draft at every change, and sent through the outbox. */
export function useComposer<Content extends FieldValues>(
  options: ComposerOptions<Content>,
): Composer<Content> {
  const { slot, blank } = options;
  const kind = options.kind.name;
  const t = useStrings();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const { outbox } = useServices();
  const candidates = useAtomValue(draftsAtom).filter(
    (draft) => draft.kind === kind && draft.slot === slot && draft.state === 'editing',
  );
  const [resumed, setResumed] = useState(
    candidates.find(({ id }) => id === options.draftId) ?? candidates.at(-1),
  );
  const [id] = useState(() => resumed?.id ?? newId());
  const form = useSchemaForm(options.schema, (resumed?.content ?? blank) as DefaultValues<Content>);
  const isInOutbox = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values: content }) {
          if (isInOutbox.current) return;
          const isUntouched = JSON.stringify(content) === JSON.stringify(blank);
          const saving = isUntouched ? outbox.discard(id) : outbox.save({ id, kind, slot, content });
          saving.catch((error: Error) => toast.error(errorText(error)));
        },
      }),
    [form, outbox, id, kind, slot, blank, errorText],
  );

  async function send(): Promise<void> {
    if (isInOutbox.current) return;
    isInOutbox.current = true;
    const outcome = await outbox
      .submit({ id, kind, slot, content: form.getValues() })
      .catch((error: Error) => {
        toast.error(errorText(error));
        return 'refused' as const;
      });
    isInOutbox.current = outcome !== 'refused';
    if (outcome === 'refused') return;

    if (outcome === 'sent') toast.success(options.sentText);
    else toast.info(t('savedForLater'));
    // They may have left during a long upload.
    if (!navigation.isFocused()) return;
    if (options.onSubmitted) options.onSubmitted(outcome);
    else navigation.goBack();
  }

  return {
    form,
    draftId: id,
    isResumed: resumed !== undefined,
    isSubmitting: form.formState.isSubmitting,
    submit: () => void form.handleSubmit(send)(),
    discard() {
      setResumed(undefined);
      form.reset(blank);
    },
  };
}
