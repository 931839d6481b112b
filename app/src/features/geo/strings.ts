import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('geo', {
  searchCities: { en: 'Search cities', zh: '搜索城市名或拼音' },
  useLocation: { en: 'Use my location', zh: '使用当前位置' },
  locating: { en: 'Finding your city…', zh: '正在定位…' },
  noCities: { en: 'No city by that name', zh: '没有找到这个城市' },
  noCitiesHint: {
    en: 'Try another spelling, or the nearest large city.',
    zh: '换个写法，或试试附近的大城市。',
  },
  locationDenied: {
    en: 'Location is off for this app. Tap to turn it on in Settings.',
    zh: '未开启定位权限，点此前往设置开启。',
  },
  locationUnavailable: {
    en: 'We couldn’t get your location. Try again in a moment.',
    zh: '暂时无法获取你的位置，请稍后再试。',
  },
  cityUnknown: {
    en: 'We couldn’t find your city. Choose it below.',
    zh: '无法确定你所在的城市，请手动选择。',
  },
  northOfCentre: { en: '{{distance}} north of the centre', zh: '市中心以北 {{distance}}' },
  northEastOfCentre: { en: '{{distance}} north-east of the centre', zh: '市中心东北 {{distance}}' },
  eastOfCentre: { en: '{{distance}} east of the centre', zh: '市中心以东 {{distance}}' },
  southEastOfCentre: { en: '{{distance}} south-east of the centre', zh: '市中心东南 {{distance}}' },
  southOfCentre: { en: '{{distance}} south of the centre', zh: '市中心以南 {{distance}}' },
  southWestOfCentre: { en: '{{distance}} south-west of the centre', zh: '市中心西南 {{distance}}' },
  westOfCentre: { en: '{{distance}} west of the centre', zh: '市中心以西 {{distance}}' },
  northWestOfCentre: { en: '{{distance}} north-west of the centre', zh: '市中心西北 {{distance}}' },
});
