import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { tipRules, type wallet } from '@expat/contract/wallet';
import type { Context } from '../../platform/context.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { notifyMembers } from '../notifications/index.ts';
import { createPayment, type PaymentHandler } from '../payments/index.ts';
import { addStoryTip } from '../stories/index.ts';
import { canReach } from '../visibility/index.ts';
import { appendEntry, lockWallet } from './ledger.ts';

// Each pending tip is polled at the provider every minute.
const tipRate: RateRule = { name: 'tips', points: 60, seconds: 3600 };

export async function createTip(
  ctx: Context,
  { id, storyId, amountFen, platform }: ParsedInputOf<typeof wallet.createTip>,
  payer: Viewer,
): Promise<void> {
  if (ctx.settings.TIPS_OFF_ON.includes(platform)) throw new Refusal('tips_off');
  await ctx.limits.consume(tipRate, payer.id);

  await runTransaction(ctx, async (ctx, tx) => {
    if (!(await isFirstSubmission(tx, id, payer.id))) return;
    const { authorId } = found(
      await tx<
        { authorId: string }[]
      >`select author_id from stories where id = ${storyId} and state = 'published'`,
    );
    if (authorId === payer.id) throw new Refusal('self_tip');
    if (!(await canReach(tx, payer.id, authorId))) throw new Refusal('not_found');

    const now = ctx.clock.now();
    await createPayment(ctx, tx, {
      id,
      purpose: 'tip',
      payerId: payer.id,
      amountFen,
      // Payment records outlive accounts, so the description names neither the story nor its author.
      description: 'Expat Social 打赏 · Tip',
      expiresAt: new Date(now.getTime() + tipRules.paymentMinutes * 60_000),
    });
    await tx`
      insert into tips (id, story_id, from_id, to_id, amount_fen, created_at)
      values (${id}, ${storyId}, ${payer.id}, ${authorId}, ${amountFen}, ${now})`;
  });
}

/** Credits the author even if the story has since been hidden or deleted, and refunds if the author is gone. */
export const tipPaymentHandler: PaymentHandler = {
  async onPaid(ctx, tx, { id, payerId, amountFen }) {
    // The lock waits for a deletion of the author that is under way, and blocks one that has not begun.
    const [tip] = await tx<{ toId: string; storyId: string | null }[]>`
      select t.to_id, t.story_id from tips t join users u on u.id = t.to_id where t.id = ${id} for key share of u`;
    // The story is locked before the tip, in the same order as when a story is deleted.
    if (tip?.storyId) await addStoryTip(tx, tip.storyId, amountFen);
    await tx`update tips set state = ${tip ? 'paid' : 'refunding'}, paid_at = ${ctx.clock.now()} where id = ${id}`;
    if (!tip) return 'refund';

    await appendEntry(ctx, tx, await lockWallet(tx, tip.toId), { kind: 'tip', sourceId: id, amountFen });
    await notifyMembers(ctx, tx, [tip.toId], { kind: 'tipReceived', actorId: payerId, amountFen });
    return 'accepted';
  },

  async onClosed(_ctx, tx, { id }) {
    await tx`update tips set state = 'failed' where id = ${id}`;
  },

  async onRefunded(ctx, tx, { id, payerId, amountFen }) {
    await tx`update tips set state = 'refunded' where id = ${id}`;
    if (payerId) await notifyMembers(ctx, tx, [payerId], { kind: 'tipRefunded', amountFen });
  },
};
