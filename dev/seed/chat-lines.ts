/** The demo's chat messages. Both languages are listed so that the local translation server can look them up. */
export const demoChatLines = {
  askAboutSpice: {
    en: 'Hi! I saw that you love eating out too. How much spice can you take?',
    zh: '嗨！看到你也喜欢到处找好吃的，你能吃多辣？',
  },
  mediumSpice: {
    en: 'Medium, on a brave day. I’m still in training!',
    zh: '状态好的时候能吃中辣，还在练！',
  },
  lastNightDinner: { en: 'This was my dinner last night.', zh: '这是我昨天的晚饭。' },
  takeMeThere: { en: 'That looks amazing. You have to take me.', zh: '看着太香了，下次一定要带我去。' },
  tableBooked: {
    en: 'I’ve booked a table by the window. See you at the door.',
    zh: '我订了靠窗的位子，到时候门口见。',
  },
  coffeeThisWeek: {
    en: 'I know a quiet café near the old lanes. Free this week?',
    zh: '老弄堂附近有家很安静的咖啡馆，这周有空吗？',
  },
  gladly: { en: 'Yes! I’ve been meaning to try it.', zh: '有空！我一直想去那家。' },
  newBar: {
    en: 'A friend of mine just opened a tiny bar. Fancy trying it?',
    zh: '我朋友刚开了一家小酒吧，想去试试吗？',
  },
  weekendRide: {
    en: 'Are you cycling along the river again this weekend?',
    zh: '这个周末你还去江边骑车吗？',
  },
  sundayMorning: {
    en: 'Sunday morning, if it doesn’t rain. And have you seen this?',
    zh: '不下雨的话周日早上去。你看到这个活动了吗？',
  },
};
