import type { feedContract } from '@expat/contract/feed';
import { defineStrings, type ErrorWording } from '../../i18n';

export const useStrings = defineStrings('feed', {
  title: { en: 'Feed', zh: '动态' },
  trending: { en: 'Trending', zh: '热门' },
  compose: { en: 'Compose', zh: '创作' },
  latestPosts: { en: 'Latest posts', zh: '最新动态' },
  emptyFollowing: { en: 'Posts from people you follow appear here', zh: '你关注的人发的动态会出现在这里' },
  seeTrending: { en: 'See what’s trending', zh: '看看热门动态' },
  emptyCity: { en: 'No posts about {{city}} yet', zh: '还没有关于{{city}}的动态' },
  noPosts: { en: 'No posts yet', zh: '还没有动态' },

  post: { en: 'Post', zh: '动态详情' },
  readMore: { en: 'Read more', zh: '展开全文' },
  hidden: { en: 'Hidden after reports. Only you can see it.', zh: '这条动态因被举报已隐藏，仅自己可见。' },
  like: { en: 'Like', zh: '赞' },
  likeCount: { en: { one: '1 like', other: '{{count}} likes' }, zh: '{{count}} 个赞' },
  comment: { en: 'Comment', zh: '评论' },
  commentCount: { en: { one: '1 comment', other: '{{count}} comments' }, zh: '{{count}} 条评论' },
  postOptions: { en: 'Post options', zh: '动态选项' },
  blockAuthor: { en: 'Block {{name}}', zh: '拉黑 {{name}}' },
  deletePost: { en: 'Delete this post?', zh: '删除这条动态？' },
  deletePostWarning: {
    en: 'Its likes, comments and points go with it.',
    zh: '赞和评论会一并删除，获得的积分也会扣除。',
  },
  postDeleted: { en: 'Post deleted', zh: '动态已删除' },

  comments: { en: 'Comments', zh: '评论' },
  noComments: { en: 'No comments yet. Say something kind.', zh: '还没有评论，来说两句吧。' },
  addComment: { en: 'Add a comment', zh: '写评论' },
  sendComment: { en: 'Send comment', zh: '发送评论' },
  commentSent: { en: 'Comment posted', zh: '评论已发送' },
  commentOptions: { en: 'Comment options', zh: '评论选项' },
  editComment: { en: 'Edit comment', zh: '编辑评论' },
  deleteComment: { en: 'Delete this comment?', zh: '删除这条评论？' },
  author: { en: 'Author', zh: '作者' },

  newPost: { en: 'New post', zh: '发动态' },
  editPost: { en: 'Edit post', zh: '编辑动态' },
  postText: { en: 'Your post', zh: '正文' },
  postPlaceholder: { en: 'A find, a tip, a question…', zh: '分享你的新发现、小贴士或疑问…' },
  postEmpty: { en: 'Write something, or add a photo or video.', zh: '写点什么，或添加照片、视频。' },
  addPhotos: { en: 'Add photos', zh: '添加照片' },
  addVideo: { en: 'Add video', zh: '添加视频' },
  removeVideo: { en: 'Remove video', zh: '移除视频' },
  mediaHint: {
    en: 'Up to 9 photos, or one video of up to 3 minutes.',
    zh: '最多 9 张照片，或一段 3 分钟以内的视频。',
  },
  cityRequired: { en: 'Choose the city this is about.', zh: '请选择相关的城市。' },
  event: { en: 'Event', zh: '活动' },
  publish: { en: 'Post', zh: '发布' },
  published: { en: 'Posted', zh: '已发布' },
  updated: { en: 'Post updated', zh: '动态已更新' },
});

export const errors: ErrorWording<typeof feedContract> = {
  post_venue_unavailable: {
    en: 'The place you tagged is no longer listed. Remove it and post again.',
    zh: '所选地点已下架，请移除后重新发布。',
  },
  post_text_hidden: {
    en: 'A post of yours with the same text was hidden after reports, so it can’t be posted again.',
    zh: '相同内容的动态因被举报已隐藏，不能再次发布。',
  },
};
