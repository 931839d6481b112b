import type { InputOf } from '@expat/contract/core/endpoint';
import type { profiles } from '@expat/contract/profiles';
import type { CastName } from './cast.ts';
import type { SceneName } from './illustrations/index.ts';
import type { Appearance } from './portraits.ts';

type DerivedField = 'displayName' | 'photoIds' | 'birthYear' | 'homeCityId';

interface DemoProfile extends Omit<InputOf<typeof profiles.saveProfile>, DerivedField> {
  age: number;
  appearance: Appearance;
  /** Photos after the portrait. */
  scenes?: SceneName[];
}

// prettier-ignore
export const demoProfiles: Record<CastName, DemoProfile> = {
  emma: {
    age: 29, gender: 'woman', nationality: 'GB', residency: 'living', status: 'dating', gendersShown: ['man'],
    languagesSpoken: ['en', 'fr'], languagesLearning: ['zh'], tastes: ['sichuan', 'dumplings', 'yunnan', 'brunch'],
    interests: ['coffee', 'city_walks', 'photography', 'live_music', 'hiking', 'language_exchange'],
    countriesVisited: ['CN', 'HK', 'JP', 'TH', 'VN', 'FR', 'IT', 'PT'],
    bio: 'Architect from Bristol, two years into Shanghai. I photograph lane houses and rank every xiaolongbao I meet. My tones need a patient friend.',
    appearance: { hair: 'variant35', eyes: 'variant23', mouth: 'happy02', skin: 'light', hairColor: 'auburn' },
    scenes: ['street', 'coffee'],
  },
  haoran: {
    age: 30, gender: 'man', nationality: 'CN', residency: 'local', status: 'dating', gendersShown: ['woman'],
    languagesSpoken: ['zh', 'wuu'], languagesLearning: ['en'], tastes: ['shanghainese', 'sichuan', 'dumplings', 'japanese'],
    interests: ['coffee', 'photography', 'cycling', 'live_music', 'city_walks', 'film'],
    countriesVisited: ['JP', 'TH', 'HK', 'MO', 'TW', 'NZ'],
    bio: '土生土长的上海人，做产品设计。周末骑车扫街、拍胶片，知道哪条弄堂里的面最好吃。',
    appearance: { hair: 'variant04', eyes: 'variant02', mouth: 'happy01', skin: 'medium' },
    scenes: ['skyline', 'noodles'],
  },
  mei: {
    age: 33, gender: 'woman', nationality: 'SG', residency: 'living',
    languagesSpoken: ['en', 'zh', 'yue'], languagesLearning: ['ja'], tastes: ['shanghainese', 'cantonese', 'noodles', 'dim_sum'],
    interests: ['street_food', 'cooking', 'tea', 'travel', 'books'],
    countriesVisited: ['CN', 'HK', 'MO', 'TW', 'JP', 'KR', 'MY', 'TH', 'VN', 'IT', 'ES', 'MX'],
    bio: 'Food writer. Eight years of eating my way across Shanghai, always paying my own bill. 写吃的，也爱带人去吃。',
    appearance: { hair: 'variant14', eyes: 'variant23', mouth: 'happy02', skin: 'light' },
    scenes: ['dumplings'],
  },
  jun: {
    age: 35, gender: 'nonbinary', nationality: 'CN', residency: 'local',
    languagesSpoken: ['zh', 'en'], tastes: ['yunnan', 'vegetarian', 'coffee'],
    interests: ['art', 'books', 'city_walks', 'theatre', 'volunteering'], countriesVisited: ['GB', 'DE', 'JP', 'TW'],
    bio: 'I edit the Shanghai guides and host our ¥1 evenings. Come and say hello at the door.',
    appearance: { hair: 'variant12', eyes: 'variant04', mouth: 'happy01', skin: 'medium', glasses: 'variant01' },
  },
  mateo: {
    age: 34, gender: 'man', nationality: 'MX', residency: 'living',
    languagesSpoken: ['es', 'en'], languagesLearning: ['zh'], tastes: ['mexican', 'xinjiang', 'barbecue', 'sichuan'],
    interests: ['cocktails', 'live_music', 'dancing', 'football', 'coffee'], countriesVisited: ['CN', 'US', 'CU', 'ES', 'JP', 'PH'],
    bio: 'Bartender turned coffee importer. Ask me where to go after ten.',
    appearance: { hair: 'variant05', eyes: 'variant02', mouth: 'happy05', skin: 'tan' },
    scenes: ['cocktails'],
  },
  xiaoyu: {
    age: 26, gender: 'woman', nationality: 'CN', residency: 'local',
    languagesSpoken: ['zh'], languagesLearning: ['en', 'fr'], tastes: ['hotpot', 'dessert', 'brunch', 'yunnan'],
    interests: ['language_exchange', 'art', 'coffee', 'pets', 'yoga'], countriesVisited: ['TH', 'JP', 'HK'],
    bio: '插画师，养了两只猫。想找人一起看展、练口语，我可以教你点菜。',
    appearance: { hair: 'variant26', eyes: 'variant02', mouth: 'happy05', skin: 'light' },
    scenes: ['gallery'],
  },
  priya: {
    age: 31, gender: 'woman', nationality: 'IN', residency: 'living',
    languagesSpoken: ['en', 'hi'], languagesLearning: ['zh'], tastes: ['vegetarian', 'indian', 'yunnan', 'sichuan'],
    interests: ['running', 'books', 'comedy', 'hiking', 'tech', 'film'], countriesVisited: ['CN', 'SG', 'NP', 'GB', 'US', 'TH'],
    bio: 'Data scientist, slow runner, fast reader. I keep a list of every place in town that really understands “no meat”.',
    appearance: { hair: 'variant21', eyes: 'variant23', mouth: 'happy06', skin: 'tan' },
  },
  lukas: {
    age: 32, gender: 'man', nationality: 'DE', residency: 'living',
    languagesSpoken: ['de', 'en'], languagesLearning: ['zh'], tastes: ['dongbei', 'dumplings', 'noodles'],
    interests: ['cycling', 'craft_beer', 'board_games', 'climbing', 'hiking'], countriesVisited: ['CN', 'TW', 'VN', 'AT', 'IT', 'NO'],
    bio: 'Engineer from Leipzig. Sunday rides to Chongming, board games when it rains. There is always a spare seat at the table.',
    appearance: { hair: 'variant08', eyes: 'variant04', mouth: 'happy01', skin: 'light', hairColor: 'blond' },
    scenes: ['mountains'],
  },
  jiaqi: {
    age: 28, gender: 'woman', nationality: 'CN', residency: 'living', status: 'dating',
    languagesSpoken: ['zh', 'en'], languagesLearning: ['es'], tastes: ['hunan', 'japanese', 'spanish'],
    interests: ['film', 'wine', 'tennis', 'travel', 'photography'], countriesVisited: ['ES', 'PT', 'JP', 'NZ', 'MO'],
    bio: '长沙人在上海，做纪录片剪辑。无辣不欢，电影节期间基本失联。',
    appearance: { hair: 'variant23', eyes: 'variant21', mouth: 'happy02', skin: 'light' },
    scenes: ['park'],
  },
  kofi: {
    age: 30, gender: 'man', nationality: 'GH', residency: 'living', status: 'dating',
    languagesSpoken: ['en', 'zh'], tastes: ['sichuan', 'barbecue', 'hotpot'],
    interests: ['live_music', 'basketball', 'cooking', 'karaoke', 'photography'], countriesVisited: ['CN', 'HK', 'KE', 'ZA', 'FR'],
    bio: 'Came for a master’s, stayed for the hotpot. I play bass on Thursdays and cook jollof for anyone who asks nicely.',
    appearance: { hair: 'variant39', eyes: 'variant02', mouth: 'happy05', skin: 'dark' },
    scenes: ['music'],
  },
  camille: {
    age: 27, gender: 'woman', nationality: 'FR', residency: 'living', status: 'dating',
    languagesSpoken: ['fr', 'en'], languagesLearning: ['zh'], tastes: ['french', 'dessert', 'shanghainese'],
    interests: ['cooking', 'film', 'design', 'wine', 'cycling'], countriesVisited: ['CN', 'JP', 'MA', 'IT', 'GR'],
    bio: 'Pastry chef from Lyon, currently obsessed with osmanthus. Free on Mondays, like all bakers.',
    appearance: { hair: 'variant19', eyes: 'variant23', mouth: 'happy03', skin: 'light', hairColor: 'brown' },
    scenes: ['bakery'],
  },
  zimo: {
    age: 31, gender: 'man', nationality: 'CN', residency: 'living', status: 'dating',
    languagesSpoken: ['zh', 'en'], languagesLearning: ['fr'], tastes: ['yunnan', 'italian', 'coffee'],
    interests: ['books', 'hiking', 'history', 'coffee', 'camping'], countriesVisited: ['GB', 'IT', 'IS', 'NP'],
    bio: '在出版社做编辑，在爱丁堡读过书。每个月至少进一次山。',
    appearance: { hair: 'variant37', eyes: 'variant04', mouth: 'happy02', skin: 'medium', glasses: 'variant03' },
  },
  yuna: {
    age: 25, gender: 'woman', nationality: 'KR', residency: 'living',
    languagesSpoken: ['ko', 'en'], languagesLearning: ['zh'], tastes: ['korean', 'hotpot', 'coffee', 'dessert'],
    interests: ['coffee', 'dancing', 'design', 'karaoke', 'city_walks'], countriesVisited: ['CN', 'JP', 'TW', 'VN', 'AU'],
    bio: 'Design student from Busan. One new café a week, and I never say no to karaoke.',
    appearance: { hair: 'variant13', eyes: 'variant02', mouth: 'happy02', skin: 'light', hairColor: 'brown' },
  },
  anan: {
    age: 27, gender: 'woman', nationality: 'CN', residency: 'local',
    languagesSpoken: ['zh', 'wuu'], languagesLearning: ['en'], tastes: ['shanghainese', 'sichuan', 'tea', 'dumplings'],
    interests: ['mahjong', 'tea', 'badminton', 'city_walks', 'language_exchange'], countriesVisited: ['JP', 'SG', 'HK'],
    bio: '儿科护士，休息日喜欢到处走走。三缺一的时候请想到我，包教包会。',
    appearance: { hair: 'variant31', eyes: 'variant23', mouth: 'happy05', skin: 'medium' },
  },
  tom: {
    age: 38, gender: 'man', nationality: 'AU', residency: 'visiting',
    languagesSpoken: ['en'], languagesLearning: ['zh'], tastes: ['seafood', 'noodles', 'burgers', 'japanese'],
    interests: ['swimming', 'street_food', 'craft_beer', 'travel', 'photography'], countriesVisited: ['CN', 'ID', 'NZ', 'TH', 'LA', 'KH', 'JP'],
    bio: 'Teacher on a long break, here for three months. Point me at your favourite noodle shop.',
    appearance: { hair: 'variant20', eyes: 'variant06', mouth: 'happy01', skin: 'medium', hairColor: 'auburn' },
  },
  siyuan: {
    age: 28, gender: 'man', nationality: 'CN', residency: 'living', status: 'dating',
    languagesSpoken: ['zh'], languagesLearning: ['en', 'ja'], tastes: ['sichuan', 'japanese', 'brunch'],
    interests: ['climbing', 'tech', 'comedy', 'coffee', 'hiking'], countriesVisited: ['JP', 'TH', 'US'],
    bio: '白天写代码，晚上爬岩壁，偶尔上台讲五分钟开放麦。正在努力用英语讲笑话。',
    appearance: { hair: 'variant06', eyes: 'variant02', mouth: 'happy06', skin: 'light' },
    scenes: ['mountains'],
  },
  laotang: {
    age: 52, gender: 'man', nationality: 'CN', residency: 'local',
    languagesSpoken: ['zh'], languagesLearning: ['en'], tastes: ['sichuan', 'hotpot', 'tea', 'noodles'],
    interests: ['tea', 'mahjong', 'history', 'street_food'], countriesVisited: ['TH', 'MO', 'NP'],
    bio: '在成都吃了五十年。苍蝇馆子和老茶铺，问我就对了。',
    appearance: { hair: 'variant01', eyes: 'variant22', mouth: 'happy01', skin: 'medium', glasses: 'variant04' },
  },
  nora: {
    age: 29, gender: 'woman', nationality: 'SE', residency: 'living', status: 'dating',
    languagesSpoken: ['sv', 'en'], languagesLearning: ['zh'], tastes: ['sichuan', 'vegetarian', 'tea'],
    interests: ['hiking', 'camping', 'photography', 'volunteering', 'skiing'], countriesVisited: ['CN', 'MN', 'NO', 'IS', 'NZ'],
    bio: 'Field biologist. In Chengdu between trips to the mountains, building up my chilli tolerance.',
    appearance: { hair: 'variant42', eyes: 'variant21', mouth: 'happy02', skin: 'light', hairColor: 'blond' },
  },
  ploy: {
    age: 28, gender: 'woman', nationality: 'TH', residency: 'local',
    languagesSpoken: ['th', 'en'], languagesLearning: ['zh'], tastes: ['thai', 'seafood', 'dim_sum', 'dumplings'],
    interests: ['street_food', 'art', 'yoga', 'language_exchange', 'coffee'], countriesVisited: ['CN', 'TW', 'JP', 'LA', 'HK'],
    bio: 'Born in Bangkok’s Chinatown. I will trade you a night-market tour for an hour of Mandarin.',
    appearance: { hair: 'variant24', eyes: 'variant23', mouth: 'happy05', skin: 'medium' },
    scenes: ['market'],
  },
  wenjie: {
    age: 33, gender: 'man', nationality: 'CN', residency: 'living', status: 'dating',
    languagesSpoken: ['zh', 'yue', 'en'], languagesLearning: ['th'], tastes: ['thai', 'cantonese', 'seafood'],
    interests: ['swimming', 'fitness', 'travel', 'coffee'], countriesVisited: ['TH', 'MY', 'ID', 'VN', 'HK', 'MO'],
    bio: '广州人，在曼谷做跨境物流。周末不是在潜水，就是在去潜水的路上。',
    appearance: { hair: 'variant03', eyes: 'variant04', mouth: 'happy02', skin: 'medium' },
  },
};
