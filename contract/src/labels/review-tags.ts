import { idsOf } from '../core/fields.ts';

export const reviewTagLabels = {
  english_menu: { en: 'English menu', zh: '有英文菜单' },
  chinese_menu: { en: 'Chinese menu', zh: '有中文菜单' },
  picture_menu: { en: 'Picture menu', zh: '菜单带图' },
  english_spoken: { en: 'English spoken', zh: '可用英语沟通' },
  foreign_cards: { en: 'Foreign cards', zh: '可刷外卡' },
  vegetarian_options: { en: 'Vegetarian options', zh: '有素食' },
  halal_options: { en: 'Halal options', zh: '有清真餐食' },
  quiet: { en: 'Quiet enough to talk', zh: '安静好聊天' },
  good_for_groups: { en: 'Good for groups', zh: '适合聚会' },
  good_alone: { en: 'Good on your own', zh: '适合一个人' },
  laptop_friendly: { en: 'Good for working', zh: '适合办公' },
  outdoor_seating: { en: 'Outdoor seating', zh: '有户外座位' },
  smoke_free: { en: 'Smoke-free', zh: '全场禁烟' },
  step_free: { en: 'Step-free access', zh: '无障碍通行' },
};

export const reviewTag = idsOf(reviewTagLabels);
export type ReviewTag = keyof typeof reviewTagLabels;
