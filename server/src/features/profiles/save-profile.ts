import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { isAdult, type OwnProfile, type profiles } from '@expat/contract/profiles';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { fetchJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { attachMedia } from '../media/index.ts';
import { selectOwnProfile } from './profile-json.ts';

export async function saveProfile(
  ctx: Context,
  { photoIds, hasHad18thBirthday, ...columns }: ParsedInputOf<typeof profiles.saveProfile>,
  viewer: Viewer,
): Promise<OwnProfile> {
  if (!isAdult(columns.birthYear, hasHad18thBirthday, ctx.clock.now())) throw new Refusal('under_age');

  return ctx.sql.begin(async (tx) => {
    await tx`update users set ${tx(columns)}, photos = ${photoIds}::uuid[] where id = ${viewer.id}`;
    await attachMedia(tx, { ownerId: viewer.id, holderId: viewer.id, photoIds });
    return fetchJson<OwnProfile>(tx, selectOwnProfile(ctx, viewer.id));
  });
}

export async function setStatus(
  { sql }: Context,
  { status }: ParsedInputOf<typeof profiles.setStatus>,
  viewer: Viewer,
): Promise<void> {
  await sql`update users set status = ${status} where id = ${viewer.id}`;
}

/** For moderation: removes the member from every stack and hides their photos and bio, or restores them. */
export async function setProfileHidden(
  _ctx: Context,
  tx: Transaction,
  memberId: string,
  isHidden: boolean,
): Promise<void> {
  await tx`update users set is_withheld = ${isHidden} where id = ${memberId}`;
}
