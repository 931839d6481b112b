import { defineStrings } from '../../../i18n';

export const useStrings = defineStrings('door', {
  title: { en: 'Check-in', zh: '现场签到' },
  checkedInCount: { en: '{{checkedIn}} of {{total}} checked in', zh: '已签到 {{checkedIn}}/{{total}} 人' },
  checkDate: {
    en: 'Check the date: this event is on {{time}}.',
    zh: '请核对场次，本场活动的时间是 {{time}}。',
  },
  search: { en: 'Name or ticket code', zh: '搜索昵称或输入票码' },
  checkCode: { en: 'Check code {{code}}', zh: '核验票码 {{code}}' },
  noGuests: { en: 'Nobody has a ticket yet', zh: '还没有人报名' },
  noMatches: { en: 'No guests found', zh: '没有找到这位来宾' },
  checkIn: { en: 'Check in', zh: '签到' },
  undo: { en: 'Undo', zh: '撤销' },
  undone: { en: 'Check-in undone', zh: '已撤销签到' },
  arrivedAt: { en: 'Arrived at {{time}}', zh: '{{time}} 到场' },
  complimentary: { en: 'Complimentary', zh: '赠票' },

  cameraDenied: {
    en: 'Allow the camera in Settings to scan tickets. You can still type a code or a name.',
    zh: '请在系统设置中允许使用相机来扫码，也可以直接输入票码或昵称。',
  },
  cameraFailed: {
    en: 'The camera didn’t start. Type a code or a name.',
    zh: '相机无法启动，请输入票码或昵称。',
  },
  openSettings: { en: 'Settings', zh: '前往设置' },

  ready: { en: 'Ready to scan', zh: '等待扫码' },
  readyDetail: { en: 'Point the camera at a ticket.', zh: '请将相机对准门票二维码。' },
  checking: { en: 'Checking…', zh: '正在核验…' },
  requestFailed: { en: 'Couldn’t check', zh: '核验失败' },
  valid: { en: 'Valid', zh: '签到成功' },
  alreadyUsed: { en: 'Already used at {{time}}', zh: '已于 {{time}} 使用' },
  refunded: { en: 'Refunded', zh: '已退款' },
  cancelled: { en: 'Ticket cancelled', zh: '门票已取消' },
  unpaid: { en: 'Not paid', zh: '尚未支付' },
  wrongEvent: { en: 'Wrong event', zh: '不是本场活动' },
  unknown: { en: 'Not a ticket', zh: '无效票码' },
  unknownDetail: {
    en: 'Try the code under the QR, or the guest’s name.',
    zh: '可以输入二维码下方的票码或来宾昵称。',
  },

  grantTicket: { en: 'Give a free ticket', zh: '赠送门票' },
  searchMembers: { en: 'Name, email or phone number', zh: '昵称、邮箱或手机号' },
  grantExplanation: { en: 'Find the guest’s account', zh: '查找来宾的账号' },
  grantDetail: {
    en: 'For guests without WeChat Pay. The ticket takes a seat.',
    zh: '适用于没有微信支付的来宾，赠票会占用一个名额。',
  },
  noMembers: { en: 'No members found', zh: '没有找到用户' },
  grantQuestion: { en: 'Give {{name}} a free ticket?', zh: '确定赠送门票给 {{name}}？' },
  grant: { en: 'Give ticket', zh: '确认赠送' },
  granted: { en: '{{name}} now has a ticket', zh: '已赠票给 {{name}}' },
  grantNeedsSeat: {
    en: 'Every seat is taken. Add seats in Edit event first.',
    zh: '名额已满，请先在“编辑活动”中增加名额。',
  },
});
