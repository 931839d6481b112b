import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { feed } from '@expat/contract/feed';
import { isSignedInMember } from '../../platform/auth/session-access.ts';
import type { Claims } from '../../platform/auth/tokens.ts';
import type { Context } from '../../platform/context.ts';
import type { Sql, Transaction } from '../../platform/db/connection.ts';
import { executeWithGroupCommit } from '../../platform/db/group-commit.ts';
import { precompile } from '../../platform/db/precompile.ts';
import type { UnverifiedCaller } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { buildAwardStatement } from '../points/index.ts';
import { attachPostMedia, type ResolvedContent, selectResolvedContent } from './resolve-content.ts';

type NewPost = ParsedInputOf<typeof feed.createPost>;
type InsertResult = Pick<ResolvedContent, 'errorCode'> & { isInserted: boolean };

const postRateRule: RateRule = { name: 'posts', points: 300, seconds: 3600, unsharedPoints: 30 };

/** Checks the session and records the submission, the post and its points in one statement. */
export const buildPostInsert = precompile(
  (ctx, post: NewPost, claims: Claims) => {
    const { sql, clock } = ctx;
    return sql`
      with resolved as (${selectResolvedContent(sql, post.id, claims.memberId, post)}),
      submission as (
        insert into submissions (id, member_id)
        select ${post.id}, ${claims.memberId} from resolved
        where error_code is null and ${isSignedInMember(ctx, claims)}
        on conflict do nothing returning id, member_id),
      inserted as (
        insert into posts (id, author_id, text, photos, video_id, venue_id, event_id, city_id, created_at)
        select id, member_id, ${post.text}, ${post.photoIds}::uuid[], ${post.videoId}, venue_id, ${post.eventId},
          city_id, ${clock.now()}
        from submission, resolved returning author_id, id, created_at),
      award as (${buildAwardStatement(sql, 'post', sql`select * from inserted`)})
      select exists (select from inserted) as is_inserted, error_code from resolved`;
  },
  ['id', 'text', 'photoIds', 'videoId', 'venueId', 'eventId', 'cityId'],
);

/** Returns false for a retry. */
async function insertPost(
  ctx: Context,
  post: NewPost,
  { claims, verifySession }: UnverifiedCaller,
  tx?: Transaction,
): Promise<boolean> {
  const statement = buildPostInsert(ctx, post, claims);
  const { isInserted, errorCode } = found(
    await (tx ? tx<InsertResult[]>`${statement}` : executeWithGroupCommit<InsertResult>(ctx.sql, statement)),
  );
  if (isInserted) return true;

  await verifySession();
  const sql: Sql = tx ?? ctx.sql;
  // A separate statement, whose snapshot includes a concurrent submission of the same id.
  const ownSubmissions =
    await sql`select from submissions where id = ${post.id} and member_id = ${claims.memberId}`;
  if (ownSubmissions.length === 0) throw new Refusal(errorCode ?? 'id_taken');
  return false;
}

export async function createPost(ctx: Context, post: NewPost, caller: UnverifiedCaller): Promise<void> {
  const authorId = caller.claims.memberId;
  await ctx.limits.consume(postRateRule, authorId, caller.verifySession);
  if (post.photoIds.length === 0 && !post.videoId) {
    await insertPost(ctx, post, caller);
    return;
  }
  // Verified first, because inside the transaction it would wait for a second pooled connection.
  await caller.verifySession();
  await ctx.sql.begin(async (tx) => {
    if (await insertPost(ctx, post, caller, tx)) await attachPostMedia(tx, post.id, authorId, post);
  });
}
