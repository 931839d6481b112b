import { idsOf } from '../core/fields.ts';

/** Venues and members' tastes share these ids. */
export const cuisineLabels = {
  shanghainese: { en: 'Shanghainese', zh: '本帮菜' },
  sichuan: { en: 'Sichuan', zh: '川菜' },
  cantonese: { en: 'Cantonese', zh: '粤菜' },
  hunan: { en: 'Hunan', zh: '湘菜' },
  yunnan: { en: 'Yunnan', zh: '云南菜' },
  xinjiang: { en: 'Xinjiang', zh: '新疆菜' },
  dongbei: { en: 'Dongbei', zh: '东北菜' },
  chinese: { en: 'Chinese', zh: '中餐' },
  hotpot: { en: 'Hotpot', zh: '火锅' },
  dumplings: { en: 'Dumplings', zh: '饺子小笼' },
  dim_sum: { en: 'Dim sum', zh: '早茶点心' },
  noodles: { en: 'Noodles', zh: '面食' },
  barbecue: { en: 'Barbecue', zh: '烧烤' },
  seafood: { en: 'Seafood', zh: '海鲜' },
  japanese: { en: 'Japanese', zh: '日料' },
  korean: { en: 'Korean', zh: '韩餐' },
  thai: { en: 'Thai', zh: '泰国菜' },
  vietnamese: { en: 'Vietnamese', zh: '越南菜' },
  indian: { en: 'Indian', zh: '印度菜' },
  middle_eastern: { en: 'Middle Eastern', zh: '中东菜' },
  italian: { en: 'Italian', zh: '意大利菜' },
  french: { en: 'French', zh: '法餐' },
  spanish: { en: 'Spanish', zh: '西班牙菜' },
  mexican: { en: 'Mexican', zh: '墨西哥菜' },
  western: { en: 'Western', zh: '西餐' },
  burgers: { en: 'Burgers', zh: '汉堡' },
  pizza: { en: 'Pizza', zh: '披萨' },
  brunch: { en: 'Brunch', zh: '早午餐' },
  vegetarian: { en: 'Vegetarian', zh: '素食' },
  coffee: { en: 'Coffee', zh: '咖啡' },
  tea: { en: 'Tea', zh: '茶饮' },
  dessert: { en: 'Dessert', zh: '甜品' },
};

export const cuisine = idsOf(cuisineLabels);
export type Cuisine = keyof typeof cuisineLabels;
