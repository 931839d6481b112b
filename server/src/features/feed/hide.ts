import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { restorePoints, revokePoints } from '../points/index.ts';

/** Hides or restores a post and its points. Idempotent, and does nothing if the post was deleted. */
export async function setPostHidden(
  ctx: Context,
  tx: Transaction,
  postId: string,
  isHidden: boolean,
): Promise<void> {
  const [post] = await tx<{ authorId: string; text: string }[]>`
    update posts set status = ${isHidden ? 'hidden' : 'visible'} where id = ${postId} returning author_id, text`;
  if (!isHidden) await tx`delete from hidden_post_texts where post_id = ${postId}`;
  if (!post) return;

  const source = { memberId: post.authorId, kind: 'post', sourceId: postId } as const;
  await (isHidden ? revokePoints(ctx, tx, source) : restorePoints(ctx, tx, source));
  if (isHidden && post.text) {
    await tx`
      insert into hidden_post_texts (author_id, text_hash, post_id)
      values (${post.authorId}, md5(${post.text}), ${postId}) on conflict do nothing`;
  }
}

/** Hides or restores a comment. Idempotent, and does nothing if the comment was deleted. */
export async function setCommentHidden(
  _ctx: Context,
  tx: Transaction,
  commentId: string,
  isHidden: boolean,
): Promise<void> {
  await tx`update comments set status = ${isHidden ? 'hidden' : 'visible'} where id = ${commentId}`;
}
