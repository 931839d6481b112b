import { bodyLimits, countUtf8Bytes, getBlockText } from '@expat/contract/story-body/blocks';
import { parseBody } from '@expat/contract/story-body/parse';
import { sanitiseBody } from '@expat/contract/story-body/sanitise';
import { serialiseBody } from '@expat/contract/story-body/serialise';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const mediaId = '0b9c1a52-6f0e-4c0a-9f43-5f3d1f6f2a10';
const sanitiseHtml = (html) => serialiseBody(parseBody(html));
const propertyOptions = { seed: 5, numRuns: 1000 };

describe('formatting', () => {
  test.each([
    '<h2>Heading</h2><h3>小标题</h3><p>One <b>bold</b> and <i>italic</i> word<br>on two lines</p>',
    '<ul><li>a</li><li>b</li></ul><ol><li>一</li></ol><blockquote>Quote</blockquote>',
    '<p><a href="https://example.com/?a=1&amp;b=2">a link</a> &lt;3 &quot;quoted&quot;</p>',
    `<p><img data-media-id="${mediaId}"></p><p><video data-media-id="${mediaId}"></video></p>`,
  ])('canonical HTML is unchanged: %s', (html) => {
    expect(sanitiseHtml(html)).toBe(html);
  });

  test.each([
    ['bare text', 'First<div>Second</div>', '<p>First</p><p>Second</p>'],
    ['empty paragraphs', '<p><br></p><p>&nbsp;</p><p>a</p>', '<p>a</p>'],
    ['a blank line', '<p>a<br> <br>b</p>', '<p>a</p><p>b</p>'],
    ['white space', '<p> a \n <b> b </b>&nbsp; c </p>', '<p>a <b>b </b>c</p>'],
    ['unclosed tags', '<p>a<b>b<p>c', '<p>a<b>b</b></p><p><b>c</b></p>'],
    ['a list inside a paragraph', '<p><ol><li><p>a</p></li></ol></p>', '<ol><li>a</li></ol>'],
    ['a table', '<table><tr><td>a</td><td>b</td></tr></table>', '<p>a</p><p>b</p>'],
    ['preformatted lines', '<pre>a\nb</pre>', '<p>a<br>b</p>'],
    ['control characters', '<p>a\u0000&#1;&#x202e;b\ud800</p>', '<p>ab\ufffd</p>'],
    [
      'a photo inside a paragraph',
      `<p>a<img data-media-id="${mediaId}" src="blob:x">b</p>`,
      `<p>a</p><p><img data-media-id="${mediaId}"></p><p>b</p>`,
    ],
  ])('%s is normalised', (_name, html, expected) => {
    expect(sanitiseHtml(html)).toBe(expected);
  });

  test('HTML from Microsoft Word keeps its words and paragraphs', () => {
    const html = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><meta charset=utf-8><title>Doc1</title>
      <!--[if gte mso 9]><xml><o:Author>Someone</o:Author></xml><![endif]--><style>p.MsoNormal {margin:0}</style></head>
      <body lang=ZH-CN><!--StartFragment--><p class=MsoNormal><b style='mso-bidi-font-weight:normal'><span
      lang=EN-US>Day one.</span></b><span lang=EN-US> We walked
      the Bund.<o:p></o:p></span></p><p class=MsoNormal><o:p>&nbsp;</o:p></p>
      <p class=MsoNormal><span style='font-family:宋体'>第二天，</span><span>去了豫园。</span></p><!--EndFragment--></body></html>`;
    expect(sanitiseHtml(html)).toBe('<p><b>Day one.</b> We walked the Bund.</p><p>第二天，去了豫园。</p>');
  });

  test('HTML from Google Docs is bold only where the document is', () => {
    const html = `<b style="font-weight:normal;" id="docs-internal-guid-1"><p dir="ltr"><span style="font-size:11pt;font-weight:400">Plain </span><span style="font-weight:700">bold</span></p><br><p><span style="font-style:italic">Next</span></p></b>`;
    expect(sanitiseHtml(html)).toBe('<p>Plain <b>bold</b></p><p><i>Next</i></p>');
  });
});

describe('unsafe HTML', () => {
  test.each([
    '<p>a</p><script>alert(1)</script>',
    '<p onclick="alert(1)" style="position:fixed">a</p>',
    '<a href="javascript:alert(1)">a</a>',
    '<a href=" jav&#x09;ascript:alert(1)">a</a>',
    '<a href="data:text/html,x">a</a>',
    '<a href="https://bank.example@evil.example/">a</a>',
    'a<img src="https://tracker.example/pixel.gif" onerror="alert(1)">',
    'a<img data-media-id="&quot; onerror=&quot;alert(1)">',
    'a<svg onload="alert(1)"><script>alert(1)</script></svg>',
    'a<iframe src="https://example.com">fallback</iframe><style>*{display:none}</style>',
    'a<video src="https://example.com/v.mp4"><source onerror="alert(1)">fallback</video>',
    '<constructor>a</constructor>',
  ])('%s is reduced to its text', (html) => {
    expect(sanitiseHtml(html)).toBe('<p>a</p>');
  });
});

describe('limits', () => {
  const buildParagraph = (byteCount) => `<p>${'a'.repeat(byteCount - '<p></p>'.length)}</p>`;
  const buildPhotos = (count) => `<img data-media-id="${mediaId}">`.repeat(count);

  test.each([
    ['exactly 200 kB', buildParagraph(bodyLimits.htmlBytes), undefined],
    ['one byte more', buildParagraph(bodyLimits.htmlBytes + 1), 'story_too_long'],
    ['70,000 Chinese characters', '字'.repeat(70_000), 'story_too_long'],
    ['50 media', buildPhotos(50), undefined],
    ['51 media', buildPhotos(51), 'too_many_story_media'],
    ['deep nesting', '<b>'.repeat(60_000), 'story_too_long'],
    [
      'a long link around many spans',
      `<a href="https://a.example/${'a'.repeat(1900)}">${'<b>a</b>b'.repeat(20_000)}`,
      'story_too_long',
    ],
  ])('%s', (_name, html, expected) => {
    expect(sanitiseBody(html).errorCode).toBe(expected);
  });
});

describe('properties', () => {
  const tag = fc.constantFrom(
    ...'p div h1 h3 b i a ul ol li blockquote pre br img video script svg td span'.split(' '),
  );
  const attribute = fc.constantFrom(
    '',
    ' onerror="alert(1)"',
    ' href="javascript:alert(1)"',
    " href='https://a.example/\"><script>'",
    ` data-media-id="${mediaId}"`,
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(' ', '\n', '\u3000', 'a', '字 ', '&nbsp;', '&lt;', '<', '"', '<!--'),
  );
  const html = fc
    .array(
      fc.oneof(
        fc.tuple(tag, attribute).map(([name, rest]) => `<${name}${rest}>`),
        tag.map((name) => `</${name}>`),
        text,
      ),
      { maxLength: 40, size: 'max' },
    )
    .map((parts) => parts.join(''));
  const allowedMarkup =
    /<\/?(p|h2|h3|b|i|ul|ol|li|blockquote)>|<br>|<\/(a|video)>|<a href="https?:[^"<>]+">|<(img|video) data-media-id="[0-9a-f-]{36}">/g;

  test('output contains only allowed markup', async () => {
    await fc.assert(
      fc.property(html, (input) => !/[<>"]/.test(sanitiseHtml(input).replace(allowedMarkup, ''))),
      propertyOptions,
    );
  });

  test('canonical HTML parses back to the same blocks', async () => {
    await fc.assert(
      fc.property(html, (input) => void expect(parseBody(sanitiseHtml(input))).toEqual(parseBody(input))),
      propertyOptions,
    );
  });

  test('every word survives any nesting of formatting tags', async () => {
    const formattingTag = fc.constantFrom(
      '<p>',
      '</p>',
      '<b>',
      '</b>',
      '<li>',
      '<h2>',
      '</h2>',
      '<br>',
      '<span>',
      '<td>',
    );
    const parts = fc.array(fc.tuple(formattingTag, fc.stringMatching(/^[a-z茶饭]{1,5}$/)), { maxLength: 30 });
    await fc.assert(
      fc.property(parts, (pairs) => {
        const visibleText = parseBody(pairs.flat().join('')).map(getBlockText).join('');
        expect(visibleText.replaceAll('\n', '')).toBe(pairs.map(([, word]) => word).join(''));
      }),
      propertyOptions,
    );
  });

  test('countUtf8Bytes agrees with Buffer', async () => {
    await fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        (value) => countUtf8Bytes(value) === Buffer.byteLength(value),
      ),
      propertyOptions,
    );
  });
});
