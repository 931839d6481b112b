import { useEffect, useImperativeHandle, useState } from 'react';
import type { RichTextEditorProps, RichTextHandle, TextFormat } from '../src/ports/rich-text';

/** Posts one of the messages that the editor page of react-native-pell-rich-editor understands. */
export type SendAction = (type: string, name: string, data?: unknown) => void;

const actionNames = {
  heading: 'heading2',
  bold: 'bold',
  bulletList: 'unorderedList',
  numberedList: 'orderedList',
} as const;
const blockTags = { heading: 'h2', quote: 'blockquote' };
const maxPreviewPixels = 1000;
/** Toggling a list leaves the caret at the start of the paragraph. */
const moveCaretToEndScript = "getSelection().modify('move', 'forward', 'paragraphboundary')";

/** The library's own heading and quote actions only apply their format, and never remove it. */
function buildToggleBlockScript(tag: string): string {
  return `document.execCommand('formatBlock', false, document.queryCommandValue('formatBlock') === '${tag}' ? '<p>' : '<${tag}>')`;
}

/** A data URL is scaled down into a blob URL, since the page posts its whole HTML after every keystroke. */
function buildMediaScript(mediaId: string, url: string): string {
  return `
    var url = ${JSON.stringify(url)};
    function setSource(source) {
      document.querySelectorAll(${JSON.stringify(`[data-media-id="${mediaId}"]`)}).forEach(function (element) {
        element.src = source;
      });
    }
    if (!url.startsWith('data:')) return setSource(url);
    var image = new Image();
    image.onload = function () {
      var scale = Math.min(1, ${maxPreviewPixels} / Math.max(image.width, image.height));
      var canvas = document.createElement('canvas');
      canvas.width = Math.ceil(image.width * scale);
      canvas.height = Math.ceil(image.height * scale);
      canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
      canvas.toBlob(function (blob) { setSource(URL.createObjectURL(blob)); }, 'image/jpeg');
    };
    image.src = url;`;
}

function buildPageScript(label: string, css: string): string {
  return `
    var content = document.getElementById('content');
    content.setAttribute('role', 'textbox');
    content.setAttribute('aria-multiline', 'true');
    content.setAttribute('aria-label', ${JSON.stringify(label)});
    document.head.lastElementChild.textContent = ${JSON.stringify(css)};`;
}

function createHandle(sendAction: SendAction): RichTextHandle {
  return {
    toggleFormat(format) {
      if (format === 'heading' || format === 'quote') {
        // Inserting no text restores the caret, and makes the page report its formats shortly afterwards.
        sendAction('text', 'result', '');
        sendAction('content', 'command', buildToggleBlockScript(blockTags[format]));
      } else {
        sendAction(actionNames[format], 'result');
        if (format !== 'bold') sendAction('content', 'command', moveCaretToEndScript);
      }
    },
    insertHtml: (html) => sendAction('html', 'result', html),
    insertLink: (title, url) => sendAction('link', 'result', { title, url }),
    setMediaUrl: (mediaId, url) => sendAction('content', 'command', buildMediaScript(mediaId, url)),
    undo: () => sendAction('undo', 'result'),
    redo: () => sendAction('redo', 'result'),
    blur: () => sendAction('content', 'blur'),
  };
}

export function parseActiveFormats(activeActions: unknown[]): TextFormat[] {
  const formats = Object.keys(actionNames) as (keyof typeof actionNames)[];
  return formats.filter((format) => activeActions.includes(actionNames[format]));
}

/**
 * Implements the port's handle on the editor page, whatever hosts that page. `sendAction` must be stable.
 * Returns the function to call once the page has loaded.
 */
export function usePellBridge(props: RichTextEditorProps, sendAction: SendAction): () => void {
  const { ref, initialHtml, label, css, onReady } = props;
  const [isLoaded, setLoaded] = useState(false);

  useImperativeHandle(ref, () => createHandle(sendAction), [sendAction]);
  useEffect(() => {
    if (isLoaded) sendAction('content', 'command', buildPageScript(label, css));
  }, [isLoaded, label, css, sendAction]);

  return () => {
    sendAction('content', 'setHtml', initialHtml);
    setLoaded(true);
    onReady();
  };
}
