import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { TranslatableKind, translation } from '@expat/contract/translation';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { selectOpenChats } from '../chat/index.ts';
import { visibleTo } from '../visibility/index.ts';

const translationRateLimit: RateRule = { name: 'translations', points: 300, seconds: 3600 };

/** Selects the source as `text`, or no row when the viewer cannot see it. */
function selectSourceText(sql: Sql, kind: TranslatableKind, id: string, viewerId: string): Fragment {
  switch (kind) {
    case 'message':
      return sql`
        select m.text from messages m
        join (${selectOpenChats(sql, viewerId)}) chat using (match_id)
        where m.id = ${id} and m.kind = 'text' and m.status = 'visible'`;
    case 'review':
      return sql`
        select r.body as text from reviews r
        where r.id = ${id} and ${visibleTo(sql, viewerId, { member: 'r.author_id', status: 'r.status' })}`;
    case 'post':
      return sql`
        select p.text from posts p
        where p.id = ${id} and ${visibleTo(sql, viewerId, { member: 'p.author_id', status: 'p.status' })}`;
    case 'bio':
      return sql`
        select u.bio as text from users u
        where u.id = ${id} and u.suspended_at is null and (not u.is_withheld or u.id = ${viewerId})
          and ${visibleTo(sql, viewerId, { member: 'u.id' })}`;
  }
}

export async function translateContent(
  { sql, translator, limits, log }: Context,
  { kind, id, targetLocale }: ParsedInputOf<typeof translation.translateContent>,
  viewer: Viewer,
): Promise<{ text: string }> {
  if (!translator) throw new Refusal('not_configured');
  const { text } = found(await sql<{ text: string }[]>`${selectSourceText(sql, kind, id, viewer.id)}`);
  if (text === '') return { text };

  await limits.consume(translationRateLimit, viewer.id);
  try {
    return { text: await translator.translateText(text, targetLocale) };
  } catch (error) {
    log.warn({ err: error }, 'translation request failed');
    throw new Refusal('translation_failed');
  }
}
