import { defineStrings } from '../../i18n';

export const useStrings = defineStrings('maps', {
  map: { en: 'Map', zh: '地图' },
  openMap: { en: 'Open the map', zh: '打开地图' },
  zoomIn: { en: 'Zoom in', zh: '放大' },
  zoomOut: { en: 'Zoom out', zh: '缩小' },
  goToMyLocation: { en: 'Go to my location', zh: '回到我的位置' },
  yourLocation: { en: 'Your location', zh: '你的位置' },
  scale: { en: 'Scale: {{distance}}', zh: '比例尺：{{distance}}' },
  clusterSize: { en: { one: '1 place here', other: '{{count}} places here' }, zh: '这里有 {{count}} 个地点' },
  mapUnavailable: { en: 'The map couldn’t load, so here’s the list.', zh: '地图加载失败，已改为列表显示。' },

  pickOnMap: { en: 'Pick on the map', zh: '在地图上选点' },
  useMyLocation: { en: 'Use my location', zh: '使用当前位置' },
  pickHint: { en: 'Drag the map until the entrance is under the dot.', zh: '拖动地图，让圆点对准门口。' },
  confirmPosition: { en: 'Use this position', zh: '确定位置' },
  positionSet: { en: 'Position set', zh: '已选位置' },
  chosenPosition: { en: 'Chosen position', zh: '所选位置' },
  movePin: { en: 'Move the pin', zh: '调整位置' },
  pickerUnavailable: { en: 'The map couldn’t load', zh: '地图加载失败' },
  pickerUnavailableDetail: {
    en: 'If you’re at the place, close this and use your location.',
    zh: '如果你就在现场，可以关闭此页，改用当前位置。',
  },

  directions: { en: 'Directions', zh: '导航' },
  amap: { en: 'Amap', zh: '高德地图' },
  baidu: { en: 'Baidu Maps', zh: '百度地图' },
  apple: { en: 'Apple Maps', zh: 'Apple 地图' },
  google: { en: 'Google Maps', zh: 'Google 地图' },
  showDriver: { en: 'Show the driver', zh: '给司机看' },
  searchArea: { en: 'Search this area', zh: '搜索此区域' },
  noAddress: {
    en: 'We have no street address for this place. Use Directions to show where it is.',
    zh: '暂无详细地址，可以打开导航给司机看位置。',
  },
});
