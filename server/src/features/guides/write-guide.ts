import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { GuideContent, guides } from '@expat/contract/guides';
import type postgres from 'postgres';
import type { Context } from '../../platform/context.ts';
import type { Sql, Transaction } from '../../platform/db/connection.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Actor } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import { attachMedia, deleteHolderMedia } from '../media/index.ts';
import { lockManagedGuide, requirePublisher } from './permissions.ts';
import { replaceEntries } from './replace-entries.ts';

function buildContentColumns(
  sql: Sql,
  { kind, cityId, title, body, coverId, partnerLinks }: GuideContent,
): Record<string, postgres.SerializableParameter> {
  const texts = { titleEn: title.en, titleZh: title.zh, bodyEn: body.en, bodyZh: body.zh };
  return { kind, cityId, coverId, ...texts, partnerLinks: sql.json(partnerLinks) };
}

async function requireCity(sql: Sql, cityId: number): Promise<void> {
  const cities = await sql`select from cities where id = ${cityId}`;
  if (cities.length === 0) throw new Refusal('not_found');
}

async function attachContent(
  tx: Transaction,
  guideId: string,
  content: GuideContent,
  actor: Actor,
): Promise<void> {
  await replaceEntries(tx, guideId, content.entries);
  await attachMedia(tx, {
    ownerId: actor.id,
    holderId: guideId,
    photoIds: content.coverId ? [content.coverId] : [],
  });
}

export function createGuide(
  ctx: Context,
  { id, ...content }: ParsedInputOf<typeof guides.createGuide>,
  actor: Actor,
): Promise<void> {
  return runTransaction(ctx, async (ctx, tx) => {
    await requirePublisher(tx, actor, content);
    await requireCity(tx, content.cityId);
    if (!(await isFirstSubmission(tx, id, actor.id))) return;

    const origin = { id, editorId: actor.id, isByExpert: !actor.isEditor, createdAt: ctx.clock.now() };
    await tx`insert into guides ${tx({ ...origin, ...buildContentColumns(tx, content) })}`;
    await attachContent(tx, id, content, actor);
    if (actor.isEditor)
      await logEditorAction(ctx, tx, { editorId: actor.id, action: 'guide.create', targetId: id });
  });
}

export function updateGuide(
  ctx: Context,
  { guideId, revisionId, ...content }: ParsedInputOf<typeof guides.updateGuide>,
  actor: Actor,
): Promise<void> {
  return runTransaction(ctx, async (ctx, tx) => {
    const { isByExpert } = await lockManagedGuide(tx, guideId, actor);
    await requirePublisher(tx, actor, content);
    if (isByExpert && content.kind !== 'list') throw new Refusal('forbidden');
    await requireCity(tx, content.cityId);
    if (!(await isFirstSubmission(tx, revisionId, actor.id))) return;

    const columns = { ...buildContentColumns(tx, content), editedAt: ctx.clock.now() };
    await tx`update guides set ${tx(columns)} where id = ${guideId}`;
    await attachContent(tx, guideId, content, actor);
    if (!isByExpert)
      await logEditorAction(ctx, tx, { editorId: actor.id, action: 'guide.update', targetId: guideId });
  });
}

export function deleteGuide(
  ctx: Context,
  { guideId }: ParsedInputOf<typeof guides.deleteGuide>,
  actor: Actor,
): Promise<void> {
  return runTransaction(ctx, async (ctx, tx) => {
    const { isByExpert } = await lockManagedGuide(tx, guideId, actor);
    await tx`delete from guides where id = ${guideId}`;
    await deleteHolderMedia(ctx, tx, [guideId]);
    if (!isByExpert)
      await logEditorAction(ctx, tx, { editorId: actor.id, action: 'guide.delete', targetId: guideId });
  });
}
