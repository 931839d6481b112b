import { commentText, feed } from '@expat/contract/feed';
import { z } from 'zod';
import type { DraftKind } from '../../data';

export const commentDraftSchema = z.object({ text: commentText });

/** The slot is the post id. */
export const commentDraftKind: DraftKind<z.input<typeof commentDraftSchema>> = {
  name: 'comment',
  label: { en: 'Comment', zh: '评论' },
  sentText: { en: 'Your comment was sent', zh: '评论已发送' },
  summarise: ({ text }) => text.trim(),
  attachments: () => [],
  send: (api, { id, slot, content }) =>
    api.call(feed.createComment, { id, postId: slot, text: content.text }),
  refreshes: [feed.getPost],
  openComposer: (navigation, { slot }) => navigation.navigate('Post', { postId: slot }),
};
