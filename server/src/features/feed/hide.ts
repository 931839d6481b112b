import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { restorePoints, revokePoints } from '../points/index.ts';
import { deleteHiddenText, recordHiddenText } from '../visibility/index.ts';

/** Hides or restores a post and its points. Idempotent, and does nothing if the post was deleted. */
export async function setPostHidden(
  ctx: Context,
  tx: Transaction,
  postId: string,
  isHidden: boolean,
): Promise<void> {
  const [post] = await tx<{ authorId: string; text: string }[]>`
    update posts set status = ${isHidden ? 'hidden' : 'visible'} where id = ${postId} returning author_id, text`;
  if (!isHidden) await deleteHiddenText(tx, postId);
  if (!post) return;

  const source = { memberId: post.authorId, kind: 'post', sourceId: postId } as const;
  await (isHidden ? revokePoints(ctx, tx, source) : restorePoints(ctx, tx, source));
  if (isHidden) await recordHiddenText(tx, { id: postId, ...post });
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
