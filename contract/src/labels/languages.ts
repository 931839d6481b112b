import { idsOf } from '../core/fields.ts';

/** Languages that a member speaks or is learning, by ISO 639 code. */
export const languageLabels = {
  en: { en: 'English', zh: '英语' },
  zh: { en: 'Mandarin', zh: '普通话' },
  yue: { en: 'Cantonese', zh: '粤语' },
  wuu: { en: 'Shanghainese', zh: '上海话' },
  ja: { en: 'Japanese', zh: '日语' },
  ko: { en: 'Korean', zh: '韩语' },
  es: { en: 'Spanish', zh: '西班牙语' },
  fr: { en: 'French', zh: '法语' },
  de: { en: 'German', zh: '德语' },
  it: { en: 'Italian', zh: '意大利语' },
  pt: { en: 'Portuguese', zh: '葡萄牙语' },
  ru: { en: 'Russian', zh: '俄语' },
  uk: { en: 'Ukrainian', zh: '乌克兰语' },
  pl: { en: 'Polish', zh: '波兰语' },
  nl: { en: 'Dutch', zh: '荷兰语' },
  sv: { en: 'Swedish', zh: '瑞典语' },
  tr: { en: 'Turkish', zh: '土耳其语' },
  ar: { en: 'Arabic', zh: '阿拉伯语' },
  fa: { en: 'Persian', zh: '波斯语' },
  he: { en: 'Hebrew', zh: '希伯来语' },
  hi: { en: 'Hindi', zh: '印地语' },
  ur: { en: 'Urdu', zh: '乌尔都语' },
  bn: { en: 'Bengali', zh: '孟加拉语' },
  th: { en: 'Thai', zh: '泰语' },
  vi: { en: 'Vietnamese', zh: '越南语' },
  id: { en: 'Indonesian', zh: '印尼语' },
  ms: { en: 'Malay', zh: '马来语' },
  fil: { en: 'Filipino', zh: '菲律宾语' },
  mn: { en: 'Mongolian', zh: '蒙古语' },
  sw: { en: 'Swahili', zh: '斯瓦希里语' },
};

export const language = idsOf(languageLabels);
export type Language = keyof typeof languageLabels;
