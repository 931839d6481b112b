import type { matchingContract } from '@expat/contract/matching';
import { defineStrings, type ErrorWording } from '../../i18n';

export const errors: ErrorWording<typeof matchingContract> = {
  status_hidden: { en: 'You’re hidden, so you can’t like anyone.', zh: '你正在隐身，暂时无法使用“喜欢”。' },
  profile_withheld: {
    en: 'You can’t like anyone while your profile is hidden after reports.',
    zh: '你的资料因被举报已隐藏，暂时无法使用“喜欢”。',
  },
  met_tonight_closed: { en: 'Met tonight has closed for this event.', zh: '这场活动的“今晚相遇”已结束。' },
  too_many_trips: {
    en: 'You can have up to {{maxTrips}} trips. Delete one first.',
    zh: '最多添加 {{maxTrips}} 个行程，请先删除一个。',
  },
  trip_dates_reversed: { en: 'The last day can’t be before the first.', zh: '结束日期不能早于开始日期。' },
  trip_in_past: {
    en: 'Those dates have already passed in that city. Choose later ones.',
    zh: '按当地时间，所选日期已过，请重新选择。',
  },
  trip_too_long: {
    en: 'A trip can last up to {{maxTripDays}} days. For a longer stay, change your home city.',
    zh: '行程最长 {{maxTripDays}} 天。如果要长住，请修改常住城市。',
  },
  trip_too_distant: {
    en: 'A trip must start within {{maxTripLeadDays}} days.',
    zh: '只能添加 {{maxTripLeadDays}} 天内出发的行程。',
  },
};

export const useStrings = defineStrings('matching', {
  people: { en: 'People', zh: '遇见' },
  like: { en: 'Like', zh: '喜欢' },
  pass: { en: 'Pass', zh: '跳过' },
  undoPass: { en: 'Undo pass', zh: '撤销跳过' },
  viewProfile: { en: 'View full profile', zh: '查看主页' },
  changeStatus: { en: 'Change', zh: '修改' },
  empty: { en: 'No one new for now', zh: '暂时没有新的推荐' },
  emptyDetail: {
    en: 'You’ve seen everyone who fits your filters. Widen them, or come back later.',
    zh: '符合条件的人都看过了，可以放宽筛选，或稍后再来。',
  },
  changeFilters: { en: 'Change filters', zh: '调整筛选' },

  filters: { en: 'Filters', zh: '筛选' },
  filtersSummary: { en: 'Filters: {{summary}}', zh: '筛选：{{summary}}' },
  where: { en: 'Where', zh: '范围' },
  oneCity: { en: 'One city', zh: '指定城市' },
  theirStatus: { en: 'Their status', zh: '对方状态' },
  all: { en: 'Everyone', zh: '不限' },
  friends: { en: 'Friends', zh: '交友' },
  dating: { en: 'Dating', zh: '约会' },
  age: { en: 'Age', zh: '年龄' },
  minAge: { en: 'Minimum age', zh: '最小年龄' },
  maxAge: { en: 'Maximum age', zh: '最大年龄' },
  applyFilters: { en: 'Show people', zh: '确定' },
  resetFilters: { en: 'Reset', zh: '重置' },

  interests: { en: 'You both enjoy: {{names}}', zh: '你们都喜欢{{names}}' },
  tastes: { en: 'Same taste: {{names}}', zh: '你们都爱{{names}}' },
  countries: { en: 'You’ve both been to {{names}}', zh: '你们都去过{{names}}' },
  speaksWhatYouLearn: { en: 'Can help with your {{names}}', zh: '可以陪你练{{names}}' },
  learnsWhatYouSpeak: { en: 'You can help with their {{names}}', zh: '你可以陪对方练{{names}}' },
  languages: { en: 'You both speak {{names}}', zh: '你们都会说{{names}}' },
  savedVenues: { en: 'You both saved {{names}}', zh: '你们都收藏了{{names}}' },
  ratedVenues: { en: 'You both rated {{names}} highly', zh: '你们都给{{names}}打了高分' },

  matchTitle: { en: "It's a match", zh: '配对成功' },
  matchDetail: { en: 'You and {{name}} would both like to meet.', zh: '你和 {{name}} 都想认识对方。' },
  sayHello: { en: 'Say hello', zh: '打个招呼' },
  later: { en: 'Later', zh: '稍后再说' },

  metTonight: { en: 'Met tonight', zh: '今晚相遇' },
  metTonightAt: { en: 'Met tonight: {{title}}', zh: '今晚相遇：{{title}}' },
  invitation: { en: 'Find the people you met', zh: '找到你在活动上遇见的人' },
  invitationDetail: {
    en: 'Only checked-in guests who opt in can see each other here, until {{time}}.',
    zh: '只有已签到并选择加入的人才能互相看到，开放至 {{time}}。',
  },
  optIn: { en: 'Count me in', zh: '我要加入' },
  optOut: { en: 'Leave', zh: '退出' },
  noGuests: { en: 'No more guests for now', zh: '暂时没有更多人了' },
  noGuestsDetail: { en: 'Others can opt in until {{time}}.', zh: '其他人在 {{time}} 前都可以加入。' },
  refresh: { en: 'Refresh', zh: '刷新' },
  goToPeople: { en: 'Go to People', zh: '去“遇见”看看' },

  trips: { en: 'Trips', zh: '行程' },
  tripsDetail: {
    en: 'People in that city see you as visiting, with your dates. Its Discover page is kept for offline use.',
    zh: '当地的人会看到你即将到访及行程日期，该城市的“发现”页也可以离线查看。',
  },
  noTrips: { en: 'Going somewhere?', zh: '准备去哪儿？' },
  addTrip: { en: 'Add a trip', zh: '添加行程' },
  editTrip: { en: 'Edit trip', zh: '编辑行程' },
  firstDay: { en: 'First day', zh: '开始日期' },
  lastDay: { en: 'Last day', zh: '结束日期' },
  tripSummary: { en: 'In {{city}}, {{dates}}', zh: '{{dates}}在{{city}}' },
  visiting: { en: 'Visiting, {{dates}}', zh: '{{dates}}到访' },
  deleteTrip: { en: 'Delete this trip?', zh: '删除这个行程？' },
  tripPeople: { en: 'People there', zh: '当地的人' },
  tripPlaces: { en: 'Places there', zh: '当地好去处' },
});
