import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { EventDetail, events } from '@expat/contract/events';
import type { Context } from '../../platform/context.ts';
import { fetchJson } from '../../platform/db/json.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import { attachMedia } from '../media/index.ts';
import { buildEventColumns } from './event-columns.ts';
import { selectEventDetail } from './event-detail.ts';

export async function createEvent(
  ctx: Context,
  { id, ...fields }: ParsedInputOf<typeof events.createEvent>,
  editor: Viewer,
): Promise<EventDetail> {
  await runTransaction(ctx, async (ctx, tx) => {
    if (!(await isFirstSubmission(tx, id, editor.id))) return;

    const columns = await buildEventColumns(ctx, tx, fields);
    const inserted = await tx`
      insert into events ${tx({ id, ...columns, createdAt: ctx.clock.now() })} on conflict do nothing`;
    if (inserted.count === 0) throw new Refusal('id_taken');

    const photoIds = fields.coverId ? [fields.coverId] : [];
    await attachMedia(tx, { ownerId: editor.id, holderId: id, photoIds });
    await logEditorAction(ctx, tx, { editorId: editor.id, action: 'event.create', targetId: id });
  });
  return fetchJson(ctx.sql, selectEventDetail(ctx, { eventId: id }, editor));
}
