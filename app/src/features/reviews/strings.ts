import type { reviewsContract } from '@expat/contract/reviews';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('reviews', {
  myReviews: { en: 'My reviews', zh: '我的点评' },
  noReviews: { en: 'No reviews yet', zh: '还没有点评' },
  noOwnReviewsDetail: {
    en: 'Been somewhere good? Tell the next person.',
    zh: '去过不错的地方？写给后来的人看看吧。',
  },
  findPlace: { en: 'Find a place to review', zh: '找个地点写点评' },

  starsOutOfFive: { en: '{{rating}} out of 5 stars', zh: '{{rating}} 星，满分 5 星' },
  starCount: { en: { one: '1 star', other: '{{count}} stars' }, zh: '{{count}} 星' },
  checkedIn: { en: 'Checked in here', zh: '曾在此签到' },
  treat: { en: 'Attended a treat here', zh: '参加过这里的请客活动' },
  oneYuanTreat: { en: 'Attended a ¥1 treat here', zh: '参加过这里的 ¥1 请客活动' },
  perHead: { en: '{{amount}} per person', zh: '人均 {{amount}}' },
  hiddenNotice: {
    en: 'Hidden after reports. Only you can see it.',
    zh: '这条点评因被举报已隐藏，仅自己可见。',
  },
  readReviews: { en: 'Read the reviews', zh: '看看大家怎么说' },
  readMore: { en: 'Read more', zh: '展开全文' },
  reviewOptions: { en: 'Review options', zh: '点评选项' },
  deleteTitle: { en: 'Delete this review?', zh: '删除这条点评？' },
  deleteMessage: {
    en: 'Its photos and its {{points}} points go with it.',
    zh: '照片会一并删除，获得的 {{points}} 积分也会扣除。',
  },
  deleted: { en: 'Review deleted', zh: '点评已删除' },

  reviewCount: { en: { one: '1 review', other: '{{count}} reviews' }, zh: '{{count}} 条点评' },
  histogramRow: { en: '{{rating}}-star reviews: {{count}}', zh: '{{rating}} 星点评：{{count}} 条' },
  locals: { en: 'Locals', zh: '本地用户' },
  internationals: { en: 'Internationals', zh: '国际用户' },
  usualSpend: { en: 'Usual spend', zh: '人均消费' },
  language: { en: 'Review language', zh: '点评语言' },

  writeReview: { en: 'Write a review', zh: '写点评' },
  editReview: { en: 'Edit your review', zh: '编辑点评' },
  rating: { en: 'Your rating', zh: '你的评分' },
  ratingRequired: { en: 'Choose 1 to 5 stars.', zh: '请选择 1 到 5 星。' },
  rating0: { en: 'Tap a star', zh: '点亮星星' },
  rating1: { en: 'Bad', zh: '很差' },
  rating2: { en: 'Disappointing', zh: '较差' },
  rating3: { en: 'Average', zh: '一般' },
  rating4: { en: 'Good', zh: '不错' },
  rating5: { en: 'Excellent', zh: '超赞' },
  body: { en: 'Your review', zh: '点评内容' },
  bodyPlaceholder: {
    en: 'What should people order or see? What would you want to know before going?',
    zh: '有什么值得点、值得看？去之前需要知道什么？',
  },
  bodyHint: { en: 'At least {{min}} characters.', zh: '至少 {{min}} 个字。' },
  tags: { en: 'Good to know', zh: '实用信息' },
  tagsHint: { en: 'Everyone reads these in their own language.', zh: '标签会按读者使用的语言显示。' },
  spend: { en: 'Spend per person (¥)', zh: '人均消费（元）' },
  spendHint: { en: 'In Chinese yuan. A rough figure is fine.', zh: '按人民币填写，大概金额即可。' },
  spendInvalid: {
    en: 'Enter an amount from {{min}} to {{max}}.',
    zh: '请输入 {{min}} 至 {{max}} 之间的金额。',
  },
  marks: { en: 'Shown with your review', zh: '点评将带有以下标记' },
  marksHint: { en: 'Added automatically, without a date.', zh: '由系统自动添加，不显示日期。' },
  replacesEarlier: {
    en: 'This replaces any earlier review you wrote of this place. If you checked in at an event here, the review says so.',
    zh: '这条点评会替换你之前对该地点的点评；如果你在这里的活动签到过，点评会带上标记。',
  },
  post: { en: 'Post review', zh: '发布点评' },
  posted: { en: 'Review posted. +{{points}} points', zh: '点评已发布，积分 +{{points}}' },
  saved: { en: 'Review saved', zh: '点评已保存' },
});

export const errors: ErrorWording<typeof reviewsContract> = {
  reviews_closed: {
    en: 'This place has closed, so it can’t be reviewed.',
    zh: '该地点已停业，无法再点评。',
  },
};
