import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { feed } from '@expat/contract/feed';
import type { Context } from '../../platform/context.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Actor } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { notifyMembers } from '../notifications/index.ts';
import { isPostVisible } from './post-json.ts';

const commentRateRule: RateRule = { name: 'comments', points: 600, seconds: 3600, unsharedPoints: 60 };

export async function createComment(
  ctx: Context,
  { id, postId, text }: ParsedInputOf<typeof feed.createComment>,
  author: Actor,
): Promise<void> {
  await ctx.limits.consume(commentRateRule, author.id);
  await runTransaction(ctx, async (ctx, tx) => {
    if (!(await isFirstSubmission(tx, id, author.id))) return;
    const post = found(
      await tx<{ authorId: string }[]>`
        select p.author_id from posts p where p.id = ${postId} and ${isPostVisible(tx, author.id)}`,
    );
    await tx`insert into comments ${tx({ id, postId, authorId: author.id, text, createdAt: ctx.clock.now() })}`;
    if (post.authorId !== author.id) {
      await notifyMembers(ctx, tx, [post.authorId], { kind: 'newComment', actorId: author.id, postId });
    }
  });
}

export async function updateComment(
  { sql, clock }: Context,
  { commentId, text }: ParsedInputOf<typeof feed.updateComment>,
  author: Actor,
): Promise<void> {
  found(
    await sql`
      update comments
      set text = ${text}, edited_at = case when text = ${text} then edited_at else ${clock.now()} end
      where id = ${commentId} and author_id = ${author.id} returning id`,
  );
}

export async function deleteComment(
  { sql }: Context,
  { commentId }: { commentId: string },
  actor: Actor,
): Promise<void> {
  found(
    await sql`
      delete from comments c using posts p
      where c.id = ${commentId} and p.id = c.post_id and ${actor.id} in (c.author_id, p.author_id) returning c.id`,
  );
}
