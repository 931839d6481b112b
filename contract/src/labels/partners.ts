import { idsOf } from '../core/fields.ts';

export const partnerKindLabels = {
  reservation: { en: 'Reserve a table', zh: '订座' },
  delivery: { en: 'Order delivery', zh: '点外卖' },
  hotel: { en: 'Hotels', zh: '订酒店' },
  train: { en: 'Trains', zh: '火车票' },
  tours: { en: 'Tours and tickets', zh: '门票玩乐' },
  shopping: { en: 'Shop online', zh: '网上购物' },
  culture: { en: 'Culture tours', zh: '文化之旅' },
};

export const partnerKind = idsOf(partnerKindLabels);
export type PartnerKind = keyof typeof partnerKindLabels;
