import { lorelei } from '@dicebear/collection';
import { createAvatar } from '@dicebear/core';
import sharp from 'sharp';

type Variant<Name extends 'hair' | 'eyes' | 'mouth' | 'glasses'> = NonNullable<lorelei.Options[Name]>[number];

const skinColors = { light: 'f9d2b4', medium: 'eebd94', tan: 'd39a6c', dark: 'a56a43' };
const hairColors = { black: '33261f', brown: '724133', auburn: 'a55728', blond: 'c99b4e' };

/** Wall, arch, sun and clothing. */
const colorSchemes = [
  ['#F3C9A9', '#FBE7D0', '#E9825B', '#3F8F7F'],
  ['#B9D6C6', '#E6F0E2', '#F2C265', '#D9654B'],
  ['#F2D48B', '#FBEFCB', '#E58F6C', '#5B7FB5'],
  ['#E9B7B4', '#F9E3DC', '#F4CF7E', '#4A5568'],
  ['#B8CCDD', '#E7EEF0', '#F0A67C', '#F2B84B'],
  ['#DDA07C', '#F6DCC0', '#FBF0DA', '#7A9E6B'],
  ['#CDBBD9', '#F0E6EE', '#F3BE78', '#E78276'],
  ['#C9D3A3', '#F0F2DA', '#EE9B6E', '#8A5A83'],
  ['#A9D2D4', '#E3F2F0', '#F6D27F', '#C94F6D'],
  ['#F0B98A', '#FCEBD5', '#FBF0DA', '#2F5D7C'],
] as const;

export interface Appearance {
  hair: Variant<'hair'>;
  eyes: Variant<'eyes'>;
  mouth: Variant<'mouth'>;
  skin: keyof typeof skinColors;
  hairColor?: keyof typeof hairColors;
  glasses?: Variant<'glasses'>;
}

/** Renders a 4:5 JPEG of a Lorelei face (Lisa Wischofsky, CC0). `variant` selects the colour scheme. */
export function renderPortrait(appearance: Appearance, variant: number): Promise<Buffer> {
  const { hair, eyes, mouth, skin, hairColor = 'black', glasses } = appearance;
  const [wall, arch, sun, clothing] = colorSchemes[variant % colorSchemes.length] ?? colorSchemes[0];
  const face = createAvatar(lorelei, {
    size: 680,
    head: ['variant04'],
    eyebrows: ['variant02'],
    nose: ['variant01'],
    hair: [hair],
    eyes: [eyes],
    mouth: [mouth],
    skinColor: [skinColors[skin]],
    hairColor: [hairColors[hairColor]],
    glasses: glasses ? [glasses] : [],
    glassesProbability: 100,
    beardProbability: 0,
    earringsProbability: 0,
    frecklesProbability: 0,
    hairAccessoriesProbability: 0,
  }).toString();

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1000">
    <rect width="800" height="1000" fill="${wall}"/>
    <path d="M70 1000V410a330 330 0 0 1 660 0v590z" fill="${arch}"/>
    <circle cx="660" cy="170" r="76" fill="${sun}"/>
    <path d="M95 1010C100 830 150 735 275 684H490C630 735 690 830 700 1010z" fill="${clothing}"/>
    <path d="M215 1000q0-80 14-130M590 1000q0-80-16-130" fill="none" stroke="#000" stroke-opacity=".2"
      stroke-width="7" stroke-linecap="round"/>
    <g transform="translate(55 100)">${face}</g>
  </svg>`;
  return sharp(Buffer.from(svg))
    .flop(variant % 2 === 1)
    .jpeg({ quality: 92 })
    .toBuffer();
}
