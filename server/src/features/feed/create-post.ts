import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { feed } from '@expat/contract/feed';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/db/connection.ts';
import type { Actor } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { buildAwardStatement } from '../points/index.ts';
import { attachPostMedia, type ResolvedContent, selectResolvedContent } from './resolve-content.ts';

type NewPost = ParsedInputOf<typeof feed.createPost>;

const postRateRule: RateRule = { name: 'posts', points: 300, seconds: 3600, unsharedPoints: 30 };

/** Records the submission, the post and its points in one statement. Returns false for a retry. */
async function insertPost(sql: Sql, post: NewPost, authorId: string, now: Date): Promise<boolean> {
  const { isInserted, errorCode } = found(
    await sql<(Pick<ResolvedContent, 'errorCode'> & { isInserted: boolean })[]>`
      with resolved as (${selectResolvedContent(sql, post.id, authorId, post)}),
      submission as (
        insert into submissions (id, member_id)
        select ${post.id}, ${authorId} from resolved where error_code is null
        on conflict do nothing returning id, member_id),
      inserted as (
        insert into posts (id, author_id, text, photos, video_id, venue_id, event_id, city_id, created_at)
        select id, member_id, ${post.text}, ${post.photoIds}::uuid[], ${post.videoId}, venue_id, ${post.eventId},
          city_id, ${now}
        from submission, resolved returning author_id, id, created_at),
      award as (${buildAwardStatement(sql, 'post', sql`select * from inserted`)})
      select exists (select from inserted) as is_inserted, error_code from resolved`,
  );
  if (isInserted) return true;

  // A separate statement, whose snapshot includes a concurrent submission of the same id.
  const [submission] = await sql<
    { memberId: string }[]
  >`select member_id from submissions where id = ${post.id}`;
  if (submission?.memberId !== authorId) throw new Refusal(errorCode ?? 'id_taken');
  return false;
}

export async function createPost(
  { sql, clock, limits }: Context,
  post: NewPost,
  author: Actor,
): Promise<void> {
  await limits.consume(postRateRule, author.id);
  if (post.photoIds.length === 0 && !post.videoId) {
    await insertPost(sql, post, author.id, clock.now());
    return;
  }
  await sql.begin(async (tx) => {
    if (await insertPost(tx, post, author.id, clock.now()))
      await attachPostMedia(tx, post.id, author.id, post);
  });
}
