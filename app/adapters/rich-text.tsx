import { readFile } from '@dr.pogodin/react-native-fs';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';
import type { RichText, RichTextEditorProps } from '../src/ports/rich-text';
import { parseActiveFormats, type SendAction, usePellBridge } from './pell-bridge';

function Editor(props: RichTextEditorProps): ReactNode {
  const editor = useRef<RichEditor>(null);
  const [editorStyle] = useState({ cssText: props.css });
  const sendAction = useCallback<SendAction>(
    (type, name, data) => editor.current?.sendAction(type, name, data),
    [],
  );
  const handleLoad = usePellBridge(props, sendAction);

  return (
    <RichEditor
      ref={editor}
      useContainer={false}
      // Keeps the words and paragraphs of pasted text, without fonts, scripts or images from elsewhere.
      pasteAsPlainText
      autoCapitalize="sentences"
      autoCorrect
      editorStyle={editorStyle}
      onChange={props.onChange}
      editorInitializedCallback={() => {
        editor.current?.registerToolbar((activeActions) =>
          props.onFormatsChange(parseActiveFormats(activeActions)),
        );
        handleLoad();
      }}
    />
  );
}

export const richText: RichText = {
  Editor,
  readPhotoDataUrl: async (uri) => `data:image/jpeg;base64,${await readFile(uri, 'base64')}`,
};
