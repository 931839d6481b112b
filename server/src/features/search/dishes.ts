/**
 * Dishes and kinds of place that Chinese signs name, but that are neither a category nor a cuisine.
 * Each entry lists the equivalent words of both languages. Phrases are written without spaces.
 */
export const dishSynonyms: string[] = [
  'soupdumplings soupdumpling xiaolongbao 小笼 汤包',
  'frieddumplings frieddumpling potstickers potsticker shengjianbao 生煎 锅贴 煎饺',
  'buns bun steamedbuns steamedbun 包子 馒头',
  'pancakes pancake 煎饼 葱油饼',
  'congee porridge 粥',
  'breakfast 早餐 早点 豆浆',
  'beefnoodles beefnoodle 牛肉面 牛肉拉面',
  'ricenoodles ricenoodle 米线 米粉 螺蛳粉',
  'friedrice 炒饭',
  'soup 汤馆 牛肉汤 羊肉汤 粉丝汤',
  'duck roastduck pekingduck beijingduck 烤鸭 烧鸭',
  'friedchicken 炸鸡 鸡排',
  'chicken 鸡',
  'beef 牛肉',
  'lamb mutton 羊肉 羊蝎子',
  'skewers 烤串 串串 炸串',
  'fish 鱼',
  'crab 蟹',
  'crayfish crawfish 龙虾',
  'tofu 豆腐 豆花',
  'halal 清真',
  'temple temples 寺 庙',
  'church cathedral 教堂 天主堂',
  'bookshop bookstore 书店',
  'library 图书馆',
];
