import { feedLimits } from '@expat/contract/feed';
import { useStore } from 'jotai';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { draftsAtom } from '../../data';
import { useCommonStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Button, Column, FormText, Loaded, Screen, Scroll } from '../../ui';
import { ComposerStatus, useComposer } from '../drafts';
import { createPostDraftSchema, emptyPostDraft, type PostDraft, postDraftKind } from './post-draft';
import { PostMediaField } from './PostMediaField';
import { PostTagFields } from './PostTagFields';
import { useStrings } from './strings';
import { useInitialDraft } from './use-initial-draft';

interface PostFormProps {
  title: string;
  slot: string;
  draftId: string | undefined;
  initialDraft: PostDraft;
}

export function PostComposerScreen({ route }: ScreenProps<'PostComposer'>): ReactNode {
  const t = useStrings();
  const store = useStore();
  const { postId, venueId, eventId, draftId } = route.params ?? {};
  const query = useInitialDraft({ postId, venueId, eventId });
  const [savedDraft] = useState(() => store.get(draftsAtom).find(({ id }) => id === draftId));
  // A saved edit stays reachable even if its post cannot be loaded.
  const loadedDraft = query.data ?? (savedDraft && query.error ? emptyPostDraft : undefined);
  // Kept from the first load, so that a later refetch cannot unmount the form.
  const [initialDraft, setInitialDraft] = useState(loadedDraft);
  if (loadedDraft && !initialDraft) setInitialDraft(loadedDraft);
  const slot = savedDraft?.slot ?? postId ?? eventId ?? venueId ?? 'new';
  const title = t(postId ? 'editPost' : 'newPost');

  if (initialDraft)
    return <PostForm title={title} slot={slot} draftId={draftId} initialDraft={initialDraft} />;
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function PostForm({ title, slot, draftId, initialDraft }: PostFormProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const isEdit = initialDraft.postId !== null;
  const composer = useComposer({
    kind: postDraftKind,
    slot,
    draftId,
    schema: createPostDraftSchema({ postEmpty: t('postEmpty'), cityRequired: t('cityRequired') }),
    blank: initialDraft,
    sentText: t(isEdit ? 'updated' : 'published'),
  });
  const { form, isSubmitting } = composer;
  const footer = (
    <>
      <ComposerStatus composer={composer} />
      <Button
        label={isEdit ? common('save') : t('publish')}
        isBusy={isSubmitting}
        onPress={composer.submit}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Scroll>
        <Column gap="xl" style={isSubmitting && styles.disabled}>
          <FormText
            control={form.control}
            name="text"
            label={t('postText')}
            placeholder={t('postPlaceholder')}
            limit={feedLimits.postCharacters}
            readOnly={isSubmitting}
            autoFocus={!isEdit && !composer.isResumed}
            multiline
          />
          <PostMediaField form={form} />
          <PostTagFields control={form.control} />
        </Column>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.6, pointerEvents: 'none' } });
