import type { GuideContent } from '@expat/contract/guides';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';
import type { Actor } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/index.ts';

/** Whether a member may read the guide aliased `g`. */
export function isGuideReadable(sql: Sql, memberId: string): Fragment {
  return visibleTo(sql, memberId, { member: 'g.expert_id', status: 'g.status' });
}

/** Whether a member manages the guide aliased `g`. Editors share editorial content; an expert's list is theirs alone. */
export function isGuideManagedBy(sql: Sql, memberId: string): Fragment {
  return sql`case when g.is_by_expert then g.editor_id = ${memberId}
    else exists (select from users where id = ${memberId} and role = 'editor') end`;
}

/** Editors publish anything. Experts publish lists, without partner links. */
export async function requirePublisher(sql: Sql, actor: Actor, content: GuideContent): Promise<void> {
  if (actor.isEditor) return;
  const experts = await sql`select from users where id = ${actor.id} and is_expert`;
  if (experts.length === 0 || content.kind !== 'list' || content.partnerLinks.length > 0)
    throw new Refusal('forbidden');
}

/** Locks a guide, and throws unless `actor` manages it. */
export async function lockManagedGuide(
  tx: Transaction,
  guideId: string,
  actor: Actor,
): Promise<{ isByExpert: boolean }> {
  const guide = found(
    await tx<{ isByExpert: boolean; isManaged: boolean }[]>`
      select is_by_expert, ${isGuideManagedBy(tx, actor.id)} as is_managed from guides g
      where id = ${guideId} and ${isGuideReadable(tx, actor.id)} for update`,
  );
  if (!guide.isManaged) throw new Refusal('forbidden');
  return guide;
}
