import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('safety', {
  block: { en: 'Block', zh: '拉黑' },
  blockTitle: { en: 'Block {{name}}?', zh: '确定拉黑 {{name}}？' },
  blockMessage: {
    en: 'You will no longer see each other anywhere in the app. Any match, follow or meet-up between you ends. They are not told.',
    zh: '拉黑后你们将互相不可见，配对、关注和见面安排都会结束。对方不会收到通知。',
  },
  blocked: { en: 'Blocked. You can undo this in Settings.', zh: '已拉黑，可在“设置”中解除。' },
  blockedMembers: { en: 'Blocked members', zh: '黑名单' },
  blockedOn: { en: 'Blocked {{date}}', zh: '{{date}} 拉黑' },
  noBlocks: { en: 'You haven’t blocked anyone', zh: '黑名单是空的' },
  noBlocksDetail: {
    en: 'You can block someone from their profile or your chat.',
    zh: '你可以在对方的主页或聊天中拉黑对方。',
  },
  unblock: { en: 'Unblock', zh: '解除拉黑' },
  unblockTitle: { en: 'Unblock {{name}}?', zh: '确定将 {{name}} 移出黑名单？' },
  unblockMessage: {
    en: 'You will be able to see each other again. Your match and follows do not come back.',
    zh: '解除后你们可以再次看到对方，但之前的配对和关注不会恢复。',
  },
  unblocked: { en: 'Unblocked', zh: '已解除拉黑' },
});
