import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('points', {
  resetsAt: { en: 'Top 50 · Resets {{date}}', zh: '前 50 名 · {{date}} 重新计分' },
  pointCount: { en: { one: '1 point', other: '{{count}} points' }, zh: '{{count}} 积分' },
  rank: { en: 'Rank {{rank}}', zh: '第 {{rank}} 名' },
  ownRank: { en: 'Your rank', zh: '我的排名' },
  unranked: { en: 'Unranked', zh: '未上榜' },
  winners: { en: 'Last month’s winners', zh: '上月前三名' },
  empty: { en: 'Nobody has points this month yet', zh: '本月还没有人获得积分' },
  howToEarn: { en: 'How to earn points', zh: '如何获得积分' },
  story: { en: 'Publish a story', zh: '发布故事' },
  checkIn: { en: 'Check in at an event', zh: '参加活动并签到' },
  review: { en: 'Review a place', zh: '点评一个地点' },
  post: { en: 'Write a post', zh: '发布动态' },
  rules: {
    en: 'The leaderboard starts again on the 1st of each month at midnight, Shanghai time. In a tie, whoever got there first ranks higher. You lose the points for anything that is deleted or hidden.',
    zh: '排行榜于每月 1 日 0 点（北京时间）重新计分。积分相同时，先达到的排名靠前。内容被删除或隐藏后，对应积分会被扣除。',
  },
});
