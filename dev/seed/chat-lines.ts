/** The demo's chat messages. Both languages are listed so that the local translation server can look them up. */
export const demoChatLines = {
  askAboutSpice: {
    en: 'Hi Emma! I saw that you like Sichuan food too. How much spice can you take?',
    zh: '嗨 Emma！看到你也喜欢川菜，你能吃多辣？',
  },
  mediumSpice: {
    en: 'Medium, on a brave day. I’m still in training!',
    zh: '胆子大的时候能吃中辣，还在练习中！',
  },
  lastNightDinner: { en: 'This was my dinner last night.', zh: '这是我昨天的晚饭。' },
  takeMeThere: { en: 'That looks amazing. You have to take me.', zh: '看起来太香了，你一定要带我去。' },
  tableBooked: {
    en: 'I’ve booked a table by the window. See you at the door.',
    zh: '我订了靠窗的位子，到时候门口见。',
  },
  languageExchange: {
    en: 'Would you like to swap an hour of Chinese for an hour of English?',
    zh: '要不要一小时中文换一小时英语？',
  },
  tonesNeedHelp: {
    en: 'Yes please! My tones need all the help they can get.',
    zh: '好呀！我的声调太需要帮忙了。',
  },
  thanksForCoffee: {
    en: 'Thanks for the coffee. Your tones are better than you think.',
    zh: '谢谢你的咖啡，你的声调比你想的好多了。',
  },
  newBar: {
    en: 'A friend of mine just opened a tiny bar. Fancy trying it?',
    zh: '我朋友刚开了一家小酒吧，想去试试吗？',
  },
  weekendRide: {
    en: 'Are you cycling along the river again this weekend?',
    zh: '这个周末你还去江边骑车吗？',
  },
  sundayMorning: { en: 'Sunday morning, if it doesn’t rain.', zh: '不下雨的话，周日早上去。' },
};
