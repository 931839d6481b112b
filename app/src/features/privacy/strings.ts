import type { privacyContract } from '@expat/contract/privacy';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('privacy', {
  irreversible: {
    en: 'This can’t be undone. If you sign in with {{address}} again, you’ll start from scratch.',
    zh: '注销后无法恢复。再次使用 {{address}} 登录会创建一个新账号。',
  },
  exportFirst: { en: 'Save a copy of my data first', zh: '先导出一份我的数据' },
  removed: { en: 'What is deleted', zh: '将被删除' },
  profile: { en: 'Profile, photos and videos', zh: '个人资料、照片和视频' },
  profileDetail: {
    en: 'With your likes, follows, saved places and points.',
    zh: '以及你的喜欢、关注、收藏和积分。',
  },
  chats: { en: 'Matches and chats', zh: '配对和聊天记录' },
  comments: { en: 'Comments', zh: '评论' },
  tickets: { en: 'Tickets for upcoming events', zh: '未开始活动的门票' },
  refundable: { en: '{{amount}} will be refunded.', zh: '{{amount}} 将原路退回。' },
  nonRefundable: {
    en: '{{amount}} in tickets is past the refund deadline and won’t be refunded.',
    zh: '有 {{amount}} 的门票已过退款期限，无法退回。',
  },
  kept: { en: 'What stays', zh: '将被保留' },
  reviewsDetail: {
    en: 'Without your name or photos. If you don’t want one to stay, delete it first.',
    zh: '不再显示你的昵称和照片。如不想保留，请先自行删除。',
  },
  records: { en: 'Payment records', zh: '支付记录' },
  recordsDetail: { en: 'Without your name.', zh: '不再关联你的身份。' },
  reports: { en: 'Anything in an open report', zh: '被举报且尚未处理的内容' },
  reportsDetail: { en: 'Until an editor closes it.', zh: '编辑处理完毕后清除。' },
  pendingWithdrawal: { en: 'Your withdrawal of {{amount}}', zh: '处理中的 {{amount}} 提现' },
  pendingWithdrawalDetail: { en: 'It will still be processed.', zh: '仍会照常处理。' },
  balance: { en: 'Your balance of {{amount}}', zh: '你的余额 {{amount}}' },
  claimBalance: { en: 'Pay it out to me', zh: '提现到我的账户' },
  forfeitWarning: { en: 'You will give up {{amount}} for good.', zh: '你将永久放弃这 {{amount}}。' },
  sendCode: { en: 'Send me a code', zh: '获取验证码' },
  confirmTitle: { en: 'Confirm it’s you', zh: '请验证身份' },
  deleteForever: { en: 'Delete my account', zh: '确认注销' },
  deleted: { en: 'Your account has been deleted.', zh: '账号已注销。' },
});

export const errors: ErrorWording<typeof privacyContract> = {
  balance_unclaimed: {
    en: 'You have money in your wallet. Choose what happens to it first.',
    zh: '你的钱包里还有余额，请先选择如何处理。',
  },
};
