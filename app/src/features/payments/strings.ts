import type { paymentsContract } from '@expat/contract/payments';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('payments', {
  offline: { en: 'You can’t pay while offline.', zh: '离线时无法支付。' },
  notConfigured: { en: 'WeChat Pay isn’t available here yet.', zh: '暂未开通微信支付。' },
  notInstalled: { en: 'Install WeChat to pay with WeChat Pay.', zh: '请先安装微信，再使用微信支付。' },
  failed: { en: 'Payment failed. You weren’t charged.', zh: '支付失败，未扣款。' },
  expired: { en: 'The payment timed out. Start again.', zh: '支付已超时，请重新发起。' },
  confirmed: { en: 'Your payment went through.', zh: '支付成功。' },
  unconfirmed: {
    en: 'We’re confirming your payment with WeChat Pay. There’s no need to pay again.',
    zh: '正在确认支付结果，请勿重复支付。',
  },

  owedRefunds: { en: 'Refunds owed', zh: '待退款' },
  view_failed: { en: 'Needs attention', zh: '需处理' },
  view_inProgress: { en: 'In progress', zh: '退款中' },
  empty_failed: { en: 'No refunds have failed', zh: '没有失败的退款' },
  empty_inProgress: { en: 'No refunds are in progress', zh: '没有进行中的退款' },
  emptyDetail: {
    en: 'A refund stays here until the money is back with its payer.',
    zh: '退款到账前都会显示在这里。',
  },
  refund_pending: { en: 'Submitting', zh: '提交中' },
  refund_processing: { en: 'With WeChat Pay', zh: '微信处理中' },
  refund_failed: { en: 'Failed', zh: '退款失败' },
  owedSince: { en: 'Owed since {{time}}', zh: '发起时间：{{time}}' },
  transactionId: { en: 'WeChat Pay no. {{id}}', zh: '微信支付单号：{{id}}' },
  NOT_ENOUGH: {
    en: 'The merchant balance is too low. Top it up, then retry.',
    zh: '商户余额不足，请充值后重试。',
  },
  USER_ACCOUNT_ABNORMAL: {
    en: 'Their WeChat account can’t receive it. Repay them another way.',
    zh: '对方微信账户异常，请通过其他方式退款。',
  },
  ABNORMAL: {
    en: 'Their bank refused it. Resolve it in the merchant console, then retry.',
    zh: '银行退回了这笔退款，请在商户平台处理后重试。',
  },
  CLOSED: {
    en: 'WeChat Pay closed this refund. Retry to start a new one.',
    zh: '微信支付已关闭这笔退款，重试将重新发起。',
  },
  otherError: { en: 'WeChat Pay refused it ({{code}}).', zh: '微信支付拒绝了这笔退款（{{code}}）。' },
  retried: { en: 'Refund submitted again', zh: '已重新提交退款' },
  markRepaid: { en: 'Repaid another way', zh: '已线下退款' },
  markRepaidMessage: {
    en: 'Do this only after you have sent them {{amount}} yourself. It can’t be undone.',
    zh: '请在已自行向对方转账 {{amount}} 后再登记，此操作无法撤销。',
  },
  transferReference: { en: 'Transfer reference', zh: '转账单号' },
  confirmRepaid: { en: 'Mark as repaid', zh: '确认已退款' },
});

export const errors: ErrorWording<typeof paymentsContract> = {
  refund_not_failed: { en: 'This refund has already been handled.', zh: '这笔退款已被处理。' },
  own_refund: { en: 'Another editor has to record your own refund.', zh: '你本人的退款需由其他编辑登记。' },
  payment_unavailable: {
    en: 'WeChat Pay isn’t responding. Try again in a moment.',
    zh: '微信支付暂时没有响应，请稍后再试。',
  },
};
