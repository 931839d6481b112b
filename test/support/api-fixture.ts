import { randomUUID } from 'node:crypto';
import { chat } from '@expat/contract/chat';
import { matching } from '@expat/contract/matching';
import { meetups } from '@expat/contract/meetups';
import { profiles } from '@expat/contract/profiles';
import { wallet } from '@expat/contract/wallet';
import { acceptTestProposal, createTestProposal, sendTestMessage } from './chat.ts';
import { addHours, buyTestTicket, createTestEvent, createTestTicket } from './events.ts';
import { createTestComment, createTestFollow, createTestPost, likeTestPost } from './feed.ts';
import { createTestGuide } from './guides.ts';
import { sendLike } from './matching.ts';
import { uploadTestPhoto, uploadTestVideo } from './media.ts';
import { payTestOrder } from './payments.ts';
import { createTestReview } from './reviews.ts';
import { createTestReport, getTestCase, registerTestDevice } from './safety.ts';
import { createTestStory } from './stories.ts';
import { createTestVenue } from './venues.ts';
import { createTestTip, requestTestCode } from './wallet.ts';
import { cities } from './world.ts';

async function createPublicContent(member, { venue, event }) {
  const { marker } = member;
  const [photo, reviewPhoto, postPhoto] = await Promise.all([1, 2, 3].map(() => uploadTestPhoto(member)));
  await member.call(profiles.saveProfile, {
    displayName: `${marker}-name`,
    bio: `${marker}-bio`,
    photoIds: [photo.id],
    birthYear: member.birthYear,
    homeCityId: member.homeCityId,
    nationality: member.nationality,
    interests: member.interests,
  });
  const video = await uploadTestVideo(member);
  await createTestPost(member, { text: `${marker}-video-post`, videoId: video.id });
  const post = await createTestPost(member, {
    text: `${marker}-post`,
    photoIds: [postPhoto.id],
    venueId: venue.id,
    eventId: event.id,
  });
  const comment = await createTestComment(member, post, { text: `${marker}-comment` });
  const review = await createTestReview(member, venue, {
    body: `${marker}-review of a pleasant café`,
    photoIds: [reviewPhoto.id],
  });
  const story = await createTestStory(member, { title: `${marker}-story`, venueIds: [venue.id] });
  const guide = await createTestGuide(member, [venue], {
    title: { en: `${marker}-list`, zh: `${marker}-list` },
  });

  return {
    memberId: member.id,
    photoId: photo.id,
    postPhotoId: postPhoto.id,
    reviewPhotoId: reviewPhoto.id,
    videoId: video.id,
    postId: post.id,
    commentId: comment.id,
    reviewId: review.id,
    storyId: story.id,
    guideId: guide.id,
  };
}

async function createPrivateContent(world, member, { event, pastEvent }) {
  const [tripId, withdrawalId] = [randomUUID(), randomUUID()];
  const date = addHours(world.clock.now(), 240).toISOString().slice(0, 10);
  await member.call(matching.saveTrip, { id: tripId, cityId: cities.bangkok, startsOn: date, endsOn: date });
  const draft = await createTestStory(member, { title: `${member.marker}-private-draft`, publish: false });
  const ticket = await buyTestTicket(world, member, event);
  await createTestTicket(world, pastEvent, member, { state: 'checkedIn' });
  await member.call(matching.setMetTonightJoined, { eventId: pastEvent.id, hasJoined: true });

  const payer = await world.member();
  await payTestOrder(world, payer, await createTestTip(payer, member.ids.storyId, 6000));
  await member.call(wallet.requestWithdrawal, {
    id: withdrawalId,
    amountFen: 5000,
    account: {
      method: 'alipay',
      accountName: `${member.marker}-private-payee`,
      accountNumber: `${member.marker}-private-account`,
    },
    code: await requestTestCode(world, member),
  });
  return { tripId, draftStoryId: draft.id, ticketId: ticket.id, paymentId: ticket.id, withdrawalId };
}

/** An expert with one of everything. All their text starts with `marker`, and their private text with `<marker>-private`. */
async function createPopulatedMember(world, marker, sharedRows) {
  const member = {
    ...(await world.member({ isExpert: true, address: `${marker}-private@test.example` })),
    marker,
  };
  member.ids = await createPublicContent(member, sharedRows);
  Object.assign(member.ids, await createPrivateContent(world, member, sharedRows));
  member.deviceToken = await registerTestDevice(member);
  return member;
}

async function createInteractions(world, member, other) {
  await createTestFollow(member, other);
  await likeTestPost(member, { id: other.ids.postId });
  await createTestComment(member, { id: other.ids.postId }, { text: `${member.marker}-comment` });
  await payTestOrder(world, member, await createTestTip(member, other.ids.storyId));
}

/** Matches two members and fills their chat with each kind of message from both. */
async function createPopulatedChat(world, members, { venue, event }) {
  await sendLike(members[0], members[1]);
  const match = await sendLike(members[1], members[0]);
  for (const [member, other] of [members, members.toReversed()]) {
    const inviteId = randomUUID();
    const message = await sendTestMessage(member, match, `${member.marker}-private-message`);
    const photo = await uploadTestPhoto(member, { matchId: match.id });
    await member.call(chat.sendImage, { id: randomUUID(), matchId: match.id, photoId: photo.id });
    await member.call(meetups.inviteToEvent, { id: inviteId, matchId: match.id, eventId: event.id });
    await acceptTestProposal(other, await createTestProposal(world, member, match, venue));
    const proposal = await createTestProposal(world, member, match, venue);
    Object.assign(member.ids, {
      matchId: match.id,
      messageId: message.id,
      chatPhotoId: photo.id,
      inviteId,
      proposalId: proposal.id,
    });
  }
}

/**
 * Data for tests that walk the whole API. Alice and Bob are matched; all three members follow, like, comment on
 * and tip each other. `getIds(member)` is the `ids` argument of `buildValidInputs` for that member's resources.
 */
export async function createApiFixture(world) {
  const editor = await world.editor();
  const [venue, targetVenue] = [await createTestVenue(world), await createTestVenue(world)];
  const event = await createTestEvent(world, { venueId: venue.id, priceFen: 100 });
  const pastEvent = await createTestEvent(world, {
    venueId: venue.id,
    startsAt: addHours(world.clock.now(), -3),
  });
  const sharedRows = { venue, event, pastEvent };

  const members = [];
  // Created in order, so that Alice's review photo is always the venue's cover.
  for (const marker of ['alice', 'bobby', 'carol']) {
    members.push(await createPopulatedMember(world, marker, sharedRows));
  }
  const [alice, bob, carol] = members;
  for (const member of members) {
    for (const other of members) if (other !== member) await createInteractions(world, member, other);
  }
  await createPopulatedChat(world, [alice, bob], sharedRows);
  await createTestReport(carol, 'venue', targetVenue.id);
  const { id: caseId } = await getTestCase(world, editor, targetVenue.id);
  // Past the resend interval of the confirmation codes used above.
  world.clock.advance({ minutes: 2 });
  await world.runJobs();

  const sharedIds = { venueId: venue.id, targetVenueId: targetVenue.id, eventId: event.id, caseId };
  // Carol has no chat, so her chat IDs fall back to Alice's.
  const getIds = (member) => ({ ...sharedIds, ...alice.ids, ...member.ids });
  return { alice, bob, carol, editor, ...sharedRows, getIds };
}
