import { gutter, type Palette, radius, space, typeScale } from '../../../ui';

function buildPlayIconUrl(color: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M7 4l13 8-13 8z" fill="${color}"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Makes the editor's page look like the reader. */
export function buildEditorCss(palette: Palette, placeholder: string, fontScale: number): string {
  const [fontSize, lineHeight] = typeScale.story.han;
  return `
    html, body { background: ${palette.background}; caret-color: ${palette.brand}; }
    #content {
      padding: 0 ${gutter}px ${space.xxl}px;
      color: ${palette.ink};
      font: ${fontSize * fontScale}px/${lineHeight / fontSize} -apple-system, Roboto, Helvetica, Arial, sans-serif;
      overflow-wrap: anywhere;
      scrollbar-width: none;
    }
    #content:empty::before, #content:has(> :only-child > br:only-child):not(:focus)::before {
      content: ${JSON.stringify(placeholder)};
      position: absolute;
      margin-top: ${space.md}px;
      color: ${palette.muted};
    }
    #content p, #content div, #content ul, #content ol { margin: ${space.md}px 0; }
    #content ul, #content ol { padding-left: 28px; }
    #content li::marker { color: ${palette.brand}; font-weight: 600; }
    #content h2 { margin: ${space.xl}px 0 ${space.sm}px; font-size: 1.2em; line-height: 1.4; }
    #content h3 { margin: ${space.xl}px 0 ${space.sm}px; font-size: 1em; }
    #content a { color: ${palette.brand}; }
    #content span, #content font { font-size: inherit !important; color: inherit !important; background: none !important; }
    #content blockquote {
      margin: ${space.lg}px 0;
      padding: 0 0 0 ${space.lg}px;
      border-left: 3px solid ${palette.brand};
      color: ${palette.muted};
    }
    #content img {
      display: inline-block;
      width: 100%;
      margin-top: ${space.md}px;
      max-width: none;
      min-height: 80px;
      max-height: 420px;
      object-fit: cover;
      vertical-align: bottom;
      border-radius: ${radius.field}px;
      background: ${palette.inset};
    }
    #content img[data-media-type="video"] {
      aspect-ratio: 16 / 9;
      background: ${palette.black} url("${buildPlayIconUrl(palette.white)}") center / 40px no-repeat;
    }`;
}
