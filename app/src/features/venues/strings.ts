import type { venuesContract } from '@expat/contract/venues';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('venues', {
  noRatings: { en: 'No ratings yet', zh: '暂无评分' },
  ratingSummary: {
    en: { one: 'Rated {{rating}} from 1 review', other: 'Rated {{rating}} from {{count}} reviews' },
    zh: '评分 {{rating}}，{{count}} 条点评',
  },
  saveVenue: { en: 'Save {{name}}', zh: '收藏{{name}}' },
  unsaveVenue: { en: 'Remove {{name}} from saved places', zh: '取消收藏{{name}}' },
  savedVenues: { en: 'Saved places', zh: '我的收藏' },
  noSavedVenues: { en: 'Nothing saved yet', zh: '还没有收藏的地点' },
  noSavedVenuesHint: {
    en: 'Tap the bookmark on a place to keep it here, with its address, even offline.',
    zh: '点一下地点上的书签即可收藏，没有网络也能查看地址。',
  },
  findVenues: { en: 'Find places', zh: '去找地点' },
  allCities: { en: 'All cities', zh: '全部城市' },
  closed: { en: 'Permanently closed', zh: '已停业' },
  showDriver: { en: 'Show the driver: {{name}}', zh: '给司机看：{{name}}' },
  chooseVenue: { en: 'Choose a place', zh: '选择地点' },
  removeVenue: { en: 'Remove place', zh: '移除地点' },
  searchVenues: { en: 'Search places', zh: '搜索地点' },
  suggested: { en: 'Suggested', zh: '推荐' },
  moreVenues: { en: 'More places', zh: '更多地点' },
  changeCity: { en: 'Change city', zh: '切换城市' },
  noResults: { en: 'No places found', zh: '没有找到相关地点' },
  noResultsHint: { en: 'Try another spelling or another city.', zh: '换个关键词或城市试试。' },
  addVenue: { en: 'Add a missing place', zh: '添加新地点' },
  partnerLinks: { en: 'Partner links', zh: '合作方链接' },
  partnerLinksHint: { en: 'Each link opens in the browser.', zh: '链接将在浏览器中打开。' },
  addPartnerLink: { en: 'Add a partner link', zh: '添加合作方链接' },
  editPartnerLink: { en: 'Partner link', zh: '合作方链接' },
  removePartnerLink: { en: 'Remove link: {{kind}}', zh: '移除链接：{{kind}}' },
  partnerKind: { en: 'What it’s for', zh: '用途' },
  partnerUrl: { en: 'Web address', zh: '网址' },
  invalidPartnerUrl: {
    en: 'Paste the full link, starting with https://',
    zh: '请粘贴以 https:// 开头的完整链接。',
  },
  dataCredits: { en: 'Data sources', zh: '数据来源' },
  creditVenues: { en: 'Places and streets · ODbL 1.0', zh: '地点与街道 · ODbL 1.0' },
  creditCities: { en: 'Cities, adapted · CC BY 4.0', zh: '城市（有改动）· CC BY 4.0' },
  creditWorldIp: { en: 'City detection · CC BY 4.0', zh: '城市识别 · CC BY 4.0' },
  creditMainlandIp: {
    en: 'City detection in mainland China · Apache 2.0',
    zh: '中国大陆城市识别 · Apache 2.0',
  },
  creditLand: { en: 'Coastlines · Public domain', zh: '海岸线 · 公有领域' },
});

export const errors: ErrorWording<typeof venuesContract> = {
  position_without_city: {
    en: 'There’s no city at that position. Move the pin and try again.',
    zh: '该位置附近没有城市，请重新选择位置。',
  },
  too_many_saved_venues: {
    en: 'You can save up to {{max}} places. Remove one first.',
    zh: '最多可收藏 {{max}} 个地点，请先取消一些收藏。',
  },
};
