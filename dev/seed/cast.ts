import type { Locale } from '@expat/contract/core/fields';

export const demoCities = { shanghai: 1796236, chengdu: 1815286, bangkok: 1609350 };

interface Role {
  displayName: string;
  locale: Locale;
  city: keyof typeof demoCities;
  badge?: 'expert' | 'editor';
}

/** The invented people of the demo. */
export const cast = {
  emma: { displayName: 'Emma', locale: 'en', city: 'shanghai' },
  haoran: { displayName: '浩然', locale: 'zh', city: 'shanghai' },
  mei: { displayName: 'Mei 美琳', locale: 'en', city: 'shanghai', badge: 'expert' },
  jun: { displayName: 'Jun 君', locale: 'en', city: 'shanghai', badge: 'editor' },
  mateo: { displayName: 'Mateo', locale: 'en', city: 'shanghai', badge: 'expert' },
  xiaoyu: { displayName: '小雨', locale: 'zh', city: 'shanghai' },
  priya: { displayName: 'Priya', locale: 'en', city: 'shanghai' },
  lukas: { displayName: 'Lukas', locale: 'en', city: 'shanghai' },
  jiaqi: { displayName: '佳琪', locale: 'zh', city: 'shanghai' },
  kofi: { displayName: 'Kofi', locale: 'en', city: 'shanghai' },
  camille: { displayName: 'Camille', locale: 'en', city: 'shanghai' },
  zimo: { displayName: '子墨', locale: 'zh', city: 'shanghai' },
  yuna: { displayName: 'Yuna', locale: 'en', city: 'shanghai' },
  anan: { displayName: '安安', locale: 'zh', city: 'shanghai' },
  tom: { displayName: 'Tom', locale: 'en', city: 'shanghai' },
  siyuan: { displayName: '思远', locale: 'zh', city: 'shanghai' },
  laotang: { displayName: '老唐', locale: 'zh', city: 'chengdu', badge: 'expert' },
  nora: { displayName: 'Nora', locale: 'en', city: 'chengdu' },
  ploy: { displayName: 'Ploy', locale: 'en', city: 'bangkok' },
  wenjie: { displayName: '文杰', locale: 'zh', city: 'bangkok' },
} satisfies Record<string, Role>;

export type CastName = keyof typeof cast;

/** The accounts that the dev panel signs in with one click. */
export const panelCast: CastName[] = ['emma', 'haoran', 'mei', 'jun'];

export const demoAddress = (name: CastName): string => `${name}@demo.example`;
