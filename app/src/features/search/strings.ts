import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('search', {
  searchVenues: { en: 'Name, pinyin or “coffee”', zh: '搜店名、拼音或“火锅”' },
  showMap: { en: 'Show map', zh: '地图模式' },
  showList: { en: 'Show list', zh: '列表模式' },
  showMore: { en: 'Show more places', zh: '显示更多地点' },
  filters: { en: 'Filters', zh: '筛选' },
  activeFilters: { en: 'Filters · {{count}}', zh: '筛选 · {{count}}' },
  clearFilters: { en: 'Clear filters', zh: '清除筛选' },
  showResults: { en: 'Show places', zh: '查看结果' },
  sortBy: { en: 'Sort by', zh: '排序方式' },
  relevance: { en: 'Best match', zh: '综合排序' },
  rating: { en: 'Top rated', zh: '好评优先' },
  distance: { en: 'Nearest', zh: '距离优先' },
  category: { en: 'Category', zh: '分类' },
  price: { en: 'Price', zh: '价位' },
  minRating: { en: 'Rating', zh: '评分' },
  anyRating: { en: 'Any', zh: '不限' },
  ratingAndUp: { en: '{{rating}}+', zh: '{{rating}} 分以上' },
  tags: { en: 'Reviewers mention', zh: '点评提到' },
  noResults: { en: 'No places found', zh: '没有找到相关地点' },
  noResultsHint: {
    en: 'Check the spelling, or try the name in the other language.',
    zh: '换个关键词，或试试英文名。',
  },
  searchWorldwide: { en: 'Search worldwide', zh: '搜索全球' },
  addVenue: { en: 'Add a missing place', zh: '添加新地点' },
});
