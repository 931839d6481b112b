import type { storiesContract } from '@expat/contract/stories';
import { bodyLimits } from '@expat/contract/story-body/blocks';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('stories', {
  myStories: { en: 'My stories', zh: '我的故事' },
  publishedView: { en: 'Published', zh: '已发布' },
  draftsView: { en: 'Drafts', zh: '草稿' },
  noStories: { en: 'No stories yet', zh: '还没有故事' },
  noStoriesDetail: {
    en: 'Write about a trip, a meal or an ordinary day, with photos and video.',
    zh: '用文字、照片和视频，记录一段旅程或平常的一天。',
  },
  noDrafts: { en: 'No saved drafts', zh: '没有已保存的草稿' },
  noDraftsDetail: {
    en: 'Save a draft to continue it on any phone.',
    zh: '存草稿后，换一台手机也能接着写。',
  },
  untitled: { en: 'Untitled', zh: '无标题' },
  draft: { en: 'Draft', zh: '草稿' },

  readingTime: { en: '{{minutes}} min read', zh: '阅读约 {{minutes}} 分钟' },
  photo: { en: 'Photo', zh: '照片' },
  video: { en: 'Video', zh: '视频' },
  openPhoto: { en: 'Open photo', zh: '查看照片' },
  taggedVenues: { en: 'Places in this story', zh: '文中提到的地点' },
  notice_draft: { en: 'This is a draft. Only you can see it.', zh: '这是一篇草稿，仅自己可见。' },
  notice_hidden: {
    en: 'Hidden after reports. Only you can see it.',
    zh: '这篇故事因被举报已隐藏，仅自己可见。',
  },
  tipPrompt: { en: 'Enjoyed it? Thank the author.', zh: '喜欢这篇故事？请作者喝杯茶。' },
  tipCount: { en: { one: 'Tipped once', other: 'Tipped {{count}} times' }, zh: '已获 {{count}} 次打赏' },
  tipTotal: {
    en: {
      one: 'This story has earned {{amount}} from 1 tip.',
      other: 'This story has earned {{amount}} from {{count}} tips.',
    },
    zh: '这篇故事获得 {{count}} 次打赏，共 {{amount}}。',
  },
  moreByAuthor: { en: 'More stories by this author', zh: '作者的更多故事' },
  openLink: { en: 'Open this link?', zh: '打开此链接？' },
  openInBrowser: { en: 'Open in browser', zh: '在浏览器中打开' },
  deleteStory: { en: 'Delete this story?', zh: '删除这篇故事？' },
  deleteWarning: {
    en: 'Its text, photos and videos will be deleted for good, along with its points. You keep any tips.',
    zh: '文字、照片和视频将永久删除，获得的积分也会扣除，已收到的打赏不受影响。',
  },
  deleteDraftWarning: {
    en: 'Its text, photos and videos will be deleted for good.',
    zh: '文字、照片和视频将永久删除。',
  },
  deleted: { en: 'Story deleted', zh: '故事已删除' },

  title: { en: 'Title', zh: '标题' },
  body: { en: 'Story text', zh: '正文' },
  bodyPlaceholder: { en: 'Tell your story…', zh: '写下你的故事…' },
  bodyRequired: { en: 'Write something, or add a photo or video.', zh: '请写点内容，或添加照片、视频。' },
  savedLocally: { en: 'Saved on this phone', zh: '已自动存到本机' },
  saveDraft: { en: 'Save draft', zh: '存草稿' },
  draftSaved: { en: 'Draft saved to My stories', zh: '草稿已保存到“我的故事”' },
  preview: { en: 'Preview', zh: '预览' },
  publish: { en: 'Publish', zh: '发布' },
  published: { en: 'Published. +{{points}} points', zh: '发布成功，积分 +{{points}}' },
  saveChanges: { en: 'Save changes', zh: '保存修改' },
  formatting: { en: 'Formatting', zh: '排版工具' },
  insert_photo: { en: 'Insert photos', zh: '插入照片' },
  insert_video: { en: 'Insert a video', zh: '插入视频' },
  heading: { en: 'Heading', zh: '小标题' },
  bold: { en: 'Bold', zh: '加粗' },
  quote: { en: 'Quote', zh: '引用' },
  bulletList: { en: 'Bulleted list', zh: '无序列表' },
  numberedList: { en: 'Numbered list', zh: '有序列表' },
  insertLink: { en: 'Insert a link', zh: '插入链接' },
  undo: { en: 'Undo', zh: '撤销' },
  redo: { en: 'Redo', zh: '重做' },
  hideKeyboard: { en: 'Hide keyboard', zh: '收起键盘' },
  linkUrl: { en: 'Web address', zh: '网址' },
  linkText: { en: 'Text to show', zh: '显示文字' },
  linkTextHint: { en: 'Leave it empty to link the selected words.', zh: '不填则使用选中的文字。' },
  invalidLink: { en: 'Enter a web address such as example.com.', zh: '请输入正确的网址，如 example.com。' },
  addLink: { en: 'Add link', zh: '添加链接' },
  coverHint: {
    en: 'Without one, the first photo is used.',
    zh: '不设置则使用第一张照片。',
  },
  venues: { en: 'Places', zh: '相关地点' },
  tagVenue: { en: 'Tag a place', zh: '添加地点' },
  venueLimit: { en: 'A story can tag up to {{max}} places.', zh: '最多添加 {{max}} 个地点。' },
  removeVenue: { en: 'Remove {{name}}', zh: '移除{{name}}' },
  sendingEarlierEdit: { en: 'Your last changes haven’t been sent yet', zh: '上次的修改还未发送' },
  sendingEarlierEditDetail: {
    en: 'You can edit this story again once they’ve been sent.',
    zh: '发送完成后即可继续编辑。',
  },
});

export const errors: ErrorWording<typeof storiesContract> = {
  story_text_hidden: {
    en: 'A story of yours with the same text was hidden after reports, so it can’t be published again.',
    zh: '相同内容的故事因被举报已隐藏，不能再次发布。',
  },
  story_incomplete: {
    en: 'A published story needs a title and some content.',
    zh: '发布故事需要标题和正文。',
  },
  story_too_long: { en: 'This story is too long. Split it into two.', zh: '故事太长了，请分成两篇发布。' },
  too_many_story_media: {
    en: `A story can hold up to ${bodyLimits.mediaCount} photos and videos.`,
    zh: `一篇故事中，照片和视频合计不能超过 ${bodyLimits.mediaCount} 个。`,
  },
  story_media_missing: {
    en: 'A photo or video in this story is no longer available. Remove it and try again.',
    zh: '故事中有照片或视频已失效，请移除后重试。',
  },
};
