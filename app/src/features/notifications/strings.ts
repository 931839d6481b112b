import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('notifications', {
  title: { en: 'Notifications', zh: '通知' },
  unread: { en: 'Unread', zh: '未读' },
  empty: { en: 'No notifications yet', zh: '还没有通知' },
  emptyDetail: {
    en: 'Matches, meet-up replies, tips and event news will appear here.',
    zh: '配对、见面回复、打赏和活动消息都会显示在这里。',
  },
  updateRequired: { en: 'Update the app to open this.', zh: '请更新应用后查看。' },
  settings: { en: 'Notification settings', zh: '通知设置' },
  categories: { en: 'Push notifications', zh: '推送通知' },
  categoriesDetail: {
    en: 'What you turn off still appears in the app, silently.',
    zh: '关闭后不再推送，但仍可在应用内查看。',
  },
  lockScreen: { en: 'Lock screen', zh: '锁屏' },
  previews: { en: 'Message previews', zh: '显示消息内容' },
  previewsDetail: { en: 'Show who wrote and what they said.', zh: '在通知中显示发送人和消息内容。' },
  permissionOff: { en: 'Notifications are off on this phone.', zh: '这台手机还没有开启通知。' },
  turnOn: { en: 'Turn on', zh: '去开启' },
  pushUnavailable: { en: 'Push notifications aren’t available yet', zh: '暂未开通推送通知' },
  pushUnavailableDetail: { en: 'Everything still appears in the app.', zh: '所有通知仍可在应用内查看。' },
});
