import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('chat', {
  title: { en: 'Chats', zh: '消息' },
  newMatches: { en: 'New matches', zh: '新配对' },
  noMatches: { en: 'No matches yet', zh: '还没有配对' },
  noMatchesDetail: {
    en: 'When you and someone like each other, you can chat here.',
    zh: '互相喜欢即可配对，配对后就能在这里聊天。',
  },
  noConversations: { en: 'Pick a new match and say hello', zh: '和刚配对的人打个招呼吧' },
  sayHello: { en: 'Say hello', zh: '打个招呼吧' },
  unreadCount: {
    en: { one: '1 unread message', other: '{{count}} unread messages' },
    zh: '{{count}} 条未读消息',
  },
  ownPreview: { en: 'You: {{preview}}', zh: '你：{{preview}}' },
  draftPreview: { en: 'Draft: {{preview}}', zh: '[草稿] {{preview}}' },
  imagePreview: { en: 'Photo', zh: '[照片]' },
  meetProposalPreview: { en: 'Meet-up proposal', zh: '[见面邀请]' },
  eventInvitePreview: { en: 'Event invitation', zh: '[活动邀请]' },
  hiddenPreview: { en: 'This message was hidden after a report.', zh: '这条消息因被举报已隐藏。' },

  friends: { en: 'Friends', zh: '交友' },
  dating: { en: 'Dating', zh: '约会' },
  matchedOn: { en: 'You matched with {{name}} on {{date}}', zh: '{{date}}，你和 {{name}} 配对成功' },
  viewProfile: { en: 'View profile', zh: '查看主页' },
  unmatch: { en: 'Unmatch', zh: '解除配对' },
  unmatchTitle: { en: 'Unmatch {{name}}?', zh: '和 {{name}} 解除配对？' },
  unmatchWarning: {
    en: 'This closes the chat for both of you and calls off any meet-up. It can’t be undone.',
    zh: '解除后双方都将无法查看聊天，约好的见面也会取消，且无法恢复。',
  },
  chatClosed: { en: 'This chat has closed', zh: '聊天已关闭' },
  backToChats: { en: 'Back to Chats', zh: '返回消息列表' },

  messageField: { en: 'Message', zh: '发消息' },
  send: { en: 'Send', zh: '发送' },
  sendPhoto: { en: 'Send a photo', zh: '发送照片' },
  tooLong: {
    en: 'Too long: {{length}} of {{limit}} characters.',
    zh: '消息太长：已输入 {{length}} 字，最多 {{limit}} 字。',
  },
  chatOffline: { en: 'Chat is unavailable until you’re back online.', zh: '恢复网络后才能继续聊天。' },
  proposeVenue: { en: 'Propose venue', zh: '约见面' },
  inviteToEvent: { en: 'Invite to event', zh: '约活动' },
  phrases: { en: 'Phrases', zh: '常用语' },
  phraseGroups: { en: 'Situation', zh: '场景' },
  phrasesHint: {
    en: 'Tap one to send it. You each read it in your own language.',
    zh: '点一下即可发送，内容会按你们各自的语言显示。',
  },

  viewPhoto: { en: 'View photo', zh: '查看照片' },
  copyOrShare: { en: 'Copy or share', zh: '复制或分享' },
  reportMessage: { en: 'Report message', zh: '举报这条消息' },
  sending: { en: 'Sending', zh: '发送中' },
  notSent: { en: 'Not sent', zh: '发送失败' },
  willRetry: { en: 'It will be sent automatically.', zh: '稍后将自动重发。' },
});
