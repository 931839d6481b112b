import { type Bilingual, idsOf } from '../core/fields.ts';

export const phraseGroupLabels = {
  greeting: { en: 'Hello', zh: '打招呼' },
  planning: { en: 'Making plans', zh: '约时间' },
  arriving: { en: 'On the way', zh: '在路上' },
  dining: { en: 'At the table', zh: '餐桌上' },
  parting: { en: 'Afterwards', zh: '道别' },
} satisfies Record<string, Bilingual>;
export type PhraseGroup = keyof typeof phraseGroupLabels;

/** Messages store these ids, so an id must keep its meaning and is never removed. */
export const phraseLabels = {
  hello: { group: 'greeting', en: 'Hi! Nice to meet you.', zh: '你好！很高兴认识你。' },
  how_is_your_day: { group: 'greeting', en: 'How’s your day going?', zh: '今天过得怎么样？' },
  how_long_here: { group: 'greeting', en: 'How long have you lived here?', zh: '你在这里住多久了？' },
  favourite_place: {
    group: 'greeting',
    en: 'What’s your favourite place in town?',
    zh: '这座城市你最喜欢哪里？',
  },
  weekend_hobbies: { group: 'greeting', en: 'What do you like to do at weekends?', zh: '你周末喜欢做什么？' },
  language_exchange: {
    group: 'greeting',
    en: 'Want to practise each other’s language?',
    zh: '要不要互相练练语言？',
  },
  say_it_simply: { group: 'greeting', en: 'Could you say that more simply?', zh: '可以说得简单一点吗？' },
  friends_only: { group: 'greeting', en: 'I’m just here to make friends.', zh: '我只是想交个朋友。' },

  get_coffee: { group: 'planning', en: 'Would you like to get a coffee?', zh: '要不要一起喝杯咖啡？' },
  get_dinner: { group: 'planning', en: 'Shall we have dinner?', zh: '一起吃个晚饭吧？' },
  when_free: { group: 'planning', en: 'When are you free?', zh: '你什么时候有空？' },
  free_this_weekend: { group: 'planning', en: 'Are you free this weekend?', zh: '这个周末你有空吗？' },
  sounds_good: { group: 'planning', en: 'Sounds good!', zh: '好呀！' },
  another_time: { group: 'planning', en: 'Could we pick another time?', zh: '可以换个时间吗？' },
  somewhere_public: {
    group: 'planning',
    en: 'I’d rather meet somewhere public.',
    zh: '我想约在公共场所见面。',
  },
  cannot_make_it: { group: 'planning', en: 'Sorry, I can’t make it.', zh: '抱歉，我去不了了。' },

  on_my_way: { group: 'arriving', en: 'I’m on my way.', zh: '我已经在路上了。' },
  late_10: { group: 'arriving', en: 'Running 10 minutes late', zh: '我会晚到 10 分钟' },
  late_30: { group: 'arriving', en: 'Running 30 minutes late, sorry!', zh: '抱歉，我会晚到 30 分钟！' },
  no_rush: { group: 'arriving', en: 'No rush, take your time.', zh: '不着急，慢慢来。' },
  arrived: { group: 'arriving', en: 'I’m here, by the entrance.', zh: '我到了，在门口。' },
  inside: { group: 'arriving', en: 'I’m inside and have a table.', zh: '我在里面，已经有位子了。' },
  where_are_you: { group: 'arriving', en: 'Where are you now?', zh: '你到哪儿了？' },
  cannot_find_it: {
    group: 'arriving',
    en: 'I can’t find it. Could you send a photo?',
    zh: '我找不到地方，可以发张照片吗？',
  },

  you_order: { group: 'dining', en: 'Could you order for us?', zh: '你来点菜好吗？' },
  see_prices: { group: 'dining', en: 'Can we see the prices first?', zh: '可以先看一下价格吗？' },
  not_spicy: { group: 'dining', en: 'Not too spicy for me, please.', zh: '我不太能吃辣。' },
  vegetarian: { group: 'dining', en: 'I don’t eat meat or seafood.', zh: '我不吃肉，也不吃海鲜。' },
  nut_allergy: { group: 'dining', en: 'I’m allergic to peanuts and tree nuts.', zh: '我对花生和坚果过敏。' },
  no_alcohol: { group: 'dining', en: 'I don’t drink alcohol.', zh: '我不喝酒。' },
  split_bill: { group: 'dining', en: 'Split the bill?', zh: '我们 AA 吧？' },
  my_treat: { group: 'dining', en: 'It’s my treat.', zh: '这次我请客。' },

  have_to_go: { group: 'parting', en: 'I need to go now.', zh: '我得先走了。' },
  great_time: { group: 'parting', en: 'I had a great time.', zh: '今天很开心。' },
  thank_you: { group: 'parting', en: 'Thank you so much!', zh: '太谢谢你了！' },
  message_when_home: { group: 'parting', en: 'Message me when you get home.', zh: '到家了跟我说一声。' },
  home_now: { group: 'parting', en: 'I’m home.', zh: '我到家了。' },
  meet_again: { group: 'parting', en: 'Let’s do it again soon.', zh: '下次再约！' },
  not_a_fit: {
    group: 'parting',
    en: 'Thanks, but I don’t think we’re a good fit.',
    zh: '谢谢你，不过我觉得我们不太合适。',
  },
  good_night: { group: 'parting', en: 'Good night!', zh: '晚安！' },
} satisfies Record<string, Bilingual & { group: PhraseGroup }>;

export const phraseId = idsOf(phraseLabels);
export type PhraseId = keyof typeof phraseLabels;
