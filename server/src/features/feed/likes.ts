import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { feed } from '@expat/contract/feed';
import type { Context } from '../../platform/context.ts';
import type { Actor } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { isPostVisible } from './post-json.ts';

export async function setLiked(
  { sql, clock }: Context,
  { postId, isLiked }: ParsedInputOf<typeof feed.setLiked>,
  actor: Actor,
): Promise<void> {
  if (!isLiked) {
    await sql`delete from post_likes where post_id = ${postId} and member_id = ${actor.id}`;
    return;
  }
  found(
    await sql`
      with post as (select p.id from posts p where p.id = ${postId} and ${isPostVisible(sql, actor.id)}),
      inserted as (
        insert into post_likes (post_id, member_id, created_at)
        select id, ${actor.id}, ${clock.now()} from post on conflict do nothing)
      select from post`,
  );
}
