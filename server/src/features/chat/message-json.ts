import type { Message } from '@expat/contract/chat';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { fetchJson } from '../../platform/db/json.ts';
import { buildMatchKind } from '../matching/index.ts';
import { photoJson } from '../media/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { buildEventInviteJson, buildProposalJson } from './card-json.ts';

/** The `json_build_object` arguments of a `ChatHeader`, over a row of `selectOpenChats` aliased as `chat`. */
export function buildHeaderFields(sql: Sql): Fragment {
  return sql`
    'matchId', chat.match_id, 'kind', ${buildMatchKind(sql, 'chat.user_a', 'chat.user_b')},
    'member', ${memberSummaryJson(sql, 'chat.other_id')}, 'matchedAt', chat.matched_at`;
}

/** The `Message` at `now` of `messages m`. */
export function buildMessageJson(sql: Sql, now: Date): Fragment {
  return sql`
    json_build_object(
      'id', m.id, 'matchId', m.match_id, 'seq', m.seq, 'senderId', m.sender_id, 'createdAt', m.created_at,
      'content', case
        when m.status = 'hidden' then json_build_object('kind', 'hidden')
        when m.kind = 'text' then json_build_object('kind', m.kind, 'text', m.text)
        when m.kind = 'phrase' then json_build_object('kind', m.kind, 'phraseId', m.phrase_id)
        when m.kind = 'image' then json_build_object('kind', m.kind, 'photo', ${photoJson(sql, 'm.photo_id')})
        when m.kind = 'meetProposal'
          then json_build_object('kind', m.kind, 'proposal', ${buildProposalJson(sql, 'm.id', now)})
        when m.kind = 'eventInvite'
          then json_build_object('kind', m.kind, 'invite', ${buildEventInviteJson(sql, now)})
      end)`;
}

/** Checks no access: the caller already has. */
export function fetchMessage({ sql, clock }: Context, messageId: string): Promise<Message> {
  return fetchJson(
    sql,
    sql`select ${buildMessageJson(sql, clock.now())} from messages m where m.id = ${messageId}`,
  );
}
