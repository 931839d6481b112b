import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('settings', {
  title: { en: 'Settings', zh: '设置' },
  language: { en: 'Language', zh: '语言' },
  notifications: { en: 'Notifications', zh: '通知设置' },
  blockedMembers: { en: 'Blocked members', zh: '黑名单' },
  about: { en: 'About', zh: '关于' },
  account: { en: 'Account', zh: '账号' },
  signedInAs: { en: 'Signed in as {{address}}', zh: '当前账号：{{address}}' },
  exportData: { en: 'Export my data', zh: '导出我的数据' },
  signOut: { en: 'Sign out', zh: '退出登录' },
  signOutEverywhere: { en: 'Sign out everywhere', zh: '退出所有设备' },
  version: { en: 'Version {{version}}', zh: '版本 {{version}}' },
  terms: { en: 'Terms of use', zh: '用户协议' },
  privacy: { en: 'Privacy notice', zh: '隐私政策' },
  support: { en: 'Contact support', zh: '联系客服' },
  filingNumber: { en: 'Filing number', zh: '备案号' },
});
