import { idsOf } from '../core/fields.ts';

/** Each key is `<target type>.<verb>`. The action log resolves its target ID by that type. */
export const editorActionLabels = {
  'event.create': { en: 'Created an event', zh: '创建了活动' },
  'event.update': { en: 'Edited an event', zh: '修改了活动' },
  'event.cancel': { en: 'Cancelled an event', zh: '取消了活动' },
  'ticket.checkIn': { en: 'Checked a guest in', zh: '为来宾签到' },
  'ticket.undoCheckIn': { en: 'Undid a check-in', zh: '撤销了签到' },
  'ticket.grant': { en: 'Gave a free ticket', zh: '赠送了门票' },
  'refund.retry': { en: 'Retried a refund', zh: '重试了退款' },
  'refund.settle': { en: 'Recorded a manual refund', zh: '登记了线下退款' },
  'withdrawal.pay': { en: 'Marked a withdrawal paid', zh: '确认提现已打款' },
  'withdrawal.reject': { en: 'Rejected a withdrawal', zh: '驳回了提现' },
  'guide.create': { en: 'Published a list or guide', zh: '发布了清单或攻略' },
  'guide.update': { en: 'Edited a list or guide', zh: '修改了清单或攻略' },
  'guide.delete': { en: 'Deleted a list or guide', zh: '删除了清单或攻略' },
  'venue.create': { en: 'Added a place', zh: '添加了地点' },
  'venue.update': { en: 'Edited a place', zh: '修改了地点' },
  'venue.verify': { en: 'Verified a place', zh: '核实了地点' },
  'venue.close': { en: 'Marked a place closed', zh: '将地点标记为已停业' },
  'venue.reopen': { en: 'Reopened a place', zh: '将地点恢复营业' },
  'venue.merge': { en: 'Merged a duplicate place', zh: '合并了重复地点' },
  'case.hide': { en: 'Hid reported content', zh: '隐藏了被举报内容' },
  'case.keep': { en: 'Kept reported content', zh: '保留了被举报内容' },
  'case.restore': { en: 'Restored hidden content', zh: '恢复了已隐藏内容' },
  'member.suspend': { en: 'Suspended a member', zh: '封禁了用户' },
  'member.liftSuspension': { en: 'Lifted a suspension', zh: '解除了封禁' },
  'member.grantExpert': { en: 'Granted the Expert badge', zh: '授予了达人认证' },
  'member.removeExpert': { en: 'Removed the Expert badge', zh: '取消了达人认证' },
};

export type EditorAction = keyof typeof editorActionLabels;
export const editorAction = idsOf(editorActionLabels);
