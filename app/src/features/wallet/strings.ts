import type { walletContract } from '@expat/contract/wallet';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('wallet', {
  tip: { en: 'Tip', zh: '打赏' },
  tipMember: { en: 'Tip {{name}}', zh: '打赏 {{name}}' },
  tipAmount: { en: 'Tip amount', zh: '打赏金额' },
  custom: { en: 'Custom', zh: '自定义' },
  customAmount: { en: 'Amount in yuan', zh: '金额（元）' },
  tipRange: { en: 'From {{min}} to {{max}}', zh: '{{min}} 至 {{max}}' },
  tipOutOfRange: {
    en: 'A tip must be between {{min}} and {{max}}.',
    zh: '打赏金额须在 {{min}} 至 {{max}} 之间。',
  },
  invalidAmount: { en: 'Enter an amount such as 60 or 66.60.', zh: '请输入正确的金额，最多两位小数。' },
  tipNote: {
    en: 'The author gets all of it. A tip is a thank-you and unlocks nothing.',
    zh: '打赏全额归作者所有，不解锁任何内容。',
  },
  pay: { en: 'Pay with WeChat Pay', zh: '微信支付' },
  payAmount: { en: 'Pay {{amount}} with WeChat Pay', zh: '微信支付 {{amount}}' },
  tipSent: { en: 'You tipped {{amount}}', zh: '已打赏 {{amount}}' },
  tipThanks: { en: 'Thank you for backing good writing.', zh: '感谢你对好故事的支持。' },

  available: { en: 'Available', zh: '可用余额' },
  reserved: { en: '{{amount}} reserved for withdrawal', zh: '提现中 {{amount}}' },
  withdrawalProgress: { en: 'Progress to the {{min}} minimum', zh: '提现门槛进度（满 {{min}} 可提现）' },
  belowMinimum: {
    en: '{{amount}} more to reach the {{min}} withdrawal minimum.',
    zh: '满 {{min}} 可提现，还差 {{amount}}。',
  },
  withdraw: { en: 'Withdraw', zh: '提现' },
  history: { en: 'History', zh: '明细' },
  received: { en: 'Received', zh: '收到的打赏' },
  sent: { en: 'Sent', zh: '发出的打赏' },
  withdrawals: { en: 'Withdrawn', zh: '提现记录' },
  empty_received: { en: 'No tips received yet', zh: '还没有收到打赏' },
  empty_sent: { en: 'No tips sent yet', zh: '你还没有打赏过' },
  empty_withdrawals: { en: 'No withdrawals yet', zh: '还没有提现记录' },
  emptyDetail_received: {
    en: 'Readers can tip any story you publish.',
    zh: '发布故事后，读者就可以给你打赏。',
  },
  emptyDetail_sent: { en: 'When a story makes your day, tap Tip.', zh: '读到喜欢的故事，可以打赏作者。' },
  emptyDetail_withdrawals: {
    en: 'Your requests and their progress show here.',
    zh: '提现申请及处理进度会显示在这里。',
  },
  unnamedMember: { en: 'A member', zh: '一位用户' },
  storyUnavailable: { en: 'Story no longer available', zh: '故事已无法查看' },
  refunding: { en: 'Refunding', zh: '退款中' },
  refunded: { en: 'Refunded', zh: '已退款' },
  requested: { en: 'Pending', zh: '处理中' },
  paid: { en: 'Paid', zh: '已打款' },
  rejected: { en: 'Rejected', zh: '已驳回' },
  requestedAt: { en: 'Requested {{time}}', zh: '申请时间：{{time}}' },
  paidWithReference: {
    en: 'Paid {{time}} · reference {{reference}}',
    zh: '{{time}} 打款，转账单号：{{reference}}',
  },
  rejectedWithReason: { en: 'Returned to the balance: {{reason}}', zh: '已退回余额，原因：{{reason}}' },

  withdrawalHint: {
    en: '{{available}} available. The minimum is {{min}}, with no fee.',
    zh: '可提现 {{available}}，{{min}} 起提，不收手续费。',
  },
  withdrawalTooSmall: { en: 'The minimum withdrawal is {{min}}.', zh: '提现金额不能低于 {{min}}。' },
  withdrawalTooLarge: { en: 'You can withdraw up to {{max}}.', zh: '最多可提现 {{max}}。' },
  payoutMethod: { en: 'Pay me by', zh: '收款方式' },
  wechat: { en: 'WeChat', zh: '微信' },
  alipay: { en: 'Alipay', zh: '支付宝' },
  bank: { en: 'Bank card', zh: '银行卡' },
  accountName: { en: 'Name on the account', zh: '收款人姓名' },
  accountNameHint: {
    en: 'Exactly as registered. Only editors see these details.',
    zh: '须与实名信息一致，收款信息仅编辑可见。',
  },
  accountNumber_wechat: { en: 'WeChat ID or phone number', zh: '微信号或手机号' },
  accountNumber_alipay: { en: 'Alipay email or phone number', zh: '支付宝账号' },
  accountNumber_bank: { en: 'Bank and card number', zh: '开户行及卡号' },
  withdrawalNote: {
    en: 'We’ll send you a code to confirm. An editor then makes the transfer, and you’re told when it’s done.',
    zh: '提现需输入验证码确认。编辑完成打款后会通知你。',
  },
  sendCode: { en: 'Send code', zh: '获取验证码' },
  confirmWithdrawal: { en: 'Withdraw {{amount}}', zh: '确认提现 {{amount}}' },

  payouts: { en: 'Payouts', zh: '提现审核' },
  waiting: { en: 'To pay', zh: '待处理' },
  decided: { en: 'Handled', zh: '已处理' },
  empty_waiting: { en: 'No payouts are waiting', zh: '没有待处理的提现' },
  empty_decided: { en: 'No payouts handled yet', zh: '还没有已处理的提现' },
  markPaid: { en: 'Mark as paid', zh: '标记为已打款' },
  markPaidMessage: {
    en: 'First transfer {{amount}} to {{account}}, then enter the transfer’s reference. This can’t be undone.',
    zh: '请先向 {{account}} 转账 {{amount}}，再填写转账单号。此操作无法撤销。',
  },
  transferReference: { en: 'Transfer reference', zh: '转账单号' },
  confirmPaid: { en: 'Confirm payment', zh: '确认已打款' },
  reject: { en: 'Reject', zh: '驳回' },
  rejectMessage: {
    en: '{{amount}} returns to their balance, and they see your reason.',
    zh: '{{amount}} 将退回对方余额，对方会看到驳回原因。',
  },
  rejectClaimMessage: {
    en: 'This member has deleted their account, so they lose the {{amount}} for good.',
    zh: '该用户已注销，驳回后这 {{amount}} 将无法退还给对方。',
  },
  rejectionReason: { en: 'Reason', zh: '驳回原因' },
  confirmReject: { en: 'Reject withdrawal', zh: '确认驳回' },
});

export const errors: ErrorWording<typeof walletContract> = {
  self_tip: { en: 'You can’t tip your own story.', zh: '不能打赏自己的故事。' },
  tips_off: { en: 'Tips aren’t available on this phone.', zh: '当前设备暂不支持打赏。' },
  insufficient_balance: { en: 'That’s more than your available balance.', zh: '可用余额不足。' },
  own_withdrawal: {
    en: 'Another editor has to handle your own withdrawal.',
    zh: '你本人的提现需由其他编辑处理。',
  },
  withdrawal_already_requested: {
    en: 'Your first request already went through, without this change. Check it in your wallet.',
    zh: '你之前的提现申请已提交，本次修改未生效。请在钱包中查看。',
  },
  withdrawal_decided: { en: 'This withdrawal has already been handled.', zh: '这笔提现已被处理。' },
};
