import type { Message, MessageContent } from '@expat/contract/chat';
import postgres from 'postgres';
import { isSignedInMember } from '../../platform/auth/session-access.ts';
import type { Claims } from '../../platform/auth/tokens.ts';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';
import { executeWithGroupCommit } from '../../platform/db/group-commit.ts';
import { precompile } from '../../platform/db/precompile.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { notifyNewMessage } from '../notifications/index.ts';
import { fetchMessage } from './message-json.ts';
import { lockOpenChat } from './open-chats.ts';

interface NewMessage {
  id: string;
  matchId: string;
  senderId: string;
  kind: Exclude<MessageContent['kind'], 'hidden'>;
  text?: string;
  photoId?: string;
  phraseId?: string;
  eventId?: string;
}

interface InsertedMessage {
  seq: number;
  createdAt: string;
  recipientId: string;
}

/**
 * One statement checks access, takes the next `seq` under the counter's row lock and inserts the message.
 * A duplicate id fails the whole statement, so it leaves no gap.
 */
function buildMessageInsert(sql: Sql, message: NewMessage, now: Date, isAuthorized: Fragment): Fragment {
  const {
    id,
    matchId,
    senderId,
    kind,
    text = null,
    photoId = null,
    phraseId = null,
    eventId = null,
  } = message;
  return sql`
    with chat as (${lockOpenChat(sql, matchId, senderId)}),
    counter as (
      insert into chat_counters as stored (match_id, last_seq, last_message_at)
      select match_id, 1, ${now} from chat where ${isAuthorized}
      on conflict (match_id) do update
      set last_seq = stored.last_seq + 1, last_message_at = greatest(stored.last_message_at, excluded.last_message_at)
      returning *
    )
    insert into messages (id, match_id, seq, sender_id, kind, text, photo_id, phrase_id, event_id, created_at)
    select ${id}, match_id, last_seq, ${senderId}, ${kind}, ${text}, ${photoId}, ${phraseId}, ${eventId}, last_message_at
    from counter
    returning seq, to_json(created_at) as created_at, (select other_id from chat) as recipient_id`;
}

export const buildAuthorizedMessageInsert = precompile(
  (ctx, message: NewMessage, claims: Claims) =>
    buildMessageInsert(ctx.sql, message, ctx.clock.now(), isSignedInMember(ctx, claims)),
  ['id', 'matchId', 'senderId', 'text', 'phraseId'],
);

function publishMessage(ctx: Context, message: Message, recipientId: string): Message {
  ctx.realtime.toMembers([message.senderId, recipientId], 'messageCreated', message);
  notifyNewMessage(ctx, message.id);
  return message;
}

/** Answers a retry with the stored message. Rethrows any error but a duplicate message id. */
async function resolveDuplicate(
  ctx: Context,
  error: unknown,
  { id, matchId, senderId }: NewMessage,
): Promise<Message> {
  if (!(error instanceof postgres.PostgresError && error.constraint_name === 'messages_pkey')) throw error;
  const storedMessage = await fetchMessage(ctx, id);
  if (storedMessage.senderId !== senderId || storedMessage.matchId !== matchId) throw new Refusal('id_taken');
  return storedMessage;
}

/** Sends a message whose content is all in the request, in one round trip that also checks the session. */
export async function appendPlainMessage(
  ctx: Context,
  claims: Claims,
  { id, matchId }: Pick<NewMessage, 'id' | 'matchId'>,
  content: Extract<MessageContent, { kind: 'text' | 'phrase' }>,
): Promise<Message> {
  const envelope = { id, matchId, senderId: claims.memberId };
  const message = { ...envelope, ...content };
  try {
    const { seq, createdAt, recipientId } = found(
      await executeWithGroupCommit<InsertedMessage>(
        ctx.sql,
        buildAuthorizedMessageInsert(ctx, message, claims),
      ),
    );
    return publishMessage(ctx, { ...envelope, seq, createdAt, content }, recipientId);
  } catch (error) {
    return resolveDuplicate(ctx, error, message);
  }
}

/**
 * Sends a message that refers to other rows. `storeAttachment` validates or writes them in the same
 * transaction, after the access check. It does not run for a retry.
 */
export async function appendMessageWithAttachment(
  ctx: Context,
  message: NewMessage,
  storeAttachment: (tx: Transaction) => Promise<void>,
): Promise<Message> {
  try {
    const { recipientId } = await ctx.sql.begin(async (tx) => {
      const insertedMessage = found(
        await tx<InsertedMessage[]>`${buildMessageInsert(tx, message, ctx.clock.now(), tx`true`)}`,
      );
      await storeAttachment(tx);
      return insertedMessage;
    });
    return publishMessage(ctx, await fetchMessage(ctx, message.id), recipientId);
  } catch (error) {
    return resolveDuplicate(ctx, error, message);
  }
}
