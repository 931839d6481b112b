import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/db/connection.ts';
import { found } from '../../platform/refusal.ts';

/** Gives the token of a new session. */
export async function startSession(
  { sql, clock, tokens }: Pick<Context, 'sql' | 'clock' | 'tokens'>,
  memberId: string,
): Promise<string> {
  const now = clock.now();
  const session = found(
    await sql<{ id: string; authSubject: string }[]>`
      insert into sessions (user_id, created_at, last_seen_at) values (${memberId}, ${now}, ${now})
      returning id, (select auth_subject from users where id = ${memberId})`,
  );
  return tokens.sign({ sub: session.authSubject, memberId, sessionId: session.id });
}

export async function endSession({ sql, realtime }: Context, sessionId: string): Promise<void> {
  await sql`delete from sessions where id = ${sessionId}`;
  realtime.disconnectSession(sessionId);
}

export async function endAllSessions({ realtime }: Context, sql: Sql, memberId: string): Promise<void> {
  await sql`delete from sessions where user_id = ${memberId}`;
  realtime.disconnectMember(memberId);
}
