import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createHTML } from 'react-native-pell-rich-editor';
import { parseActiveFormats, type SendAction, usePellBridge } from '../../../app/adapters/pell-bridge';
import type { RichText, RichTextEditorProps } from '../../../app/src/ports/rich-text';

type PageMessage = { type: 'CONTENT_CHANGE'; data: string } | { type: 'SELECTION_CHANGE'; data: unknown[] };

// What react-native-webview gives a page for posting messages to the app.
const webViewBridge =
  "<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>";

function buildEditorPage(cssText: string): string {
  const page = createHTML({ useContainer: false, pasteAsPlainText: true, cssText }) as string;
  return page.replace('<head>', `<head>${webViewBridge}`);
}

/** Hosts the library's own editor page in an iframe. The sandbox gives it an opaque origin, as a WebView does. */
function Editor(props: RichTextEditorProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [page] = useState(() => buildEditorPage(props.css));
  const sendAction = useCallback<SendAction>((type, name, data) => {
    // Pressing a toolbar button takes the focus from an iframe, but not from a WebView.
    if (name === 'result') frame.current?.focus();
    frame.current?.contentWindow?.postMessage(JSON.stringify({ type, name, data }), '*');
  }, []);
  const handleLoad = usePellBridge(props, sendAction);

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source !== frame.current?.contentWindow) return;
    const message = JSON.parse(event.data) as PageMessage;
    if (message.type === 'CONTENT_CHANGE') props.onChange(message.data);
    if (message.type === 'SELECTION_CHANGE') props.onFormatsChange(parseActiveFormats(message.data));
  });
  useEffect(() => {
    const listener = (event: MessageEvent<string>): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frame}
      title={props.label}
      sandbox="allow-scripts"
      srcDoc={page}
      onLoad={handleLoad}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}

async function readPhotoDataUrl(uri: string): Promise<string> {
  const bytes = await (await fetch(uri)).bytes();
  return `data:image/jpeg;base64,${bytes.toBase64()}`;
}

export const richText: RichText = { Editor, readPhotoDataUrl };
