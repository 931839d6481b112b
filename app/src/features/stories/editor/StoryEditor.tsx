import { useAtomValue } from 'jotai';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { draftsAtom } from '../../../data';
import { useCommonStrings } from '../../../i18n';
import type { RichTextHandle } from '../../../ports/rich-text';
import { Button, Row, Screen, Text } from '../../../ui';
import { ComposerStatus } from '../../drafts';
import type { StoryDraft } from '../story-draft';
import { useStrings } from '../strings';
import { PreviewPane } from './PreviewPane';
import { useStoryComposer } from './use-story-composer';
import { WritingPane } from './WritingPane';

function SavedIndicator({ draftId }: { draftId: string }): ReactNode {
  const t = useStrings();
  const isSaved = useAtomValue(draftsAtom).some(({ id }) => id === draftId);
  return (
    isSaved && (
      <Text variant="detail" tone="muted" numberOfLines={2}>
        {t('savedLocally')}
      </Text>
    )
  );
}

export function StoryEditor({
  savedContent,
  draftId,
}: {
  savedContent: StoryDraft;
  draftId: string | undefined;
}): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const editor = useRef<RichTextHandle>(null);
  const composer = useStoryComposer(savedContent, draftId);
  const { form, isSubmitting } = composer;
  const isPublished = savedContent.publish;
  const [isPreviewing, setPreviewing] = useState(false);
  const [discardCount, setDiscardCount] = useState(0);
  // Both fields that can be invalid are on the writing pane.
  if (isPreviewing && Object.keys(form.formState.errors).length > 0) setPreviewing(false);

  function dismissKeyboard(): void {
    editor.current?.blur();
    Keyboard.dismiss();
  }

  function handlePreview(): void {
    dismissKeyboard();
    form.clearErrors();
    setPreviewing(true);
  }

  function handleDiscard(): void {
    composer.discard();
    // The editor reads its HTML only when it mounts.
    setDiscardCount(discardCount + 1);
  }

  function handleSaveDraft(): void {
    dismissKeyboard();
    composer.submitStory(false);
  }

  const status = <ComposerStatus composer={{ ...composer, discard: handleDiscard }} />;
  return (
    <Screen
      title={isPreviewing ? t('preview') : <SavedIndicator draftId={composer.draftId} />}
      onBack={isPreviewing ? () => setPreviewing(false) : undefined}
      actions={
        <Row gap="xs">
          {!isPublished && (
            <Button
              label={t('saveDraft')}
              variant="plain"
              isDisabled={isSubmitting}
              onPress={handleSaveDraft}
            />
          )}
          {!isPreviewing && <Button label={common('next')} isCompact onPress={handlePreview} />}
        </Row>
      }
      footer={
        isPreviewing && (
          <>
            {status}
            <Button
              label={t(isPublished ? 'saveChanges' : 'publish')}
              isBusy={isSubmitting}
              onPress={() => composer.submitStory(true)}
            />
          </>
        )
      }
    >
      <View style={[styles.pane, isSubmitting && styles.readOnly]}>
        {/* It stays mounted behind the preview to keep the caret and undo history. */}
        <View
          key={discardCount}
          aria-hidden={isPreviewing}
          style={isPreviewing ? styles.hidden : styles.pane}
        >
          <WritingPane form={form} editor={editor} status={!isPreviewing && status} />
        </View>
        {isPreviewing && <PreviewPane form={form} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  // `display: 'none'` would destroy the native WebView.
  hidden: { height: 0, overflow: 'hidden' },
  readOnly: { pointerEvents: 'none' },
});
