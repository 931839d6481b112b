export interface Palette {
  background: string;
  tint: string;
  primary: string;
  secondary: string;
  dark: string;
}

export const paperColor = '#FBF5E9';
export const goldColor = '#F2B544';
export const leafColor = '#5E9458';
export const chiliColor = '#C8402B';
export const woodColor = '#C68F52';

export const palettes: [Palette, ...Palette[]] = [
  { background: '#EFC9A0', tint: '#E3AE7F', primary: '#C8502F', secondary: '#1F6B63', dark: '#3A2823' },
  { background: '#A9CBBE', tint: '#86B3A4', primary: '#1F6B63', secondary: '#DE7248', dark: '#1D3634' },
  { background: '#F2C4BC', tint: '#E5A29C', primary: '#A63A56', secondary: '#35557F', dark: '#3C2233' },
  { background: '#B4C6DE', tint: '#92AACB', primary: '#2F4F7F', secondary: '#E08A3C', dark: '#1E2A44' },
  { background: '#F3DA8E', tint: '#E6C163', primary: '#2F6F5E', secondary: '#C8502F', dark: '#37301F' },
];
