import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('drafts', {
  title: { en: 'Drafts', zh: '草稿箱' },
  empty: { en: 'No drafts', zh: '草稿箱是空的' },
  emptyDetail: {
    en: 'What you write is saved here until it’s sent.',
    zh: '还没发出的内容会自动保存在这里。',
  },
  untitled: { en: 'No text yet', zh: '还没有文字' },
  draft: { en: 'Draft', zh: '草稿' },
  sending: { en: 'Sending', zh: '发送中' },
  waiting: { en: 'Waiting to send', zh: '等待发送' },
  refused: { en: 'Not sent', zh: '发送失败' },
  waitsForConnection: { en: 'It will be sent when you’re back online.', zh: '恢复网络后将自动发送。' },
  waitsForRetry: { en: 'We’ll try again shortly.', zh: '稍后将自动重试。' },
  waitsInQueue: { en: 'It will be sent after the one before it.', zh: '上一条发送完成后将自动发送。' },
  savedForLater: {
    en: 'Saved as a draft. It will be sent automatically.',
    zh: '已存入草稿箱，稍后将自动发送。',
  },
  resumed: { en: 'You’re continuing a saved draft.', zh: '已恢复上次的草稿。' },
  discard: { en: 'Discard', zh: '放弃草稿' },
  sendNow: { en: 'Send now', zh: '立即发送' },
  continueWriting: { en: 'Continue', zh: '继续编辑' },
  deleteDraft: { en: 'Delete this draft?', zh: '删除这条草稿？' },
  deleteWarning: { en: 'This can’t be undone.', zh: '删除后无法恢复。' },
  waitingCount: {
    en: { one: '1 draft is waiting to be sent.', other: '{{count}} drafts are waiting to be sent.' },
    zh: '有 {{count}} 条草稿等待发送。',
  },
  refusedCount: {
    en: { one: '1 draft couldn’t be sent.', other: '{{count}} drafts couldn’t be sent.' },
    zh: '有 {{count}} 条草稿发送失败。',
  },
  view: { en: 'View', zh: '查看' },
});
