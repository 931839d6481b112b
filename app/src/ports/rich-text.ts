import type { ComponentType, Ref } from 'react';

export type TextFormat = 'heading' | 'bold' | 'quote' | 'bulletList' | 'numberedList';

export interface RichTextHandle {
  toggleFormat(format: TextFormat): void;
  insertHtml(html: string): void;
  /** With an empty `text`, the link shows the selected text or else its URL. */
  insertLink(text: string, url: string): void;
  /** Displays `url` in each element whose `data-media-id` is `mediaId`. */
  setMediaUrl(mediaId: string, url: string): void;
  undo(): void;
  redo(): void;
  blur(): void;
}

export interface RichTextEditorProps {
  ref: Ref<RichTextHandle>;
  /** Read once: writing HTML back while someone types would break pinyin input. It must be sanitised. */
  initialHtml: string;
  label: string;
  /** The style sheet of the editor's page, in which `#content` is the editable element. */
  css: string;
  onReady: () => void;
  onChange: (html: string) => void;
  /** Reports the formats at the caret. */
  onFormatsChange: (formats: TextFormat[]) => void;
}

export interface RichText {
  /** Fills its parent and scrolls by itself. */
  Editor: ComponentType<RichTextEditorProps>;
  /** The editor's page has no access to files, so a picked photo reaches it as a data URL. */
  readPhotoDataUrl(uri: string): Promise<string>;
}
