import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('calendar', {
  addToCalendar: { en: 'Add to calendar', zh: '添加到日历' },
  accessDenied: { en: 'Calendar access is off', zh: '未开启日历权限' },
  howToAllow: {
    en: 'To turn it on, open your phone’s Settings, choose Expat Social and allow it there.',
    zh: '请在手机“设置”中找到“Expat 社交”并开启权限。',
  },
  openSettings: { en: 'Open Settings', zh: '前往设置' },
  openFailed: {
    en: 'No calendar app could open this. Install one and try again.',
    zh: '没有找到可用的日历应用，请安装后重试。',
  },
});
