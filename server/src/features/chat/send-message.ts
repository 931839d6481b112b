import type { chat, Message } from '@expat/contract/chat';
import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Context } from '../../platform/context.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { UnverifiedCaller, Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { attachMedia } from '../media/index.ts';
import { appendMessageWithAttachment, appendPlainMessage } from './append-message.ts';

export function sendText(
  ctx: Context,
  { id, matchId, text }: ParsedInputOf<typeof chat.sendText>,
  { claims }: UnverifiedCaller,
): Promise<Message> {
  return appendPlainMessage(ctx, claims, { id, matchId }, { kind: 'text', text });
}

export function sendPhrase(
  ctx: Context,
  { id, matchId, phraseId }: ParsedInputOf<typeof chat.sendPhrase>,
  { claims }: UnverifiedCaller,
): Promise<Message> {
  return appendPlainMessage(ctx, claims, { id, matchId }, { kind: 'phrase', phraseId });
}

export function sendImage(
  ctx: Context,
  { id, matchId, photoId }: ParsedInputOf<typeof chat.sendImage>,
  viewer: Viewer,
): Promise<Message> {
  const message = { id, matchId, senderId: viewer.id, kind: 'image', photoId } as const;
  return appendMessageWithAttachment(ctx, message, async (tx) => {
    // The id becomes a media holder id, so it must be unique across all kinds of content.
    if (!(await isFirstSubmission(tx, id, viewer.id))) throw new Refusal('id_taken');
    await attachMedia(tx, { ownerId: viewer.id, holderId: id, photoIds: [photoId], matchId });
  });
}
