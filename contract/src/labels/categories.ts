import { idsOf } from '../core/fields.ts';

export const categoryLabels = {
  restaurant: { en: 'Restaurant', zh: '餐厅' },
  cafe: { en: 'Café', zh: '咖啡馆' },
  bar: { en: 'Bar', zh: '酒吧' },
  fast_food: { en: 'Quick bite', zh: '小吃快餐' },
  bakery: { en: 'Bakery and dessert', zh: '面包甜点' },
  nightlife: { en: 'Nightlife', zh: '夜生活' },
  museum: { en: 'Museum', zh: '博物馆' },
  arts: { en: 'Arts', zh: '艺术演出' },
  cinema: { en: 'Cinema', zh: '电影院' },
  sight: { en: 'Sight', zh: '景点' },
  park: { en: 'Park', zh: '公园' },
  shopping: { en: 'Shopping', zh: '购物' },
  hotel: { en: 'Hotel', zh: '酒店' },
  other: { en: 'Other', zh: '其他' },
};

export const category = idsOf(categoryLabels);
export type Category = keyof typeof categoryLabels;
