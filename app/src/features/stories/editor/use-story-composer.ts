import { pointValues } from '@expat/contract/points';
import { publishedTitle, storyContent } from '@expat/contract/stories';
import { sanitiseBody } from '@expat/contract/story-body/sanitise';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { useCommonStrings, useErrorText } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { useComposer } from '../../drafts';
import { type StoryDraft, storyDraftKind } from '../story-draft';
import { useStrings } from '../strings';

type StoryComposer = ReturnType<typeof useComposer<StoryDraft>> & { submitStory: (publish: boolean) => void };

function useDraftSchema(publish: boolean): z.ZodType<unknown, StoryDraft> {
  const t = useStrings();
  const errorText = useErrorText();
  const fields = z
    .object({ title: publish ? publishedTitle : storyContent.shape.title, bodyHtml: z.string() })
    .superRefine(({ title, bodyHtml }, context) => {
      const { blocks, errorCode } = sanitiseBody(bodyHtml);
      // A title alone is enough for a draft.
      const isMissing = blocks.length === 0 && (publish || !title);
      if (!errorCode && !isMissing) return;
      const message = errorCode ? errorText({ code: errorCode }) : t('bodyRequired');
      context.addIssue({ code: 'custom', path: ['bodyHtml'], message });
    });
  return z.preprocess((draft: StoryDraft) => draft, fields);
}

/** `savedContent` is the story as the server has it; its `publish` tells whether it is already published. */
export function useStoryComposer(savedContent: StoryDraft, draftId: string | undefined): StoryComposer {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const [submission, setSubmission] = useState<{ publish: boolean }>();
  const schema = useDraftSchema(submission?.publish ?? false);
  const publishedText = savedContent.publish
    ? common('changesSaved')
    : t('published', { points: pointValues.story });

  const composer = useComposer({
    kind: storyDraftKind,
    slot: savedContent.storyId ?? 'new',
    draftId,
    schema,
    blank: savedContent,
    sentText: submission?.publish ? publishedText : t('draftSaved'),
    onSubmitted(outcome): void {
      const isNewlyPublished = outcome === 'sent' && submission?.publish && !savedContent.storyId;
      if (isNewlyPublished) navigation.replace('Story', { storyId: composer.draftId });
      else navigation.goBack();
    },
  });

  // The schema and the confirmation depend on the submission, so it is sent after the render that sets it.
  const sendSubmission = useEffectEvent((publish: boolean) => {
    // An invalid form is left unchanged, so that an empty story does not become a local draft.
    if (schema.safeParse(composer.form.getValues()).success) composer.form.setValue('publish', publish);
    composer.submit();
  });
  useEffect(() => {
    if (submission) sendSubmission(submission.publish);
  }, [submission]);

  return { ...composer, submitStory: (publish) => setSubmission({ publish }) };
}
