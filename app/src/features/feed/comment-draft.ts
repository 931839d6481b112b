import { commentText, feed } from '@expat/contract/feed';
import { z } from 'zod';
import { announceDeferredSends } from '../drafts';

export const commentDraftSchema = z.object({ text: commentText });

const sentText = { en: 'Your comment was sent', zh: '评论已发送' };

/** The slot is the post id. */
export const commentDraftKind = announceDeferredSends<z.input<typeof commentDraftSchema>>(sentText, {
  name: 'comment',
  label: { en: 'Comment', zh: '评论' },
  summarise: ({ text }) => text.trim(),
  attachments: () => [],
  send: (api, { id, slot, content }) =>
    api.call(feed.createComment, { id, postId: slot, text: content.text }),
  refreshes: [feed.getPost],
  openComposer: (navigation, { slot }) => navigation.navigate('Post', { postId: slot }),
});
