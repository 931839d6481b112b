import type { ticketsContract } from '@expat/contract/tickets';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('tickets', {
  editEvent: { en: 'Edit event', zh: '编辑活动' },
  openDoor: { en: 'Check guests in', zh: '现场签到' },
  inviteMatch: { en: 'Invite a match', zh: '约人一起去' },
  postAbout: { en: 'Post about it', zh: '发动态' },
  metTonight: { en: 'Met tonight', zh: '今晚相遇' },
  metTonightDetail: { en: 'Find the people you met there', zh: '找到你在活动上遇见的人' },

  join: { en: 'Join', zh: '报名' },
  full: { en: 'Full', zh: '已满' },
  started: { en: 'Too late to join', zh: '报名已截止' },
  ended: { en: 'This event has ended', zh: '活动已结束' },
  needsConnection: { en: 'You’re offline. Reconnect to do this.', zh: '当前离线，联网后才能操作。' },
  viewTicket: { en: 'View ticket', zh: '查看门票' },
  refundableUntil: { en: 'Refundable until {{deadline}}', zh: '{{deadline}} 前可退款' },
  refundsClosed: {
    en: 'Not refundable: refunds closed on {{deadline}}',
    zh: '不可退款，退款已于 {{deadline}} 截止',
  },

  seatHeld: { en: 'Your seat is held for another {{countdown}}', zh: '名额已为你保留，剩余 {{countdown}}' },
  seatOffered: {
    en: 'A seat opened up. It’s yours for another {{countdown}}',
    zh: '有名额了，已为你保留，剩余 {{countdown}}',
  },
  paying: { en: 'Paying…', zh: '支付中…' },
  resumePayment: { en: 'Resume payment', zh: '继续支付' },
  takeSeat: { en: 'Take the seat', zh: '确认参加' },
  takeSeatFor: { en: 'Take the seat for {{price}}', zh: '支付 {{price}} 参加' },
  releaseSeat: { en: 'Give up the seat', zh: '放弃名额' },
  releaseQuestion: { en: 'Give up your seat?', zh: '确定放弃名额？' },
  releaseWarning: { en: 'Someone else can take it at once.', zh: '名额会立即让给其他人。' },
  keepSeat: { en: 'Keep my seat', zh: '保留名额' },
  seatReleased: { en: 'Your seat was released', zh: '名额已释放' },

  joinWaitlist: { en: 'Join the waitlist', zh: '加入候补' },
  leaveWaitlist: { en: 'Leave the waitlist', zh: '退出候补' },
  waitlistExplanation: {
    en: 'Freed seats are offered to the waitlist in order.',
    zh: '有名额空出时，将按候补顺序通知。',
  },
  waitlistPosition: {
    en: 'You’re number {{position}} on the waitlist. We’ll tell you when a seat opens up.',
    zh: '你排在候补第 {{position}} 位，有名额时会通知你。',
  },
  leaveWaitlistQuestion: { en: 'Leave the waitlist?', zh: '确定退出候补？' },
  leaveWaitlistWarning: { en: 'If you join it again, you start at the back.', zh: '再次加入需要重新排队。' },

  ticket: { en: 'Ticket', zh: '门票' },
  myTickets: { en: 'My tickets', zh: '我的门票' },
  period: { en: 'Period', zh: '时间范围' },
  upcoming: { en: 'Upcoming', zh: '待参加' },
  history: { en: 'Past and refunded', zh: '历史与退款' },
  onWaitlist: { en: 'On the waitlist', zh: '候补中' },
  noTickets: { en: 'No tickets yet', zh: '还没有门票' },
  noHistory: { en: 'No past tickets or refunds', zh: '还没有历史门票或退款' },
  browseEvents: { en: 'Browse events', zh: '去看看活动' },
  pending: { en: 'Seat held', zh: '名额保留中' },
  paid: { en: 'Paid', zh: '已支付' },
  confirmed: { en: 'Confirmed', zh: '报名成功' },
  checkedIn: { en: 'Checked in', zh: '已签到' },
  refunding: { en: 'Refund on its way', zh: '退款中' },
  refunded: { en: 'Refunded', zh: '已退款' },
  released: { en: 'Released', zh: '已释放' },
  failed: { en: 'Payment failed', zh: '支付失败' },
  complimentary: { en: 'Complimentary', zh: '赠票' },
  qrCode: { en: 'Ticket QR code', zh: '门票二维码' },
  showAtDoor: { en: 'Show this at the door. It works offline.', zh: '入场时出示，离线也能使用。' },
  checkedInAt: { en: 'Checked in at {{time}}', zh: '已于 {{time}} 签到' },
  pendingExplanation: {
    en: 'The QR code appears once the seat is confirmed.',
    zh: '报名成功后即可查看二维码。',
  },
  refundingExplanation: {
    en: '{{price}} is going back to your original payment method. A bank card can take up to 3 working days.',
    zh: '{{price}} 正在原路退回，银行卡最多需要 3 个工作日。',
  },
  refundedExplanation: {
    en: '{{price}} was returned to your original payment method.',
    zh: '{{price}} 已原路退回。',
  },
  invalidExplanation: { en: 'This ticket is no longer valid.', zh: '这张门票已失效。' },
  eventCancelled: { en: 'Event cancelled', zh: '活动已取消' },
  viewEvent: { en: 'Event details', zh: '活动详情' },
  refund: { en: 'Refund {{price}}', zh: '申请退款 {{price}}' },
  refundQuestion: { en: 'Refund this ticket?', zh: '确定退票？' },
  refundWarning: {
    en: 'Your seat is released at once, and the money goes back to your original payment method.',
    zh: '名额会立即释放，款项将原路退回。',
  },
  refundRequested: { en: 'Refund requested', zh: '已申请退款' },
});

export const errors: ErrorWording<typeof ticketsContract> = {
  event_full: { en: 'Every seat is taken. You can join the waitlist.', zh: '名额已满，可以加入候补。' },
  event_started: { en: 'This event has already started.', zh: '活动已经开始。' },
  seats_available: { en: 'A seat has opened up, so you can join now.', zh: '现在有名额，可以直接报名。' },
  ticket_exists: { en: 'This member already has a ticket.', zh: '该用户已有门票。' },
  ticket_used: { en: 'This ticket has already been used.', zh: '这张门票已经使用。' },
  refund_deadline_passed: { en: 'The refund deadline has passed.', zh: '已过退款截止时间。' },
};
