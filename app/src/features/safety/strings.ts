import type { safetyContract } from '@expat/contract/safety';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('safety', {
  blockTitle: { en: 'Block {{name}}?', zh: '确定拉黑 {{name}}？' },
  blockMessage: {
    en: 'You’ll no longer see each other anywhere in the app. Any match, follow or meet-up between you ends. They won’t be notified.',
    zh: '拉黑后你们将互相不可见，配对、关注和见面安排都会结束。对方不会收到通知。',
  },
  blocked: { en: 'Blocked. You can undo this in Settings.', zh: '已拉黑，可在“设置”中解除。' },
  blockedMembers: { en: 'Blocked members', zh: '黑名单' },
  blockedOn: { en: 'Blocked {{date}}', zh: '{{date}} 拉黑' },
  noBlocks: { en: 'You haven’t blocked anyone', zh: '黑名单是空的' },
  noBlocksDetail: {
    en: 'You can block someone from their profile or your chat.',
    zh: '如需拉黑某人，可在其主页或聊天中操作。',
  },
  unblock: { en: 'Unblock', zh: '解除拉黑' },
  unblockTitle: { en: 'Unblock {{name}}?', zh: '确定将 {{name}} 移出黑名单？' },
  unblockMessage: {
    en: 'You’ll be able to see each other again. Your match and follows won’t be restored.',
    zh: '解除后你们可以再次看到对方，但之前的配对和关注不会恢复。',
  },
  unblocked: { en: 'Unblocked', zh: '已解除拉黑' },
  reportTitle: { en: 'Report this {{target}}', zh: '举报{{target}}' },
  reason: { en: 'What’s the problem?', zh: '请选择举报原因' },
  reasonRequired: { en: 'Choose a reason.', zh: '请先选择一个原因。' },
  anonymous: {
    en: 'Only our editors see your report. Nobody else learns who sent it.',
    zh: '举报内容仅编辑可见，对方不会知道举报人是谁。',
  },
  note: { en: 'What happened?', zh: '补充说明' },
  includeChat: { en: 'Include our chat', zh: '附上聊天记录' },
  includeChatDetail: {
    en: 'If you have chatted, editors see up to 20 recent messages.',
    zh: '如果你们聊过天，编辑最多可查看最近 20 条消息。',
  },
  emergency: {
    en: 'If someone is in danger now, call the police: 110 in mainland China.',
    zh: '如遇紧急危险，请立即报警（中国大陆请拨打 110）。',
  },
  sendReport: { en: 'Send report', zh: '提交举报' },
  reportSent: { en: 'Thank you for telling us', zh: '举报已提交' },
  reportSentDetail: {
    en: 'An editor will check it. We’ll notify you of the outcome.',
    zh: '编辑会尽快审核，有结果后会通知你。',
  },
  blockAuthor: { en: 'Block {{name}}', zh: '拉黑 {{name}}' },
});

export const errors: ErrorWording<typeof safetyContract> = {
  own_content: { en: 'You can’t report something you added yourself.', zh: '不能举报自己发布的内容。' },
};
