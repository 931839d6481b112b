const light = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  inset: '#F1ECE4',
  // Lighter than `inset` in both themes: the selected part of a control.
  raised: '#FFFFFF',
  hairline: '#E7E0D5',
  outline: '#8A8177',
  ink: '#1D1A17',
  muted: '#665F57',
  brand: '#BF3624',
  jade: '#0B6E5F',
  plum: '#A32C68',
  gold: '#875A00',
  onAccent: '#FFFFFF',
  // Grounds on which the colour of the same name stays readable.
  brandTint: '#FBECE7',
  jadeTint: '#E1F0EA',
  plumTint: '#F9E7EF',
  goldTint: '#F8EDD3',
  // The same in both themes: for whatever lies over a photo, and for QR codes and the driver's card.
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(20, 18, 16, 0.6)',
};

const dark: Palette = {
  ...light,
  background: '#141210',
  surface: '#1F1C19',
  inset: '#2A2622',
  raised: '#4A433C',
  hairline: '#332E29',
  outline: '#80776C',
  ink: '#F4EFE8',
  muted: '#ADA498',
  brand: '#FF8069',
  jade: '#56CDB5',
  plum: '#F291BF',
  gold: '#EDB94F',
  onAccent: '#141210',
  brandTint: '#3A211C',
  jadeTint: '#16302A',
  plumTint: '#38202B',
  goldTint: '#362B14',
};

export const palettes = { light, dark };
export type Palette = typeof light;
export type Accent = 'brand' | 'jade' | 'plum' | 'gold';
export type Tone = Accent | 'ink' | 'muted' | 'onAccent' | 'white' | 'black';

export function tintOf(tone: Accent | 'muted'): keyof Palette {
  return tone === 'muted' ? 'inset' : `${tone}Tint`;
}

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;
export const gutter = space.lg;
export const radius = { field: 12, card: 16, sheet: 24, round: 999 } as const;
export const touchTarget = 44;
export const motionMs = 200;

/** How far each kind of text follows the phone's text size setting. */
export const maxFontScales = {
  /** WCAG's 200%, which is also Android's maximum. iOS would scale text up to 3.6 times. */
  content: 2,
  /** Controls that stay on screen while the content scrolls, and captions in a grid of pictures. */
  pinned: 1.5,
  /** Headers, tabs, badges and text inside a picture of fixed size. */
  chrome: 1.3,
  /** Map markers and placeholder artwork. */
  fixed: 1,
} as const;

/** Size and line height, for Latin text and for text with Chinese in it. */
export const typeScale = {
  display: { latin: [30, 36], han: [28, 38], weight: '600' },
  section: { latin: [20, 26], han: [20, 28], weight: '600' },
  title: { latin: [17, 22], han: [17, 24], weight: '600' },
  body: { latin: [16, 24], han: [16, 26], weight: '400' },
  story: { latin: [18, 29], han: [17, 30], weight: '400' },
  label: { latin: [15, 20], han: [15, 20], weight: '600' },
  detail: { latin: [13, 18], han: [13, 20], weight: '400' },
} as const;
export type TextVariant = keyof typeof typeScale;
