import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { feed, Post } from '@expat/contract/feed';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { fetchJson } from '../../platform/db/json.ts';
import type { Actor } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { deleteHolderMedia } from '../media/index.ts';
import { revokePoints } from '../points/index.ts';
import { buildPostJson } from './post-json.ts';
import { attachPostMedia, type ResolvedContent, selectResolvedContent } from './resolve-content.ts';

/** Leaves `status` and `created_at` unchanged, so an edit neither unhides a post nor moves it up the feed. */
export async function updatePost(
  ctx: Context,
  { postId, ...content }: ParsedInputOf<typeof feed.updatePost>,
  author: Actor,
): Promise<Post> {
  const { sql, clock } = ctx;
  await sql.begin(async (tx) => {
    found(await tx`select from posts where id = ${postId} and author_id = ${author.id} for no key update`);
    const { venueId, cityId, errorCode } = found(
      await tx<ResolvedContent[]>`${selectResolvedContent(tx, postId, author.id, content)}`,
    );
    if (errorCode) throw new Refusal(errorCode);

    const columns = tx`(text, photos, video_id, venue_id, event_id, city_id)`;
    const values = tx`(${content.text}::text, ${content.photoIds}::uuid[], ${content.videoId}::uuid,
      ${venueId}::uuid, ${content.eventId}::uuid, ${cityId}::int)`;
    await attachPostMedia(tx, postId, author.id, content);
    await tx`
      update posts set ${columns} = ${values}, edited_at = ${clock.now()}
      where id = ${postId} and ${columns} is distinct from ${values}`;
    await tx`update post_stats set city_id = ${cityId} where post_id = ${postId}`;
  });
  return fetchJson(sql, sql`select ${buildPostJson(ctx, author.id)} from posts p where p.id = ${postId}`);
}

export async function deletePost(ctx: Context, { postId }: { postId: string }, author: Actor): Promise<void> {
  await ctx.sql.begin(async (tx) => {
    found(await tx`delete from posts where id = ${postId} and author_id = ${author.id} returning id`);
    await revokePoints(ctx, tx, { memberId: author.id, kind: 'post', sourceId: postId });
    await deleteHolderMedia(ctx, tx, [postId]);
  });
}

/** Retags the posts of a merged venue. With equal ids, it updates their city after the venue has moved. */
export async function movePostsToVenue(
  tx: Transaction,
  sourceVenueId: string,
  targetVenueId: string,
): Promise<void> {
  await tx`
    with moved as (
      update posts p set venue_id = target.id, city_id = target.city_id
      from venues target where target.id = ${targetVenueId} and p.venue_id = ${sourceVenueId}
      returning p.id, p.city_id)
    update post_stats set city_id = moved.city_id from moved where post_id = moved.id`;
}
