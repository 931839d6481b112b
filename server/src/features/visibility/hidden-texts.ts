import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** A post or a story. */
interface AuthoredText {
  id: string;
  authorId: string;
  text: string;
}

export async function recordHiddenText(sql: Sql, { id, authorId, text }: AuthoredText): Promise<void> {
  if (!text) return;
  await sql`
    insert into hidden_texts (author_id, text_hash, content_id) values (${authorId}, md5(${text}), ${id})
    on conflict do nothing`;
}

export async function deleteHiddenText(sql: Sql, contentId: string): Promise<void> {
  await sql`delete from hidden_texts where content_id = ${contentId}`;
}

/** Whether other content of the same author was hidden with this text. */
export function isHiddenText(
  sql: Sql,
  { id, authorId }: Omit<AuthoredText, 'text'>,
  text: string | Fragment,
): Fragment {
  return sql`exists (
    select from hidden_texts where author_id = ${authorId} and text_hash = md5(${text}) and content_id <> ${id})`;
}
