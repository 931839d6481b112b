import { idsOf } from '../core/fields.ts';

export const reportTargetLabels = {
  profile: { en: 'profile', zh: '个人资料' },
  review: { en: 'review', zh: '点评' },
  post: { en: 'post', zh: '动态' },
  comment: { en: 'comment', zh: '评论' },
  story: { en: 'story', zh: '故事' },
  message: { en: 'message', zh: '消息' },
  venue: { en: 'place', zh: '地点' },
  guide: { en: 'list', zh: '清单' },
};
export type ReportTargetType = keyof typeof reportTargetLabels;
export const reportTargetType = idsOf(reportTargetLabels);
