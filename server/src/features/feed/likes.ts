import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { feed } from '@expat/contract/feed';
import { isSignedInMember } from '../../platform/auth/session-access.ts';
import type { Claims } from '../../platform/auth/tokens.ts';
import type { Context } from '../../platform/context.ts';
import { executeWithGroupCommit } from '../../platform/db/group-commit.ts';
import { precompile } from '../../platform/db/precompile.ts';
import type { UnverifiedCaller } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { isPostVisible } from './post-json.ts';

type LikeInput = ParsedInputOf<typeof feed.setLiked>;

/** Selects no row if the session has ended or the post is not visible. */
export const buildLikeInsert = precompile(
  (ctx, { postId }: LikeInput, claims: Claims) => ctx.sql`
    with post as (
      select p.id from posts p
      where p.id = ${postId} and ${isPostVisible(ctx.sql, claims.memberId)} and ${isSignedInMember(ctx, claims)}),
    inserted as (
      insert into post_likes (post_id, member_id, created_at)
      select id, ${claims.memberId}, ${ctx.clock.now()} from post on conflict do nothing)
    select from post`,
  ['postId'],
);

export async function setLiked(
  ctx: Context,
  input: LikeInput,
  { claims, verifySession }: UnverifiedCaller,
): Promise<void> {
  if (input.isLiked) {
    found(await executeWithGroupCommit(ctx.sql, buildLikeInsert(ctx, input, claims)));
    return;
  }
  await verifySession();
  await ctx.sql`delete from post_likes where post_id = ${input.postId} and member_id = ${claims.memberId}`;
}
