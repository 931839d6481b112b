import type { followsContract } from '@expat/contract/follows';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('follows', {
  follow: { en: 'Follow', zh: '关注' },
  isFollowing: { en: 'Following', zh: '已关注' },
  title: { en: 'Connections', zh: '关注与粉丝' },
  followers: { en: 'Followers', zh: '粉丝' },
  followerCount: { en: { one: '1 follower', other: '{{total}} followers' }, zh: '{{total}} 粉丝' },
  noFollowers: { en: 'No followers yet', zh: '还没有粉丝' },
  noFollowing: { en: 'Not following anyone yet', zh: '还没有关注任何人' },
  findExperts: { en: 'Find Experts', zh: '看看达人' },
  experts: { en: 'Experts to follow', zh: '推荐达人' },
  expertsDetail: {
    en: 'People our editors trust to know their city. Those near you come first.',
    zh: '由编辑认证、熟悉本地的达人，同城的排在前面。',
  },
  noExperts: { en: 'No Experts yet', zh: '暂时还没有达人' },
});

export const errors: ErrorWording<typeof followsContract> = {
  cannot_follow_self: { en: 'You can’t follow yourself.', zh: '不能关注自己。' },
  follow_limit_reached: {
    en: 'You can follow up to {{max}} people. Unfollow someone first.',
    zh: '最多可以关注 {{max}} 人，请先取消一些关注。',
  },
};
