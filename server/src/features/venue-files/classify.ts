import type { Bilingual } from '@expat/contract/core/fields';
import { type Category, categoryLabels } from '@expat/contract/labels/categories';
import { type Cuisine, cuisineLabels } from '@expat/contract/labels/cuisines';
import { venueLimits } from '@expat/contract/venues';
import { fieldKeys, getField, normaliseKey, type SourceRecord } from './source-record.ts';

// OpenStreetMap values, Geofabrik classes and common Chinese words, in addition to each ID and its labels.
const categoryAliases: Partial<Record<Category, string>> = {
  restaurant: '餐馆 饭店 餐饮 美食 中餐厅 西餐厅 茶餐厅',
  cafe: 'coffee coffee_shop tea teahouse beverages 咖啡 咖啡店 咖啡厅 茶馆 饮品',
  bar: 'pub biergarten brewery wine_bar 酒馆',
  fast_food: 'food_court 小吃 快餐',
  bakery: 'pastry confectionery ice_cream dessert 面包店 甜品 甜品店 烘焙',
  nightlife: 'nightclub karaoke karaoke_box music_venue ktv 夜店',
  museum: 'planetarium 纪念馆',
  arts: 'arts_centre theatre theater gallery concert_hall 美术馆 剧院 画廊',
  cinema: '影院',
  sight:
    'attraction artwork viewpoint monument memorial castle ruins archaeological fort zoo aquarium theme_park ' +
    'place_of_worship observation_tower 景区 名胜',
  park: 'garden nature_reserve',
  shopping: 'shop mall marketplace market department_store 商场 市场',
  hotel: 'hostel motel guest_house 宾馆 民宿 住宿',
};

const cuisineAliases: Partial<Record<Cuisine, string>> = {
  shanghainese: 'shanghai 上海菜',
  sichuan: 'szechuan sichuanese 四川菜',
  cantonese: 'hong_kong cha_chaan_teng 广东菜',
  hunan: '湖南菜',
  xinjiang: 'uyghur',
  chinese: 'taiwanese 中国菜',
  dumplings: 'dumpling jiaozi wonton 饺子',
  dim_sum: '点心',
  noodles: 'noodle beef_noodle ramen udon 面条',
  barbecue: 'bbq grill yakiniku 烤肉',
  seafood: 'fish',
  japanese: 'sushi teppanyaki beef_bowl 日本料理',
  korean: '韩国料理',
  middle_eastern: 'turkish lebanese arab persian kebab',
  italian: 'pasta',
  spanish: 'tapas',
  western: 'american british german european steak_house diner',
  burgers: 'burger',
  brunch: 'breakfast',
  vegetarian: 'vegan',
  coffee: 'coffee_shop',
  tea: 'bubble_tea teahouse 奶茶',
  dessert: 'cake ice_cream donut',
};

/** Returns a parser for a list of IDs, labels or aliases. It ignores values that it does not know. */
function createListParser<Id extends string>(
  labels: Record<Id, Bilingual>,
  aliases: Partial<Record<Id, string>>,
): (list: string | undefined) => Id[] {
  const idsByKey = new Map(
    (Object.keys(labels) as Id[]).flatMap((id) =>
      [id, labels[id].en, labels[id].zh, ...(aliases[id]?.split(' ') ?? [])].map(
        (name) => [normaliseKey(name), id] as const,
      ),
    ),
  );
  return (list) =>
    list?.split(/[;,|/、，；]/).flatMap((name) => idsByKey.get(normaliseKey(name)) ?? []) ?? [];
}

const parseCategoryList = createListParser(categoryLabels, categoryAliases);
const parseCuisineList = createListParser(cuisineLabels, cuisineAliases);

export function parseCategory(record: SourceRecord): Category | null {
  const [category] = fieldKeys.category.flatMap((key) => parseCategoryList(record.values.get(key)));
  if (category) return category;
  if (record.values.has('historic') || record.values.has('heritage')) return 'sight';
  return record.values.has('shop') ? 'shopping' : null;
}

export function parseCuisines(record: SourceRecord): Cuisine[] | null {
  const cuisines = [...new Set(parseCuisineList(getField(record, 'cuisines')))];
  return cuisines.length > 0 ? cuisines.slice(0, venueLimits.cuisineCount) : null;
}
