import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('members', {
  me: { en: 'Me', zh: '我' },
  profile: { en: 'Profile', zh: '个人主页' },
  viewProfile: { en: 'View my profile', zh: '查看我的主页' },
  editProfile: { en: 'Edit profile', zh: '编辑资料' },
  message: { en: 'Message', zh: '发消息' },
  followers: { en: 'Followers', zh: '粉丝' },
  points: { en: 'Points', zh: '积分' },
  noContent: { en: 'No reviews, posts or stories yet.', zh: '还没有点评、动态或故事。' },

  plans: { en: 'Plans', zh: '安排' },
  savedVenues: { en: 'Saved', zh: '收藏' },
  trips: { en: 'Trips', zh: '行程' },
  myGuides: { en: 'My lists and guides', zh: '我的清单与攻略' },
  drafts: { en: 'Drafts', zh: '草稿箱' },
  draftCount: { en: { one: '1 draft', other: '{{count}} drafts' }, zh: '{{count}} 条草稿' },
  inbox: { en: 'Notifications', zh: '通知' },
  unreadCount: { en: '{{count}} unread', zh: '{{count}} 条未读' },
  settings: { en: 'Settings', zh: '设置' },
});
