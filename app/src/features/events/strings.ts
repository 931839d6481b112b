import type { eventsContract } from '@expat/contract/events';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('events', {
  chooseCityPrompt: { en: 'Choose a city to see what’s on', zh: '选择城市，看看有什么活动' },
  noEvents: { en: 'Nothing is planned here yet', zh: '这里暂时还没有活动' },
  noEventsOfKind: { en: 'No events of this type are coming up', zh: '近期没有这类活动' },
  tryAnotherCity: { en: 'Try another city', zh: '换个城市看看' },
  showAllEvents: { en: 'Show all events', zh: '查看全部活动' },
  myTickets: { en: 'My tickets', zh: '我的门票' },

  free: { en: 'Free', zh: '免费' },
  full: { en: 'Full', zh: '已满' },
  going: { en: 'Going', zh: '已报名' },
  cancelled: { en: 'Cancelled', zh: '已取消' },
  started: { en: 'Under way', zh: '进行中' },
  ended: { en: 'Ended', zh: '已结束' },
  seatsLeft: { en: '{{count}} left', zh: '剩 {{count}} 个名额' },
  seatsTaken: { en: '{{taken}} of {{capacity}} seats taken', zh: '已报名 {{taken}}/{{capacity}} 人' },
  waitlistCount: { en: '{{count}} on the waitlist', zh: '{{count}} 人候补中' },
  about: { en: 'About', zh: '活动介绍' },
  showOtherLanguage: { en: 'Read in Chinese', zh: '查看英文介绍' },
  showOwnLanguage: { en: 'Read in English', zh: '查看中文介绍' },
  directions: { en: 'Directions', zh: '导航' },
  cancelledNotice: {
    en: 'This event was cancelled. Every payment is refunded in full.',
    zh: '活动已取消，所有款项将全额退回。',
  },

  chooseEvent: { en: 'Choose an event', zh: '选择活动' },
  removeEvent: { en: 'Remove event', zh: '移除活动' },

  manageEvents: { en: 'Manage events', zh: '管理活动' },
  period: { en: 'Period', zh: '时间范围' },
  upcoming: { en: 'Upcoming', zh: '未结束' },
  past: { en: 'Past', zh: '已结束' },
  noUpcomingEvents: { en: 'No upcoming events', zh: '没有未结束的活动' },
  noPastEvents: { en: 'No past events', zh: '没有已结束的活动' },
  newEvent: { en: 'New event', zh: '创建活动' },
  editEvent: { en: 'Edit event', zh: '编辑活动' },

  titleEn: { en: 'Title in English', zh: '英文标题' },
  titleZh: { en: 'Title in Chinese', zh: '中文标题' },
  descriptionEn: { en: 'Description in English', zh: '英文介绍' },
  descriptionZh: { en: 'Description in Chinese', zh: '中文介绍' },
  kind: { en: 'Type', zh: '类型' },
  startsAt: { en: 'Starts', zh: '开始时间' },
  startsAtHint: { en: 'Use the place’s local time.', zh: '按活动地点的当地时间。' },
  moveHint: {
    en: 'Use the place’s local time. Guests are notified if the time or place changes.',
    zh: '按活动地点的当地时间。修改时间或地点会通知所有报名者。',
  },
  price: { en: 'Price (¥)', zh: '票价（元）' },
  priceHint: { en: '0 for a free event.', zh: '免费活动填 0。' },
  priceRange: { en: 'Enter an amount from ¥0 to {{max}}.', zh: '请输入 ¥0 至 {{max}} 之间的金额。' },
  capacity: { en: 'Seats', zh: '名额' },
  noPaymentProvider: {
    en: 'WeChat Pay isn’t set up on this server, so only free events can be joined.',
    zh: '服务器尚未开通微信支付，目前只能报名免费活动。',
  },
  publish: { en: 'Publish event', zh: '发布活动' },
  published: { en: 'Event published', zh: '活动已发布' },
  cancelEvent: { en: 'Cancel event', zh: '取消活动' },
  cancelEventQuestion: { en: 'Cancel this event?', zh: '确定取消这场活动？' },
  cancelEventWarning: {
    en: 'Everyone who joined will be notified and refunded in full. This can’t be undone.',
    zh: '所有报名者都会收到通知并获得全额退款，此操作无法撤销。',
  },
  keepEvent: { en: 'Keep event', zh: '保留活动' },
  eventCancelled: { en: 'Event cancelled', zh: '活动已取消' },
});

export const errors: ErrorWording<typeof eventsContract> = {
  event_start_in_past: { en: 'Choose a start time in the future.', zh: '开始时间必须晚于现在。' },
  event_venue_unavailable: {
    en: 'That place is closed or no longer listed. Choose another.',
    zh: '该地点已停业或已下架，请另选一个。',
  },
  event_cancelled: { en: 'This event was cancelled.', zh: '活动已取消。' },
  event_move_too_late: {
    en: 'Guests have paid, so a moved event must start at least {{hours}} hours from now to leave them time for a refund.',
    zh: '已有人购票。修改时间或地点后，活动须至少在 {{hours}} 小时后开始，以便他们申请退款。',
  },
  capacity_below_seats_taken: {
    en: 'You can’t have fewer seats than the {{seatsTaken}} already taken.',
    zh: '名额不能少于已报名的 {{seatsTaken}} 人。',
  },
};
