import { type Category, categoryLabels } from '@expat/contract/labels/categories';
import { type Cuisine, cuisineLabels } from '@expat/contract/labels/cuisines';
import { createLazyValue } from '../../platform/lazy.ts';
import { convertToSyllables, hasHan, splitSearchWords } from '../../platform/search-text.ts';
import { formatFacet } from '../venues/index.ts';
import { dishSynonyms } from './dishes.ts';

/** A category, cuisine or dish, with the words that name it in either language. */
export interface KeywordGroup {
  /** Null for a dish, which is found only in names. */
  facet: string | null;
  words: string[];
  /** `words` and their pinyin. */
  spellings: string[];
}

// In addition to the labels. Phrases are written without spaces.
const categorySynonyms: Partial<Record<Category, string>> = {
  restaurant: 'restaurants dinner lunch food 餐馆 饭店 饭馆 美食',
  cafe: 'cafes coffee coffeeshop 咖啡 咖啡店 咖啡厅',
  bar: 'bars pub pubs beer cocktail cocktails drinks 酒馆 啤酒 精酿 鸡尾酒',
  fast_food: 'fastfood snack snacks streetfood 小吃 快餐',
  bakery: 'bakery bread cake dessert 面包 蛋糕 烘焙 甜点 甜品',
  nightlife: 'club nightclub karaoke ktv 夜店',
  museum: 'museums 纪念馆',
  arts: 'art gallery theatre theater 美术馆 画廊 剧院 剧场 艺术',
  cinema: 'movie movies film 影院 影城 电影',
  sight: 'sights attraction attractions landmark 景区 名胜',
  park: 'parks 植物园',
  shopping: 'mall market 商场 市场 市集',
  hotel: 'hotels hostel 宾馆 民宿 旅馆 住宿',
};

const cuisineSynonyms: Partial<Record<Cuisine, string>> = {
  shanghainese: '本帮 上海菜',
  sichuan: 'szechuan sichuanese 四川菜 川味',
  cantonese: '广东菜 港式',
  hunan: '湖南菜',
  xinjiang: 'uyghur',
  chinese: '中国菜',
  dumplings: 'dumpling wonton 饺子 水饺 小笼 汤包 生煎 锅贴 馄饨',
  dim_sum: 'yumcha 点心 早茶',
  noodles: 'noodle ramen 面馆 拉面 面条 米线',
  barbecue: 'bbq grill 烤肉 烤串',
  japanese: 'sushi 寿司 日本料理 日本菜 居酒屋',
  korean: '韩国料理 韩国菜 韩式',
  thai: '泰餐 泰式',
  italian: 'pasta 意餐 意面',
  french: '法国菜 法式',
  western: 'steak 牛排',
  burgers: 'burger hamburger',
  pizza: 'pizzeria 比萨',
  vegetarian: 'vegan veggie 素菜 蔬食',
  tea: 'teahouse milktea bubbletea 奶茶 茶馆 茶室',
  dessert: 'desserts icecream 冰淇淋 糖水',
};

// Ignored beside a keyword, as in "best dumplings near me".
const stopWords = new Set('best good near nearby me place places shop 附近 附近的 好吃的'.split(' '));

function createGroup(facet: string | null, words: string[]): KeywordGroup {
  return { facet, words, spellings: words.flatMap((word) => [word, convertToSyllables([word]).join('')]) };
}

function createFacetGroup(facet: string, label: { en: string; zh: string }, synonyms = ''): KeywordGroup {
  return createGroup(facet, [splitSearchWords(label.en).join(''), label.zh, ...splitSearchWords(synonyms)]);
}

const getGroups = createLazyValue(() => [
  ...Object.entries(categoryLabels)
    .filter(([id]) => id !== 'other')
    .map(([id, label]) =>
      createFacetGroup(formatFacet('category', id), label, categorySynonyms[id as Category]),
    ),
  ...Object.entries(cuisineLabels).map(([id, label]) =>
    createFacetGroup(formatFacet('cuisine', id), label, cuisineSynonyms[id as Cuisine]),
  ),
  ...dishSynonyms.map((synonyms) => createGroup(null, splitSearchWords(synonyms))),
]);

const getKeywords = createLazyValue(() => new Set(getGroups().flatMap(({ spellings }) => spellings)));

/** The groups that `term` names or, while it is being typed, is the start of. */
export function findKeywordGroups(term: string): KeywordGroup[] {
  if (getKeywords().has(term)) return getGroups().filter(({ spellings }) => spellings.includes(term));
  const minPrefixLength = hasHan(term) ? 1 : 4;
  if (term.length < minPrefixLength) return [];
  return getGroups().filter(({ words }) => words.some((word) => word.startsWith(term)));
}

function splitTrailingKeyword(term: string): string[] {
  if (!hasHan(term) || getKeywords().has(term)) return [term];
  for (let index = 1; index < term.length; index++) {
    if (getKeywords().has(term.slice(index))) return [term.slice(0, index), term.slice(index)];
  }
  return [term];
}

/** Makes each keyword one term: "hot pot" becomes "hotpot", and "静安咖啡" becomes "静安" and "咖啡". */
export function isolateKeywords(terms: string[]): string[] {
  const [first, second, ...rest] = terms;
  if (first === undefined) return [];
  return second !== undefined && getKeywords().has(first + second)
    ? [first + second, ...isolateKeywords(rest)]
    : [...splitTrailingKeyword(first), ...isolateKeywords(terms.slice(1))];
}

export function removeStopWords(terms: string[]): string[] {
  return terms.filter((term) => !stopWords.has(term));
}
