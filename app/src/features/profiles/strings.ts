import type { profilesContract } from '@expat/contract/profiles';
import { defineStrings, type ErrorWording } from '../../i18n';

export const errors: ErrorWording<typeof profilesContract> = {
  under_age: { en: 'You must be 18 or older to join.', zh: '年满 18 周岁才能使用。' },
};

export const useStrings = defineStrings('profiles', {
  editProfile: { en: 'Edit profile', zh: '编辑资料' },
  stepCount: { en: 'Step {{number}} of {{total}}', zh: '第 {{number}} 步，共 {{total}} 步' },
  finish: { en: 'Finish', zh: '完成' },
  saved: { en: 'Profile saved', zh: '资料已保存' },
  waiting: { en: 'Your profile is saved on this phone', zh: '资料已保存在手机上' },
  waitingDetail: {
    en: 'It will be sent when you’re back online.',
    zh: '恢复网络后将自动提交。',
  },

  basics: { en: 'About you', zh: '关于你' },
  basicsDetail: { en: 'This is what people see first.', zh: '这是别人对你的第一印象。' },
  background: { en: 'Your background', zh: '你的背景' },
  backgroundDetail: {
    en: 'Helps you find people in your city to talk to.',
    zh: '帮你找到同城、聊得来的人。',
  },
  favourites: { en: 'What you enjoy', zh: '你的喜好' },
  favouritesDetail: { en: 'People who share these come first.', zh: '志趣相投的人会优先推荐给你。' },
  meeting: { en: 'Meeting people', zh: '认识新朋友' },
  meetingDetail: { en: 'You can change any of this later.', zh: '以后随时可以修改。' },

  photosHint: { en: 'The first is your main photo.', zh: '第一张将作为你的头像。' },
  photosRequired: { en: 'Add at least one photo.', zh: '请至少添加一张照片。' },
  displayName: { en: 'Display name', zh: '昵称' },
  birthYear: { en: 'Birth year', zh: '出生年份' },
  birthYearHint: { en: 'Others see only your age.', zh: '其他人只会看到你的年龄。' },
  birthYearInvalid: { en: 'Enter a four-digit year, such as 1995.', zh: '请输入四位数的年份，如 1995。' },
  underAge: errors.under_age,
  birthdayQuestion: { en: 'Have you had your 18th birthday?', zh: '你满 18 周岁了吗？' },
  yes: { en: 'Yes', zh: '是的' },
  notYet: { en: 'Not yet', zh: '还没有' },
  gender: { en: 'Gender', zh: '性别' },
  woman: { en: 'Woman', zh: '女' },
  man: { en: 'Man', zh: '男' },
  nonbinary: { en: 'Non-binary', zh: '非二元性别' },

  homeCity: { en: 'Home city', zh: '常住城市' },
  homeCityHint: {
    en: 'Where you live now. People there can find you.',
    zh: '你现在生活的城市，同城的人可以看到你。',
  },
  nationality: { en: 'Nationality', zh: '国籍（国家和地区）' },
  residency: { en: 'In this city I am', zh: '居住情况' },
  local: { en: 'Local', zh: '本地人' },
  living: { en: 'Living here', zh: '在此生活' },
  visiting: { en: 'Visiting', zh: '短期到访' },
  languagesSpoken: { en: 'Languages I speak', zh: '会说的语言' },
  languagesLearning: { en: 'Languages I’m learning', zh: '在学的语言' },
  choose: { en: 'Choose', zh: '请选择' },

  interests: { en: 'Interests', zh: '兴趣' },
  interestsRange: { en: 'Choose {{min}} to {{max}}', zh: '选择 {{min}}–{{max}} 项' },
  interestsInvalid: { en: 'Choose {{min}} to {{max}} interests.', zh: '请选择 {{min}}–{{max}} 项兴趣。' },
  tastes: { en: 'Favourite food', zh: '口味' },

  status: { en: 'Status', zh: '状态' },
  friends: { en: 'Friends only', zh: '只交朋友' },
  friendsHint: { en: 'You appear only to people looking for friends.', zh: '只有想交朋友的人会看到你。' },
  dating: { en: 'Dating', zh: '愿意约会' },
  datingHint: { en: 'You’re open to dates as well as friends.', zh: '你愿意约会，也愿意交朋友。' },
  hidden: { en: 'Hidden', zh: '隐身' },
  hiddenHint: {
    en: 'You don’t appear in People and can’t like anyone. Your chats and writing stay.',
    zh: '你不会出现在“遇见”中，也无法使用“喜欢”。聊天和已发布的内容不受影响。',
  },
  gendersShown: { en: 'For dating, show me', zh: '约会时想认识' },
  gendersShownHint: {
    en: 'Private, and it works both ways. Choose none to see everyone.',
    zh: '仅自己可见，且双向生效。不选则不限。',
  },
  womanPlural: { en: 'Women', zh: '女性' },
  manPlural: { en: 'Men', zh: '男性' },
  nonbinaryPlural: { en: 'Non-binary people', zh: '非二元性别' },
  bio: { en: 'Bio', zh: '个人简介' },
  bioPlaceholder: { en: 'What does a good weekend look like for you?', zh: '你理想的周末是什么样的？' },

  countriesVisited: { en: 'Countries and regions visited', zh: '去过的国家和地区' },
  regions: { en: 'Countries and regions', zh: '国家和地区' },
  searchRegions: { en: 'Search countries and regions', zh: '搜索国家和地区' },
  noRegions: { en: 'Nothing by that name. Try another spelling.', zh: '没有找到，换个名称试试。' },
  region: { en: 'Region', zh: '地区' },
  labelledRegion: { en: '{{name}} (Region)', zh: '{{name}}（地区）' },
  chosenCount: { en: '{{count}} chosen', zh: '已选 {{count}} 个' },
  showAll: { en: 'Show all {{count}}', zh: '查看全部 {{count}} 个' },

  nameAndAge: { en: '{{name}}, {{age}}', zh: '{{name}}，{{age}}' },
  from: { en: 'From {{name}}', zh: '来自{{name}}' },
  speaks: { en: 'Speaks {{languages}}', zh: '会说{{languages}}' },
  learning: { en: 'Learning {{languages}}', zh: '在学{{languages}}' },
  previousPhoto: { en: 'Previous photo', zh: '上一张照片' },
  nextPhoto: { en: 'Next photo', zh: '下一张照片' },
  expandPhoto: { en: 'View full screen', zh: '查看大图' },
  withheld: {
    en: 'Your profile is hidden from other members after reports about it.',
    zh: '你的资料因被举报，暂不对其他用户展示。',
  },
});
