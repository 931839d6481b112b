import type { guidesContract } from '@expat/contract/guides';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('guides', {
  list: { en: 'List', zh: '清单' },
  guide: { en: 'Guide', zh: '攻略' },
  lists: { en: 'Lists', zh: '精选清单' },
  guides: { en: 'Guides', zh: '城市攻略' },
  byEditors: { en: 'By the editors', zh: '编辑精选' },
  placeCount: { en: { one: '1 place', other: '{{count}} places' }, zh: '{{count}} 个地点' },
  updated: { en: 'Updated {{date}}', zh: '更新于 {{date}}' },
  hiddenNotice: {
    en: 'Hidden after reports. Only you can see it.',
    zh: '这份清单因被举报已隐藏，仅自己可见。',
  },
  closed: { en: 'Permanently closed', zh: '已停业' },
  browsePlaces: { en: 'Find places', zh: '去找地点' },
  noneInCity: { en: 'Nothing published for this city yet', zh: '这座城市还没有相关内容' },

  listsAndGuides: { en: 'Lists and guides', zh: '清单与攻略' },
  myLists: { en: 'My lists', zh: '我的清单' },
  nonePublished: { en: 'Nothing published yet', zh: '还没有发布内容' },
  nonePublishedDetail: {
    en: 'Gather the places you’d send a friend to.',
    zh: '把你会推荐给朋友的地点整理出来吧。',
  },
  publishersOnly: { en: 'Lists are written by Experts and editors.', zh: '清单由达人和编辑撰写。' },
  newList: { en: 'New list', zh: '新建清单' },
  newListOrGuide: { en: 'New list or guide', zh: '新建清单或攻略' },
  deleteTitle: { en: 'Delete “{{title}}”?', zh: '删除“{{title}}”？' },
  deleteMessage: { en: 'It will be gone for everyone.', zh: '删除后所有人都将无法查看。' },
  deleted: { en: 'Deleted', zh: '已删除' },

  kind: { en: 'Type', zh: '类型' },
  listHint: { en: 'Places in order, with a short note on each.', zh: '按顺序列出地点，每个附一句推荐语。' },
  guideHint: { en: 'An article, with the places it mentions.', zh: '一篇文章，可附上文中提到的地点。' },
  enTitle: { en: 'Title in English', zh: '英文标题' },
  zhTitle: { en: 'Title in Chinese', zh: '中文标题' },
  enBody: { en: 'Text in English', zh: '英文正文' },
  zhBody: { en: 'Text in Chinese', zh: '中文正文' },
  bodyHint: { en: 'Start a line with # to make it a heading.', zh: '以 # 开头的一行会显示为小标题。' },
  coverHint: { en: 'Without one, the first place’s photo is used.', zh: '不设置则使用第一个地点的照片。' },
  places: { en: 'Places', zh: '地点' },
  addPlace: { en: 'Add a place', zh: '添加地点' },
  placeLimitReached: { en: 'You can add up to {{limit}} places', zh: '最多添加 {{limit}} 个地点' },
  alreadyAdded: { en: 'That place is already included.', zh: '这个地点已经添加过了。' },
  enNote: { en: 'Note in English', zh: '英文推荐语' },
  zhNote: { en: 'Note in Chinese', zh: '中文推荐语' },
  moveUp: { en: 'Move {{name}} up', zh: '上移{{name}}' },
  moveDown: { en: 'Move {{name}} down', zh: '下移{{name}}' },
  remove: { en: 'Remove {{name}}', zh: '移除{{name}}' },
  removeWithNotes: { en: 'Remove this place and its notes?', zh: '移除该地点及推荐语？' },
  publish: { en: 'Publish', zh: '发布' },
  published: { en: 'Published', zh: '已发布' },
});

export const errors: ErrorWording<typeof guidesContract> = {
  guide_venue_unavailable: {
    en: 'Place {{entryNumber}} is no longer available. Remove it and try again.',
    zh: '第 {{entryNumber}} 个地点已无法查看，请移除后重试。',
  },
};
