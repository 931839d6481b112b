import { type Bilingual, idsOf } from '../core/fields.ts';

/** The switches in Settings. Each controls the pushes of one or more notification kinds. */
export const notificationCategoryLabels = {
  matches: { en: 'New matches', zh: '新配对' },
  messages: { en: 'Messages', zh: '聊天消息' },
  meetups: { en: 'Meet-ups', zh: '见面' },
  eventReminders: { en: 'Event reminders', zh: '活动提醒' },
  eventUpdates: { en: 'Event and ticket updates', zh: '活动与门票变动' },
  tips: { en: 'Tips', zh: '打赏' },
  payments: { en: 'Refunds and withdrawals', zh: '退款与提现' },
  social: { en: 'Followers and comments', zh: '粉丝与评论' },
  moderation: { en: 'Reports and account', zh: '举报与账号' },
};
export type NotificationCategory = keyof typeof notificationCategoryLabels;
export const notificationCategory = idsOf(notificationCategoryLabels);

/** The text of each kind, shared by the inbox and pushes. */
export const notificationTemplates = {
  match: {
    category: 'matches',
    en: 'You matched with {name}. Say hello!',
    zh: '你和 {name} 配对成功，打个招呼吧！',
  },
  proposalAccepted: {
    category: 'meetups',
    en: '{name} accepted your proposal to meet at {place}.',
    zh: '{name} 接受了你的见面邀请，地点是“{place}”。',
  },
  proposalDeclined: {
    category: 'meetups',
    en: '{name} declined your proposal to meet at {place}.',
    zh: '{name} 婉拒了你约在“{place}”的见面邀请。',
  },
  proposalCancelled: {
    category: 'meetups',
    en: '{name} cancelled the meet-up at {place}.',
    zh: '{name} 取消了在“{place}”的见面。',
  },
  meetupReminder: {
    category: 'meetups',
    en: 'Your meet-up with {name} at {place} is coming up.',
    zh: '你和 {name} 在“{place}”的见面快到时间了。',
  },
  meetupFollowUp: {
    category: 'meetups',
    en: 'How did it go at {place}? Your answer is private.',
    zh: '在“{place}”的见面还顺利吗？对方不会看到你的回答。',
  },
  eventReminder: {
    category: 'eventReminders',
    en: '“{event}” is coming up. Have your ticket ready.',
    zh: '“{event}”快开始了，请准备好门票。',
  },
  eventChanged: {
    category: 'eventUpdates',
    en: '“{event}” has changed. Check the time and place.',
    zh: '“{event}”有变动，请查看最新的时间和地点。',
  },
  eventCancelled: {
    category: 'eventUpdates',
    en: '“{event}” was cancelled. Anything you paid will be refunded.',
    zh: '“{event}”已取消，已付款项将原路退回。',
  },
  waitlistOffer: {
    category: 'eventUpdates',
    en: 'A seat at “{event}” is yours if you take it soon.',
    zh: '“{event}”有名额了，已为你限时保留，请尽快确认。',
  },
  ticketGranted: {
    category: 'eventUpdates',
    en: 'You were given a free ticket to “{event}”.',
    zh: '你获赠了一张“{event}”的门票。',
  },
  latePaymentSeated: {
    category: 'eventUpdates',
    en: 'Your payment arrived, and you have a seat at “{event}”.',
    zh: '已收到你的付款，“{event}”报名成功。',
  },
  latePaymentRefunded: {
    category: 'payments',
    en: 'Your payment for “{event}” arrived too late for a seat. We’re refunding {amount}.',
    zh: '“{event}”的付款到账时已无法报名，{amount} 将原路退回。',
  },
  ticketRefunded: {
    category: 'payments',
    en: '{amount} for “{event}” was refunded.',
    zh: '“{event}”的 {amount} 已原路退回。',
  },
  tipReceived: { category: 'tips', en: '{name} tipped you {amount}.', zh: '{name} 打赏了你 {amount}。' },
  tipRefunded: {
    category: 'payments',
    en: 'Your {amount} tip couldn’t be delivered and was refunded.',
    zh: '你的 {amount} 打赏未能送达，已原路退回。',
  },
  withdrawalPaid: {
    category: 'payments',
    en: 'Your withdrawal of {amount} was paid.',
    zh: '你的 {amount} 提现已打款。',
  },
  withdrawalRejected: {
    category: 'payments',
    en: 'Your withdrawal was rejected. {amount} is back in your wallet.',
    zh: '你的提现申请未通过，{amount} 已退回钱包。',
  },
  newFollower: { category: 'social', en: '{name} started following you.', zh: '{name} 关注了你。' },
  newComment: { category: 'social', en: '{name} commented on your post.', zh: '{name} 评论了你的动态。' },
  contentUnderReview: {
    category: 'moderation',
    en: 'Your {target} was reported and is hidden until an editor checks it.',
    zh: '你的{target}被多人举报，已暂时隐藏，等待编辑审核。',
  },
  contentHidden: {
    category: 'moderation',
    en: 'An editor hid your {target} because it breaks the community rules.',
    zh: '你的{target}违反社区规范，已被编辑隐藏。',
  },
  contentRestored: {
    category: 'moderation',
    en: 'An editor checked your {target}, and it is visible again.',
    zh: '你的{target}已通过审核，恢复显示。',
  },
  reportUpheld: {
    category: 'moderation',
    en: 'We took action on the {target} you reported. Thank you.',
    zh: '你举报的{target}已被处理，感谢你的反馈。',
  },
  reportDismissed: {
    category: 'moderation',
    en: 'An editor checked the {target} you reported and found it within the rules.',
    zh: '你举报的{target}经审核未发现违规，感谢你的反馈。',
  },
  expertGranted: {
    category: 'moderation',
    en: 'You’re now an Expert and can publish lists.',
    zh: '你已获得达人认证，现在可以发布清单了。',
  },
  expertRemoved: {
    category: 'moderation',
    en: 'Your Expert badge was removed.',
    zh: '你的达人认证已被取消。',
  },
} satisfies Record<string, Bilingual & { category: NotificationCategory }>;
export type NotificationKind = keyof typeof notificationTemplates;
export const notificationKind = idsOf(notificationTemplates);
