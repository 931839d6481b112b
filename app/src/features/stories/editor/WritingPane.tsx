import { countCharacters } from '@expat/contract/core/text';
import { storyLimits } from '@expat/contract/stories';
import { sanitiseBody } from '@expat/contract/story-body/sanitise';
import { type ReactNode, type RefObject, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useDevice } from '../../../ports/device';
import type { RichTextHandle, TextFormat } from '../../../ports/rich-text';
import {
  Column,
  Divider,
  ErrorLine,
  FontScaleLimit,
  maxFontScales,
  Row,
  space,
  Text,
  themedStyles,
  usePalette,
} from '../../../ui';
import { useStrings } from '../strings';
import { buildEditorCss } from './editor-css';
import { buildEditorHtml } from './editor-html';
import { EditorToolbar } from './EditorToolbar';
import { type StoryForm, useInlineMedia } from './use-inline-media';

const titleCounterThreshold = 60;

function TitleInput({ form }: { form: StoryForm }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { muted } = usePalette();
  const { field, fieldState } = useController({ control: form.control, name: 'title' });
  const length = countCharacters(field.value);

  return (
    <>
      <Row>
        <Column isFlexible>
          {/* An invisible copy of the title gives the input its height. */}
          <FontScaleLimit limit="pinned">
            <Text aria-hidden numberOfLines={3} style={[styles.title, styles.invisible]}>
              {field.value || t('title')}
            </Text>
          </FontScaleLimit>
          <TextInput
            ref={field.ref}
            aria-label={t('title')}
            placeholder={t('title')}
            placeholderTextColor={muted}
            value={field.value}
            onChangeText={(title) => field.onChange(title.replaceAll('\n', ' '))}
            multiline
            maxFontSizeMultiplier={maxFontScales.pinned}
            submitBehavior="blurAndSubmit"
            style={[styles.title, StyleSheet.absoluteFill]}
          />
        </Column>
        {length > titleCounterThreshold && (
          <Text variant="detail" tone={length > storyLimits.titleCharacters ? 'brand' : 'muted'}>
            {length}/{storyLimits.titleCharacters}
          </Text>
        )}
      </Row>
      {fieldState.error?.message ? <ErrorLine text={fieldState.error.message} /> : null}
    </>
  );
}

interface WritingPaneProps {
  form: StoryForm;
  editor: RefObject<RichTextHandle | null>;
  status: ReactNode;
}

export function WritingPane({ form, editor, status }: WritingPaneProps): ReactNode {
  const t = useStrings();
  const palette = usePalette();
  const { richText } = useDevice();
  const { fontScale } = useWindowDimensions();
  const { loadPhotos, insertMedia } = useInlineMedia(form, editor);
  const [activeFormats, setActiveFormats] = useState<TextFormat[]>([]);
  const [initialHtml] = useState(() => buildEditorHtml(sanitiseBody(form.getValues('bodyHtml')).blocks, t));
  const bodyError = useFormState({ control: form.control, name: 'bodyHtml' }).errors.bodyHtml?.message;
  // Android's WebView applies the system font scale by itself.
  const css = buildEditorCss(palette, t('bodyPlaceholder'), Platform.OS === 'android' ? 1 : fontScale);

  return (
    <>
      <Column hasGutters gap="xs">
        {status}
        <TitleInput form={form} />
        <Divider />
        {bodyError ? <ErrorLine text={bodyError} /> : null}
      </Column>
      <Column isFlexible>
        <richText.Editor
          ref={editor}
          initialHtml={initialHtml}
          label={t('body')}
          css={css}
          onReady={loadPhotos}
          onChange={(html) => form.setValue('bodyHtml', html, { shouldValidate: bodyError !== undefined })}
          onFormatsChange={setActiveFormats}
        />
      </Column>
      <EditorToolbar editor={editor} activeFormats={activeFormats} onInsertMedia={insertMedia} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  title: {
    paddingVertical: space.md,
    paddingHorizontal: 0,
    lineHeight: 30,
    fontSize: 22,
    fontWeight: '600',
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invisible: { opacity: 0 },
}));
