import { idsOf } from '../core/fields.ts';

/** The English labels are lower-case, because they are inserted into sentences. */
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

export const reportReasonLabels = {
  spam: { en: 'Spam or advertising', zh: '垃圾信息或广告' },
  scam: { en: 'Scam or overcharging', zh: '诈骗或宰客' },
  harassment: { en: 'Harassment or hate', zh: '骚扰、辱骂或歧视' },
  sexual: { en: 'Sexual content', zh: '色情低俗' },
  violence: { en: 'Threats or illegal activity', zh: '威胁或违法行为' },
  fake: { en: 'Fake or inaccurate', zh: '虚假或不实信息' },
  privacy: { en: 'Shares private information', zh: '泄露他人隐私' },
  underage: { en: 'Involves someone under 18', zh: '涉及未成年人' },
  other: { en: 'Something else', zh: '其他问题' },
};
export type ReportReason = keyof typeof reportReasonLabels;
export const reportReason = idsOf(reportReasonLabels);
