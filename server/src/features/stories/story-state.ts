import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { found } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { deleteHolderMedia } from '../media/index.ts';
import { restorePoints, revokePoints } from '../points/index.ts';
import { deleteHiddenText, recordHiddenText } from '../visibility/index.ts';

export async function deleteStory(ctx: Context, storyId: string, authorId: string): Promise<void> {
  await runTransaction(ctx, async (ctx, tx) => {
    found(await tx`delete from stories where id = ${storyId} and author_id = ${authorId} returning id`);
    await deleteHolderMedia(ctx, tx, [storyId]);
    await revokePoints(ctx, tx, { memberId: authorId, kind: 'story', sourceId: storyId });
  });
}

/** Hides or restores a published story, together with its points. */
export async function setStoryHidden(
  ctx: Context,
  tx: Transaction,
  storyId: string,
  isHidden: boolean,
): Promise<void> {
  const [fromState, toState] = isHidden ? ['published', 'hidden'] : ['hidden', 'published'];
  const [story] = await tx<{ id: string; authorId: string; text: string }[]>`
    update stories set state = ${toState} where id = ${storyId} and state = ${fromState}
    returning id, author_id, convert_html_to_text(body_html) as text`;
  if (!isHidden) await deleteHiddenText(tx, storyId);
  if (!story) return;
  if (isHidden) await recordHiddenText(tx, story);
  await (isHidden ? revokePoints : restorePoints)(ctx, tx, {
    memberId: story.authorId,
    kind: 'story',
    sourceId: storyId,
  });
}

export async function addStoryTip(tx: Transaction, storyId: string, amountFen: number): Promise<void> {
  await tx`update stories set tip_count = tip_count + 1, tip_total_fen = tip_total_fen + ${amountFen} where id = ${storyId}`;
}
