import { randomUUID } from 'node:crypto';
import { chat } from '@expat/contract/chat';
import type { PhraseId } from '@expat/contract/labels/phrases';
import { media } from '@expat/contract/media';
import { meetups } from '@expat/contract/meetups';
import type { DateTime } from 'luxon';
import { cast, type CastName } from './cast.ts';
import { demoChatLines } from './chat-lines.ts';
import type { Demo } from './demo.ts';
import { renderSceneImage, type SceneName } from './illustrations/index.ts';

/** One member's side of a demo chat. */
interface Participant {
  sendText(lineKey: keyof typeof demoChatLines): Promise<unknown>;
  sendPhrase(phraseId: PhraseId): Promise<unknown>;
  sendImage(scene: SceneName): Promise<unknown>;
  inviteToEvent(eventId: string): Promise<unknown>;
  proposeVenue(venueId: string, time: DateTime): Promise<{ id: string }>;
  acceptProposal(proposal: { id: string }): Promise<unknown>;
  markAllRead(): Promise<unknown>;
}

function createParticipant({ members, environment }: Demo, name: CastName, matchId: string): Participant {
  const member = members[name];

  /** Also advances the clock, so that messages are a few minutes apart. */
  function createEnvelope(): { id: string; matchId: string } {
    environment.clock.advance({ minutes: 3 });
    return { id: randomUUID(), matchId };
  }

  return {
    sendText: (lineKey) =>
      member.call(chat.sendText, { ...createEnvelope(), text: demoChatLines[lineKey][cast[name].locale] }),
    sendPhrase: (phraseId) => member.call(chat.sendPhrase, { ...createEnvelope(), phraseId }),
    async sendImage(scene) {
      const photo = await member.call(
        media.uploadPhoto,
        { id: randomUUID(), matchId },
        await renderSceneImage(scene, 2),
      );
      return member.call(chat.sendImage, { ...createEnvelope(), photoId: photo.id });
    },
    inviteToEvent: (eventId) => member.call(meetups.inviteToEvent, { ...createEnvelope(), eventId }),
    proposeVenue: (venueId, time) =>
      member.call(meetups.createProposal, {
        ...createEnvelope(),
        venueId,
        at: time.toJSDate().toISOString(),
      }),
    acceptProposal: ({ id }) => member.call(meetups.answerProposal, { proposalId: id, answer: 'accepted' }),
    // The server limits the position to the last message.
    markAllRead: () => member.call(chat.markRead, { matchId, seq: 1000 }),
  };
}

/** The two members must already have matched. */
export async function openConversation(
  demo: Demo,
  name: CastName,
  partnerName: CastName,
): Promise<[Participant, Participant]> {
  const { items: chats } = await demo.members[name].call(chat.listChats, {});
  const matchId = chats.find(({ member }) => member.id === demo.members[partnerName].id)?.matchId;
  if (!matchId) throw new Error(`The demo has no match between "${name}" and "${partnerName}".`);
  return [createParticipant(demo, name, matchId), createParticipant(demo, partnerName, matchId)];
}
