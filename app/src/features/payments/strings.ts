import type { paymentsContract } from '@expat/contract/payments';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('payments', {
  offline: { en: 'You can’t pay while offline.', zh: '离线时无法支付。' },
  notConfigured: { en: 'WeChat Pay isn’t available here yet.', zh: '暂未开通微信支付。' },
  notInstalled: { en: 'Install WeChat to pay with WeChat Pay.', zh: '请先安装微信，再使用微信支付。' },
  failed: { en: 'Payment failed. You weren’t charged.', zh: '支付失败，未扣款。' },
  expired: { en: 'The time to pay has run out. Start again.', zh: '支付已超时，请重新发起。' },
  unconfirmed: {
    en: 'We’re confirming your payment with WeChat Pay. There’s no need to pay again.',
    zh: '正在确认支付结果，请勿重复支付。',
  },
});

export const errors: ErrorWording<typeof paymentsContract> = {
  refund_not_failed: { en: 'This refund has already been handled.', zh: '这笔退款已被处理。' },
  own_refund: { en: 'Another editor has to record your own refund.', zh: '你本人的退款需由其他编辑登记。' },
  payment_unavailable: {
    en: 'WeChat Pay isn’t answering. Try again in a moment.',
    zh: '微信支付暂时没有响应，请稍后再试。',
  },
};
