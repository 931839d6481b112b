import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { pageOf, pageSize, paging } from './core/paging.ts';
import { text } from './core/text.ts';
import { phraseId } from './labels/phrases.ts';
import { matchKind } from './matching.ts';
import { photo } from './media.ts';
import { eventInvite, meetProposal } from './meetups.ts';
import { memberSummary } from './profiles.ts';

export const maxMessageLength = 4000;
export const messageText = text({ min: 1, max: maxMessageLength });

const messageContent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('image'), photo }),
  z.object({ kind: z.literal('phrase'), phraseId }),
  z.object({ kind: z.literal('meetProposal'), proposal: meetProposal }),
  z.object({ kind: z.literal('eventInvite'), invite: eventInvite }),
  /** Hidden by moderation. It stays in the history so that `seq` has no gaps. */
  z.object({ kind: z.literal('hidden') }),
]);
export type MessageContent = z.infer<typeof messageContent>;

const message = z.object({
  id,
  matchId: id,
  /** Counts from 1 within the chat without gaps, so a client can detect a missed or repeated message. */
  seq: z.int(),
  senderId: id,
  createdAt: instant,
  content: messageContent,
});
export type Message = z.infer<typeof message>;

/** `member` is the other person. */
const chatHeader = z.object({ matchId: id, kind: matchKind, member: memberSummary, matchedAt: instant });
export type ChatHeader = z.infer<typeof chatHeader>;

const chatSummary = chatHeader.extend({
  unreadCount: z.int(),
  /** Null for a new match. */
  lastMessage: z
    .object({
      seq: z.int(),
      senderId: id,
      createdAt: instant,
      kind: z.enum(messageContent.options.map((option) => option.shape.kind.value)),
      excerpt: z.string().nullable(),
      phraseId: phraseId.nullable(),
    })
    .nullable(),
});
export type ChatSummary = z.infer<typeof chatSummary>;

export const chat = {
  listChats: endpoint({
    method: 'GET',
    path: '/chats',
    summary: "The caller's matches and conversations, latest activity first, with the total unread count",
    access: 'member',
    input: z.object(paging),
    output: pageOf(chatSummary).extend({ unreadCount: z.int() }),
  }),
  listMessages: endpoint({
    method: 'GET',
    path: '/chats/:matchId/messages',
    summary: "A chat's messages, newest first",
    access: 'member',
    input: z.object({
      matchId: id,
      cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional(),
      limit: pageSize,
    }),
    output: pageOf(message).extend({ header: chatHeader }),
  }),
  sendText: endpoint({
    method: 'POST',
    path: '/chats/:matchId/text-messages',
    summary: 'Send a text message. Repeating an id returns the stored message',
    access: 'member',
    input: z.object({ matchId: id, id, text: messageText }),
    output: message,
  }),
  sendImage: endpoint({
    method: 'POST',
    path: '/chats/:matchId/image-messages',
    summary: 'Send a photo that was uploaded with this matchId',
    access: 'member',
    input: z.object({ matchId: id, id, photoId: id }),
    output: message,
  }),
  sendPhrase: endpoint({
    method: 'POST',
    path: '/chats/:matchId/phrase-messages',
    summary: 'Send a stock phrase, which each member reads in their own language',
    access: 'member',
    input: z.object({ matchId: id, id, phraseId }),
    output: message,
  }),
  markRead: endpoint({
    method: 'PUT',
    path: '/chats/:matchId/read-position',
    summary: 'Mark the messages up to seq as read. The other member is not told',
    access: 'member',
    input: z.object({ matchId: id, seq: z.int32().min(1) }),
    output: noContent,
  }),
};

export const chatContract = {
  endpoints: chat,
  errors: {},
  events: {
    messageCreated: message,
    /** An earlier message changed: it was hidden or restored, or its proposal was answered or cancelled. */
    messageChanged: z.object({ matchId: id }),
  },
} satisfies FeatureContract;
