import { countCharacters } from '@expat/contract/core/text';
import { feedLimits } from '@expat/contract/feed';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, TextInput } from 'react-native';
import {
  ErrorLine,
  IconButton,
  maxFontScales,
  Row,
  space,
  Text,
  themedStyles,
  touchTarget,
  usePalette,
} from '../../ui';
import { ComposerStatus, useComposer, WaitingNotice } from '../drafts';
import { commentDraftKind, commentDraftSchema } from './comment-draft';
import { useStrings } from './strings';

interface CommentBarProps {
  postId: string;
  inputRef: Ref<ComponentRef<typeof TextInput>>;
}

const counterThreshold = feedLimits.commentCharacters * 0.8;

export function CommentBar({ postId, inputRef }: CommentBarProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { muted } = usePalette();
  const composer = useComposer({
    kind: commentDraftKind,
    slot: postId,
    schema: commentDraftSchema,
    blank: { text: '' },
    sentText: t('commentSent'),
    onSubmitted() {
      composer.discard();
      Keyboard.dismiss();
    },
  });
  const { field, fieldState } = useController({ control: composer.form.control, name: 'text' });
  const characterCount = countCharacters(field.value);

  return (
    <>
      {!composer.isSubmitting && <WaitingNotice kind={commentDraftKind.name} slot={postId} />}
      <ComposerStatus composer={composer} />
      {fieldState.error?.message ? <ErrorLine text={fieldState.error.message} /> : null}
      <Row>
        <TextInput
          ref={inputRef}
          aria-label={t('addComment')}
          placeholder={t('addComment')}
          placeholderTextColor={muted}
          multiline
          maxFontSizeMultiplier={maxFontScales.content}
          readOnly={composer.isSubmitting}
          value={field.value}
          onChangeText={field.onChange}
          style={styles.input}
        />
        {characterCount > counterThreshold && (
          <Text variant="detail" tone={characterCount > feedLimits.commentCharacters ? 'brand' : 'muted'}>
            {characterCount}/{feedLimits.commentCharacters}
          </Text>
        )}
        <IconButton
          icon={ArrowUp}
          label={t('sendComment')}
          ground="brand"
          isDisabled={composer.isSubmitting || field.value.trim() === ''}
          onPress={composer.submit}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minHeight: touchTarget,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: touchTarget / 2,
    backgroundColor: palette.inset,
    color: palette.ink,
    fontSize: 16,
  },
}));
